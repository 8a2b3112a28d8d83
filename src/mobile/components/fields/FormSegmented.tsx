import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Segmented } from './Segmented';
import { useBinding, type Bound } from './useBinding';

export function FormSegmented<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, ComponentProps<typeof Segmented>>) {
  const { picked } = useBinding({ control, name });
  return <Segmented {...props} {...picked} />;
}
