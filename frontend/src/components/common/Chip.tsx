import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { useRowShiftGuard } from '../../hooks/useRowShiftGuard';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface ChipProps {
  label: string;
  chosen: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  /** It opens a sheet, rather than toggles. */
  opens?: boolean;
}

/** A filter chip. Paper's own is 32 high and does not tell screen readers its state. */
export function Chip({ label, chosen, onPress, role = 'checkbox', icon, opens }: ChipProps): ReactElement {
  const palette = usePalette();
  const color = chosen ? palette.onPrimary : palette.text;
  const appearance = {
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
      <Row style={[styles.chip, appearance]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {label}
        </Text>
        {opens && <Icon name="menu-down" size={18} color={color} />}
      </Row>
    </Pressable>
  );
}

interface ChipGroupProps<Value, Chosen> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Value[];
  value: Chosen;
  getLabel?(option: Value): string;
}

export function RadioChips<Value extends string | number>(
  props: ChipGroupProps<Value, Value | null | undefined> & { onChange(value: NoInfer<Value>): void },
): ReactElement {
  const { label, options, value, onChange, getLabel = String } = props;
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getLabel(option)}
          chosen={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}

export function CheckboxChips<Value extends string>(
  props: ChipGroupProps<Value, readonly Value[]> & { onChange(values: Value[]): void },
): ReactElement {
  const { label, options, value, onChange, getLabel = String } = props;
  useRowShiftGuard(options);
  const toggle = (option: Value): void =>
    onChange(value.includes(option) ? value.filter((other) => other !== option) : [...value, option]);
  return (
    <Row wrap role="group" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option}
          label={getLabel(option)}
          chosen={value.includes(option)}
          onPress={() => toggle(option)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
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
