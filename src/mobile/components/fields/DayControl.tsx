import dayjs from 'dayjs';
import { useMemo, useState } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { formatDay } from '@/domain/days/format';
import { usePalette, useScheme } from '@/mobile/theme';
import type { DayControlProps } from './controlProps';
import { PickerBox } from './PickerBox';

// The picker shows the phone's own calendar, so a day goes in and comes out in the phone's zone.
const toDate = (day?: string) => (day ? dayjs(day).toDate() : undefined);

export function DayControl({ label, value, onChange, min, max, placeholder, invalid }: DayControlProps) {
  const [open, setOpen] = useState(false);
  const scheme = useScheme();
  const { accent } = usePalette();
  // A new Date on each render would move the open picker back to where it started.
  const date = useMemo(() => toDate(value ?? min) ?? new Date(), [value, min]);
  return (
    <>
      <PickerBox
        label={label}
        text={value ? formatDay(value) : undefined}
        placeholder={placeholder}
        icon="calendar-outline"
        invalid={invalid}
        onPress={() => setOpen(true)}
      />
      <DateTimePickerModal
        isVisible={open}
        mode="date"
        date={date}
        minimumDate={toDate(min)}
        maximumDate={toDate(max)}
        isDarkModeEnabled={scheme === 'dark'}
        themeVariant={scheme}
        buttonTextColorIOS={accent}
        onCancel={() => setOpen(false)}
        onConfirm={(picked) => {
          setOpen(false);
          onChange(dayjs(picked).format('YYYY-MM-DD'));
        }}
      />
    </>
  );
}
