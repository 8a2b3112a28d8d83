import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, type ColourName } from '@/mobile/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const MIN_WIDTH = 88;

interface Props {
  label: string;
  value: string | number;
  caption?: string;
  icon?: IconName;
  tone?: ColourName;
}

export function StatTile({ label, value, caption, icon, tone }: Props) {
  const flexBasis = MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card accessible style={[styles.tile, { flexBasis }]}>
      <View style={styles.label}>
        {icon && <Icon name={icon} size={14} tone={tone ?? 'muted'} />}
        <Text variant="caption" tone="muted" style={styles.words}>
          {label}
        </Text>
      </View>
      <Text variant="title" tone={tone} tabular>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

/** Lays tiles side by side, wrapping when they don't fit. */
export function StatTiles({ children }: { children: ReactNode }) {
  return <View style={styles.tiles}>{children}</View>;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, maxWidth: '100%', padding: space.md, gap: space.xs },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
