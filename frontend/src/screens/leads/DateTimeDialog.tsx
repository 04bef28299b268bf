import type { Failure } from '@rel/domain/failure';
import { istClock, istDay, istInstant, formatIstDateTime, formatIstTime } from '@rel/domain/rules/ist';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { RadioChips } from '../../components/common/Chip';
import { DayPicker } from '../../components/common/DayPicker';
import { Dialog } from '../../components/common/Dialog';
import { HelperText } from '../../components/common/TextField';
import { useNow } from '../../hooks/useApi';

const HOURS = Array.from({ length: 12 }, (_, index) => String(9 + index).padStart(2, '0'));
const MINUTES = ['00', '15', '30', '45'];

interface DateTimeDialogProps {
  title: string;
  initial: string;
  hint?: string;
  /** Other fields, above the calendar. */
  children?: ReactNode;
  save(at: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for a day and a time, in IST whatever the phone's zone. */
export function DateTimeDialog({
  title,
  initial,
  hint = '',
  children,
  save,
  onClose,
}: DateTimeDialogProps): ReactElement {
  const now = useNow();
  const today = istDay(now);
  const [day, setDay] = useState(istDay(initial) < today ? today : istDay(initial));
  const [hour, setHour] = useState(HOURS.find((one) => istClock(initial).startsWith(one)) ?? '11');
  const [minute, setMinute] = useState(MINUTES.find((one) => istClock(initial).endsWith(one)) ?? '00');
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  const chosen = istInstant(day, `${hour}:${minute}`);

  function confirm(): void {
    setBusy(true);
    setError(undefined);
    save(chosen).then(onClose, ({ message }: Failure) => {
      setBusy(false);
      setError(message);
    });
  }

  return (
    <Dialog
      // Remounts on a new error, which scrolls a small phone back up to it.
      key={error}
      title={title}
      onClose={onClose}
      confirm={{ label: 'Save', onPress: confirm, busy, needsNetwork: true }}
    >
      <HelperText error={error} />
      {children}
      <View>
        <HelperText hint={`${formatIstDateTime(chosen, now)}. ${hint}`} />
        <DayPicker day={day} firstDay={today} onChange={setDay} />
        <RadioChips<string>
          label="Hour"
          options={HOURS}
          value={hour}
          onChange={setHour}
          getLabel={(one) => formatIstTime(istInstant(day, `${one}:00`))}
        />
        <RadioChips<string>
          label="Minutes"
          options={MINUTES}
          value={minute}
          onChange={setMinute}
          getLabel={(one) => `:${one}`}
        />
      </View>
    </Dialog>
  );
}
