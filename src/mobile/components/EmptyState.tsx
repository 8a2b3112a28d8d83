import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '@/mobile/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** 1 where it stands in for the whole page. */
  level?: 1 | 2;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, level = 2, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.block}>
      <View style={styles.disc}>
        <Icon name={icon} size={28} tone="accent" />
      </View>
      <Text role="heading" aria-level={level} variant="heading" centred>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" centred>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  block: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  disc: {
    alignSelf: 'center',
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: palette.accentSoft,
  },
  actions: { gap: space.sm, marginTop: space.lg },
}));
