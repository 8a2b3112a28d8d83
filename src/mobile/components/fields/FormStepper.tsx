import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Stepper } from './Stepper';
import { useBinding, type Bound } from './useBinding';

export function FormStepper<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values, ComponentProps<typeof Stepper>>) {
  const { typed } = useBinding({ control, name });
  return <Stepper {...props} {...typed} />;
}
