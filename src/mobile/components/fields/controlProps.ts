import type { ReactNode } from 'react';

// What the platform variants of each control have in common.

export interface SelectControlProps {
  label: string;
  text: string | undefined;
  invalid: boolean;
  selectedValue: string;
  onValueChange: (value: string) => void;
  children: ReactNode;
}

export interface DayControlProps {
  label: string;
  /** Days are written YYYY-MM-DD. */
  value: string | null;
  onChange: (day: string | null) => void;
  min?: string;
  max?: string;
  placeholder: string;
  invalid: boolean;
}
