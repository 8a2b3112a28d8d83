import { Field, type FieldProps } from './Field';
import { InputBox, type InputProps } from './InputBox';

export function TextField({ label, hideLabel, hint, error, ...input }: FieldProps & InputProps) {
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <InputBox {...input} aria-label={label} accessibilityHint={error ?? hint} invalid={Boolean(error)} />
    </Field>
  );
}
