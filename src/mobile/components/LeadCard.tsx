import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '@/mobile/theme';
import { Text } from './Text';

interface Props {
  label: string;
  figure: string | number;
  unit?: string;
  caption?: string;
  /** This and the children sit on the solid ground, so they take the `onSolid` colours. */
  trailing?: ReactNode;
  children?: ReactNode;
}

/** The one inverted card that carries a screen's main figure. */
export function LeadCard({ label, figure, unit, caption, trailing, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text variant="overline" tone="onSolidMuted">
            {label}
          </Text>
          <Text variant="figure" tone="onSolid">
            {figure}
            {unit ? <Text variant="strong" tone="onSolidMuted" style={styles.unit}>{` ${unit}`}</Text> : null}
          </Text>
          {caption ? (
            <Text variant="caption" tone="onSolidMuted">
              {caption}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  card: { backgroundColor: palette.solid, borderRadius: radius.lg, padding: space.xl, gap: space.lg },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: space.xs },
  unit: { letterSpacing: 0 },
}));
