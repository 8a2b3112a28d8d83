import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIELD_HEIGHT, makeStyles, radius, space, typeScale } from '@/mobile/theme';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export interface Choice<T> {
  value: T;
  label: string;
}

/** A label above a control, and its error or hint below. The control names itself with the same label. */
export function Field({ label, hideLabel, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="captionStrong" tone="bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
});

/** The filled box that every kind of field is drawn in. */
export const useBoxStyles = makeStyles((palette) => ({
  box: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.fill,
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  invalid: { borderColor: palette.bad, boxShadow: `0 0 0 1px ${palette.bad}` },
  input: {
    ...typeScale.body,
    // iOS sets the text of a one-line input too low when it has a line height.
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: space.md,
    borderRadius: radius.md,
    color: palette.text,
  },
}));
