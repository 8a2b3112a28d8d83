import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { DayField } from './DayField';
import { useBinding, type Bound } from './useBinding';

export function FormDay<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, ComponentProps<typeof DayField>>) {
  const { picked } = useBinding({ control, name });
  return <DayField {...props} {...picked} value={picked.value ?? null} />;
}
