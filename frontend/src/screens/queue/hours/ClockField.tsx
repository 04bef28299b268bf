import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { RadioChips } from '../../../components/common/Chip';
import { Dialog } from '../../../components/common/Dialog';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import { RADIUS, SPACE } from '../../../styles/theme';
import { formatClock } from './hoursText';

/** From 5 am, so that the likely hours come first. */
const HOURS = Array.from({ length: 24 }, (_, index) => String((index + 5) % 24).padStart(2, '0'));
const MINUTES = ['00', '15', '30', '45'];

interface ClockFieldProps {
  label: string;
  value: string;
  onChange(clock: string): void;
}

export function ClockField({ label, value, onChange }: ClockFieldProps): ReactElement {
  const { fieldOutline, variant } = usePalette();
  const [open, setOpen] = useState(false);
  const [hour, minute] = [value.slice(0, 2), value.slice(3)];
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label} ${formatClock(value)}`}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [
          styles.field,
          { borderColor: fieldOutline },
          pressed && { backgroundColor: variant },
        ]}
      >
        <Text variant="labelMedium" tone="neutral">
          {label}
        </Text>
        <Text variant="titleLarge" bold>
          {formatClock(value)}
        </Text>
      </Pressable>
      {open && (
        <Dialog title={`${label} ${formatClock(value)}`} closeLabel="Done" onClose={() => setOpen(false)}>
          <RadioChips<string>
            label="Hour"
            options={HOURS}
            value={hour}
            getLabel={(one) => formatClock(`${one}:00`)}
            onChange={(one) => onChange(`${one}:${minute}`)}
          />
          <RadioChips<string>
            label="Minutes"
            options={MINUTES}
            value={minute}
            getLabel={(one) => `:${one}`}
            onChange={(one) => onChange(`${hour}:${one}`)}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexBasis: 120,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
  },
});
