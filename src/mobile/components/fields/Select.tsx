import { Picker } from '@react-native-picker/picker';
import { Field, type Choice, type FieldProps } from './Field';
import { SelectControl } from './SelectControl';

interface Props<T> extends FieldProps {
  options: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** The picker deals in positions, since the web would turn a number or a null into a string. */
export function Select<T>({ options, value, onChange, ...field }: Props<T>) {
  const position = options.findIndex((option) => option.value === value);
  return (
    <Field {...field}>
      <SelectControl
        label={field.label}
        text={options[position]?.label}
        invalid={Boolean(field.error)}
        selectedValue={String(position)}
        onValueChange={(picked) => {
          const option = options[Number(picked)];
          if (option) onChange(option.value);
        }}
      >
        {position < 0 && <Picker.Item value="-1" label="Choose" />}
        {options.map((option, index) => (
          <Picker.Item key={String(option.value)} value={String(index)} label={option.label} />
        ))}
      </SelectControl>
    </Field>
  );
}
