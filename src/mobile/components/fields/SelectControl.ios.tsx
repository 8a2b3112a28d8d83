import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { usePalette } from '@/mobile/theme';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import type { SelectControlProps } from './controlProps';
import { PickerBox } from './PickerBox';

/** The iOS picker is a tall wheel, so it waits in a sheet. */
export function SelectControl({ label, text, invalid, ...picker }: SelectControlProps) {
  const [open, setOpen] = useState(false);
  const color = usePalette().text;
  const close = () => setOpen(false);
  return (
    <>
      <PickerBox
        label={label}
        text={text}
        placeholder="Choose"
        icon="chevron-down"
        invalid={invalid}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={label} onClose={close} footer={<Button label="Done" onPress={close} />}>
        <Picker {...picker} itemStyle={{ color }} />
      </Sheet>
    </>
  );
}
