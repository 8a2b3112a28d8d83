import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SwitchRow } from './SwitchRow';
import { useBinding, type Bound } from './useBinding';

export function FormSwitch<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, ComponentProps<typeof SwitchRow>>) {
  const { picked } = useBinding({ control, name });
  return <SwitchRow {...props} {...picked} />;
}
