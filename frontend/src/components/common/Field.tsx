import type { ComponentProps, ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACE } from '../../styles/theme';
import { Words } from './Words';

type FieldProps<Typed extends FieldValues, Valid> = Omit<ComponentProps<typeof TextInput>, 'label'> & {
  control: Control<Typed, unknown, Valid>;
  name: Path<Typed>;
  label: string;
  hint?: string;
};

export function FieldNote({ error, hint }: { error?: string; hint?: string }): ReactElement | null {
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

/** An outlined text field of a form, with its error beside it. */
export function Field<Typed extends FieldValues, Valid>({
  control,
  name,
  label,
  hint,
  ...input
}: FieldProps<Typed, Valid>): ReactElement {
  const { card } = usePalette();
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        ref={field.ref}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={fieldState.invalid}
        outlineStyle={styles.outline}
        theme={{ colors: { background: card } }}
        {...input}
      />
      <FieldNote error={fieldState.error?.message} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.field },
  note: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
});
