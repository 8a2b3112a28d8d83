import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type ColourName } from '@/mobile/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  titleTone?: ColourName;
  /** Strikes the title through. */
  done?: boolean;
  detail?: string;
  detailTone?: ColourName;
  figure?: string | number;
  figureTone?: ColourName;
  icon?: IconName;
  chevron?: boolean;
  /** Pictures and badges, which are part of what is pressed. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Check boxes and buttons, which sit beside what is pressed, as controls may not nest. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  /** Goes under the detail line. */
  children?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  'aria-label'?: string;
}

export function Row(props: Props) {
  const { title, titleTone, done, detail, detailTone = 'muted', figure, figureTone, icon } = props;
  const { leadingControl, trailingControl, onPress, onLongPress } = props;
  const bodyStyle = [
    styles.body,
    Boolean(leadingControl) && styles.afterControl,
    Boolean(trailingControl) && styles.beforeControl,
  ];
  const content = (
    <>
      {icon && <Icon name={icon} size={22} tone={titleTone ?? 'muted'} />}
      {props.leading}
      <View style={styles.words}>
        <Text variant="strong" tone={done ? 'muted' : titleTone} style={done && styles.done}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone={detailTone}>
            {detail}
          </Text>
        ) : null}
        {props.children}
      </View>
      {props.trailing}
      {figure !== undefined && (
        <Text variant="strong" tone={figureTone} tabular>
          {figure}
        </Text>
      )}
      {props.chevron && <Icon name="chevron-forward" size={18} tone="outline" />}
    </>
  );

  return (
    <View style={styles.row}>
      {leadingControl ? <View style={styles.leadingControl}>{leadingControl}</View> : null}
      {onPress || onLongPress ? (
        <Touchable
          aria-label={props['aria-label']}
          onPress={onPress}
          onLongPress={onLongPress}
          style={bodyStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {trailingControl ? <View style={styles.trailingControl}>{trailingControl}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  afterControl: { paddingLeft: space.xs },
  beforeControl: { paddingRight: space.sm },
  leadingControl: { paddingLeft: space.sm },
  trailingControl: { flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  words: { flex: 1, gap: 2 },
  done: { textDecorationLine: 'line-through' },
});
