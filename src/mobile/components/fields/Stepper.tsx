import { useState, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { typeScale } from '@/mobile/theme';
import { IconButton } from '../IconButton';
import { Field, type FieldProps } from './Field';
import { InputBox } from './InputBox';

interface Props extends FieldProps {
  /** NaN while the text is blank or not a number. */
  value: number;
  onChange: (value: number) => void;
  onBlur?: () => void;
  min: number;
  max: number;
  step?: number;
  ref?: Ref<TextInput>;
}

const toNumber = (text: string) => (text.trim() === '' ? NaN : Number(text.normalize('NFKC')));
const toText = (value: number) => (Number.isNaN(value) ? '' : String(value));

/** The buttons keep within the limits. A typed number is passed on as it is, for the form to judge. */
export function Stepper({ value, onChange, onBlur, min, max, step = 1, ref, ...field }: Props) {
  const [typed, setTyped] = useState(toText(value));

  function move(by: number) {
    onChange(Math.min(Math.max(Math.round(value || 0) + by, min), max));
  }

  return (
    <Field {...field}>
      <View style={styles.width}>
        <InputBox
          ref={ref}
          aria-label={field.label}
          inputMode="numeric"
          selectTextOnFocus
          invalid={Boolean(field.error)}
          value={Object.is(toNumber(typed), value) ? typed : toText(value)}
          onChange={(text) => {
            setTyped(text);
            onChange(toNumber(text));
          }}
          onBlur={onBlur}
          style={styles.number}
          leading={
            <IconButton
              icon="remove"
              label={`Decrease ${field.label}`}
              disabled={value <= min}
              onPress={() => move(-step)}
            />
          }
          trailing={
            <IconButton
              icon="add"
              label={`Increase ${field.label}`}
              disabled={value >= max}
              onPress={() => move(step)}
            />
          }
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  width: { maxWidth: 200 },
  number: {
    ...typeScale.strong,
    lineHeight: undefined,
    paddingHorizontal: 0,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
