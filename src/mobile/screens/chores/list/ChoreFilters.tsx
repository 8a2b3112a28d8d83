import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/mobile/components/Chip';
import type { Choice } from '@/mobile/components/fields/Field';
import { SearchField } from '@/mobile/components/fields/SearchField';
import type { IconName } from '@/mobile/components/Icon';
import type { ChoreFilter } from '@/mobile/controllers/choreList';
import { useHousehold } from '@/mobile/hooks/useHousehold';
import { showActions } from '@/mobile/state/actionSheet';
import { space } from '@/mobile/theme';

interface Props {
  filter: ChoreFilter;
  onChange: (filter: ChoreFilter) => void;
  showPast: boolean;
  onShowPast: (show: boolean) => void;
}

export function ChoreFilters({ filter, onChange, showPast, onShowPast }: Props) {
  const { members, rooms } = useHousehold().household;
  return (
    <>
      <SearchField
        label="Search chores"
        value={filter.search}
        onChange={(search) => onChange({ ...filter, search })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bleed}
        contentContainerStyle={styles.chips}
      >
        <FilterChip
          title="Filter by person"
          all="Everyone"
          icon="person-outline"
          options={members.map(({ userId, displayName }) => ({ value: userId, label: displayName }))}
          value={filter.userId}
          onChange={(userId) => onChange({ ...filter, userId })}
        />
        {rooms.length > 0 && (
          <FilterChip
            title="Filter by room"
            all="All rooms"
            icon="grid-outline"
            options={rooms.map(({ id, name }) => ({ value: id, label: name }))}
            value={filter.roomId}
            onChange={(roomId) => onChange({ ...filter, roomId })}
          />
        )}
        <Chip
          role="checkbox"
          label="Archived"
          icon="archive-outline"
          selected={showPast}
          onPress={() => onShowPast(!showPast)}
        />
      </ScrollView>
    </>
  );
}

interface ChipProps {
  title: string;
  all: string;
  icon: IconName;
  options: Choice<string>[];
  value: string | null;
  onChange: (value: string | null) => void;
}

function FilterChip({ title, all, icon, options, value, onChange }: ChipProps) {
  const label = options.find((option) => option.value === value)?.label ?? all;
  const actions = [{ value: null, label: all }, ...options].map((option) => ({
    label: option.label,
    icon:
      option.value === value ? ('radio-button-on-outline' as const) : ('radio-button-off-outline' as const),
    onPress: () => onChange(option.value),
  }));
  return (
    <Chip
      label={label}
      aria-label={`${title}: ${label}`}
      icon={icon}
      selected={value !== null}
      onPress={() => showActions({ title, actions })}
    />
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
