import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Select } from './Select';
import { useBinding, type Bound } from './useBinding';

export function FormSelect<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, ComponentProps<typeof Select>>) {
  const { picked } = useBinding({ control, name });
  return <Select {...props} {...picked} />;
}
