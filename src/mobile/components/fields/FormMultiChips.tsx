import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { MultiChipGroup } from './ChipGroup';
import { useBinding, type Bound } from './useBinding';

export function FormMultiChips<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, ComponentProps<typeof MultiChipGroup>>) {
  const { picked } = useBinding({ control, name });
  return <MultiChipGroup {...props} {...picked} value={picked.value ?? []} />;
}
