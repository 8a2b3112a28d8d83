import type { ErrorBoundaryProps } from 'expo-router';
import { ScrollView } from 'react-native';
import { makeStyles } from '@/mobile/theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { AppRoot } from './AppRoot';

/** Takes the place of the root layout when a screen throws, so it brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <AppRoot>
      <Apology onRetry={retry} />
    </AppRoot>
  );
}

function Apology({ onRetry }: { onRetry: () => void }) {
  const styles = useStyles();
  return (
    <ScrollView role="main" contentContainerStyle={styles.page}>
      <EmptyState
        level={1}
        icon="construct-outline"
        title="Something went wrong"
        message="Your chores and points are safe."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = makeStyles((palette) => ({
  page: { flexGrow: 1, justifyContent: 'center', backgroundColor: palette.page },
}));
