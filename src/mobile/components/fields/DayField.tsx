import { StyleSheet, View } from 'react-native';
import { space } from '@/mobile/theme';
import { IconButton } from '../IconButton';
import type { DayControlProps } from './controlProps';
import { DayControl } from './DayControl';
import { Field, type FieldProps } from './Field';

interface Props extends FieldProps, Pick<DayControlProps, 'value' | 'onChange' | 'min' | 'max'> {
  placeholder?: string;
  clearable?: boolean;
}

/** A browser lets any day be typed or erased, so the form still has to check the value. */
export function DayField({
  value,
  onChange,
  min,
  max,
  placeholder = 'Choose a day',
  clearable,
  ...field
}: Props) {
  return (
    <Field {...field}>
      <View style={styles.row}>
        <View style={styles.control}>
          <DayControl
            {...{ value, onChange, min, max, placeholder }}
            label={field.label}
            invalid={Boolean(field.error)}
          />
        </View>
        {clearable && value ? (
          <IconButton
            icon="close-outline"
            label={`Clear ${field.label}`}
            tone="muted"
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  control: { flex: 1 },
});
