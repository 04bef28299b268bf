import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACE } from '../../styles/theme';
import { Words } from './Words';

interface Note {
  error?: string;
  hint?: string;
}

export type TextBoxProps = Omit<ComponentProps<typeof TextInput>, 'label' | 'error'> &
  Note & { label: string };

export function FieldNote({ error, hint }: Note): ReactElement | null {
  if (!error && !hint) return null;
  return (
    <Words
      variant="bodySmall"
      tone={error ? 'error' : 'neutral'}
      role={error ? 'alert' : undefined}
      style={styles.note}
    >
      {error ?? hint}
    </Words>
  );
}

/** An outlined text field, with its error beside it. */
export function TextBox({ label, error, hint, ...input }: TextBoxProps): ReactElement {
  const { card } = usePalette();
  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        theme={{ colors: { background: card } }}
        {...input}
      />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.field },
  note: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
});
