import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACE } from '../../styles/theme';
import { Text } from './Text';

interface HelperTextProps {
  error?: string;
  /** Shown in place of the hint. It does not stop the form from being sent. */
  warning?: string | null;
  hint?: string;
}

export type TextFieldProps = Omit<ComponentProps<typeof TextInput>, 'label' | 'error'> &
  HelperTextProps & { label: string };

export function HelperText({ error, warning, hint }: HelperTextProps): ReactElement | null {
  if (!error && !warning && !hint) return null;
  return (
    <Text
      variant="bodySmall"
      tone={error ? 'error' : warning ? 'warning' : 'neutral'}
      role={error ? 'alert' : undefined}
      aria-live={warning && !error ? 'polite' : undefined}
      style={styles.note}
    >
      {error ?? warning ?? hint}
    </Text>
  );
}

/** An outlined text field, with its error beside it. */
export function TextField({ label, error, warning, hint, ...input }: TextFieldProps): ReactElement {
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
      <HelperText error={error} warning={warning} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.field },
  note: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
});
