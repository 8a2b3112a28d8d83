import { StyleSheet, View } from 'react-native';
import { space } from '@/mobile/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { InputBox } from './InputBox';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: Props) {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChange={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={styles.icon}>
          <Icon name="search-outline" tone="muted" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton icon="close-outline" label="Clear search" tone="muted" onPress={() => onChange('')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { marginLeft: space.md, marginRight: -space.xs },
});
