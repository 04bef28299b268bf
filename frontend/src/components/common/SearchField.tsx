import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, TextInput } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../styles/theme';
import { Icon } from './Icon';
import { Row } from './Row';

interface SearchProps {
  label: string;
  value: string;
  onChange(text: string): void;
}

export function SearchField({ label, value, onChange }: SearchProps): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Row
      style={[
        styles.frame,
        { backgroundColor: palette.card, borderColor: focused ? palette.primary : palette.outline },
      ]}
    >
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.quietText}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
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
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADIUS.card, paddingLeft: SPACE.md },
  // The frame shows the focus, so a browser's own ring inside it is left out.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clear: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
