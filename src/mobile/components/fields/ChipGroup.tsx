import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/mobile/theme';
import { Chip } from '../Chip';
import type { IconName } from '../Icon';
import { Field, type Choice, type FieldProps } from './Field';

interface GroupProps extends FieldProps {
  /** One line that scrolls to the page's edges, in place of wrapping. */
  scroll?: boolean;
}

interface Props<T, Value> extends GroupProps {
  options: readonly (Choice<T> & { icon?: IconName; 'aria-label'?: string })[];
  /** Fits more chips on a line, for short labels such as weekdays. */
  stretch?: boolean;
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipGroup<T>({ options, value: chosen, onChange, stretch, ...group }: Props<T, T>) {
  return (
    <Group {...group} role="radiogroup">
      {options.map(({ value, ...chip }) => (
        <Chip
          {...chip}
          stretch={stretch}
          key={String(value)}
          role="radio"
          selected={value === chosen}
          onPress={() => onChange(value)}
        />
      ))}
    </Group>
  );
}

/** The value lists the choices in the order in which they were made. */
export function MultiChipGroup<T>({ options, value: chosen, onChange, stretch, ...group }: Props<T, T[]>) {
  const toggle = (value: T) =>
    onChange(chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value]);
  return (
    <Group {...group} role="group">
      {options.map(({ value, ...chip }) => (
        <Chip
          {...chip}
          stretch={stretch}
          key={String(value)}
          role="checkbox"
          selected={chosen.includes(value)}
          onPress={() => toggle(value)}
        />
      ))}
    </Group>
  );
}

function Group({
  role,
  scroll,
  children,
  ...field
}: GroupProps & { role: 'radiogroup' | 'group'; children: ReactNode }) {
  const chips = (
    <View role={role} aria-label={field.label} style={[styles.chips, scroll ? styles.line : styles.wrapping]}>
      {children}
    </View>
  );
  return (
    <Field {...field}>
      {scroll ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.bleed}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: space.sm },
  wrapping: { flexWrap: 'wrap' },
  line: { paddingHorizontal: space.lg },
  bleed: { flexGrow: 0, marginHorizontal: -space.lg },
});
