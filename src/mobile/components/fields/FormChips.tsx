import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChipGroup } from './ChipGroup';
import { useBinding, type Bound } from './useBinding';

export function FormChips<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, ComponentProps<typeof ChipGroup>>) {
  const { picked } = useBinding({ control, name });
  return <ChipGroup {...props} {...picked} />;
}
