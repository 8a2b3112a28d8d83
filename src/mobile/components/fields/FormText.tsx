import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField } from './TextField';
import { useBinding, type Bound } from './useBinding';

export function FormText<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, ComponentProps<typeof TextField>>) {
  const { typed } = useBinding({ control, name });
  return <TextField {...props} {...typed} value={typed.value ?? ''} />;
}
