import type { ReactElement } from 'react';
import { Pressable, StyleSheet, TextInput } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACE, TOUCH } from '../../styles/theme';
import { Icon } from './Icon';
import { Line } from './Line';

interface SearchProps {
  label: string;
  value: string;
  onChange(text: string): void;
}

export function SearchField({ label, value, onChange }: SearchProps): ReactElement {
  const palette = usePalette();
  return (
    <Line style={[styles.frame, { backgroundColor: palette.card, borderColor: palette.outline }]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.quietText}
        value={value}
        onChangeText={onChange}
        maxLength={100}
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: palette.text }]}
      />
      {value ? (
        <Pressable role="button" aria-label="Clear search" onPress={() => onChange('')} style={styles.clear}>
          <Icon name="close" size={20} />
        </Pressable>
      ) : null}
    </Line>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADIUS.card, paddingLeft: SPACE.md },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH, fontSize: 16 },
  clear: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
