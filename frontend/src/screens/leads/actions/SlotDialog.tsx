import { addDays, HOUR, istDay, istInstant, later, millis } from '@rel/domain/rules/ist';
import type { Slot } from '@rel/domain/rules/queue';
import type { ReactElement, ReactNode } from 'react';
import { useNow } from '../../../hooks/useApi';
import { DateTimeDialog } from '../DateTimeDialog';
import type { ActionProps } from './ActionButton';

interface SlotDialogProps extends ActionProps {
  title: string;
  /** The time to offer first. One that has passed gives way to tomorrow morning. */
  suggested?: string;
  children?: ReactNode;
  save(slot: Slot): Promise<unknown>;
}

/** Asks for a visit's start. It lasts as long as the lead's last one. */
export function SlotDialog({
  lead,
  suggested = lead.visit_slot_start,
  save,
  ...dialog
}: SlotDialogProps): ReactElement {
  const now = useNow();
  const length = lead.all_day ? HOUR : millis(lead.visit_slot_end) - millis(lead.visit_slot_start);
  return (
    <DateTimeDialog
      {...dialog}
      hint="The buyer gets an SMS."
      initial={millis(suggested) > now ? suggested : istInstant(addDays(istDay(now), 1), '11:00')}
      save={(start) => save({ visit_slot_start: start, visit_slot_end: later(start, length) })}
    />
  );
}
