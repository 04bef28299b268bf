import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { RADIUS, SPACE, TOUCH } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Line } from './Line';
import { Words } from './Words';

interface ChoiceProps {
  label: string;
  chosen: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  /** It opens a sheet, rather than toggles. */
  opens?: boolean;
}

/** A filter chip. Paper's own is 32 high and does not tell screen readers its state. */
export function Choice({
  label,
  chosen,
  onPress,
  role = 'checkbox',
  icon,
  opens,
}: ChoiceProps): ReactElement {
  const palette = usePalette();
  const color = chosen ? palette.onPrimary : palette.text;
  const look = {
    backgroundColor: chosen ? palette.primary : palette.variant,
    borderColor: chosen ? palette.primary : palette.outline,
  };
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Line style={[styles.chip, look]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Words variant="labelLarge" style={[styles.label, { color }]}>
          {label}
        </Words>
        {opens && <Icon name="menu-down" size={18} color={color} />}
      </Line>
    </Pressable>
  );
}

interface ChoicesProps<Value, Chosen> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Value[];
  value: Chosen;
  nameOf?(option: Value): string;
}

export function OneOf<Value extends string | number>(
  props: ChoicesProps<Value, Value | null | undefined> & { onChange(value: NoInfer<Value>): void },
): ReactElement {
  const { label, options, value, onChange, nameOf = String } = props;
  return (
    <Line wrap role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Choice
          key={option}
          role="radio"
          label={nameOf(option)}
          chosen={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Line>
  );
}

export function AnyOf<Value extends string>(
  props: ChoicesProps<Value, readonly Value[]> & { onChange(values: Value[]): void },
): ReactElement {
  const { label, options, value, onChange, nameOf = String } = props;
  const toggle = (option: Value): void =>
    onChange(value.includes(option) ? value.filter((other) => other !== option) : [...value, option]);
  return (
    <Line wrap role="group" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Choice
          key={option}
          label={nameOf(option)}
          chosen={value.includes(option)}
          onPress={() => toggle(option)}
        />
      ))}
    </Line>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: '100%', justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  chip: {
    gap: SPACE.xs,
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    paddingHorizontal: 12,
    paddingVertical: 7,
  },
  label: { flexShrink: 1 },
  group: { rowGap: 0 },
});
