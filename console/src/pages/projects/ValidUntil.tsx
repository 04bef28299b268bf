import { formatIstDate } from '@rel/domain/rules/ist';
import type { ReactElement } from 'react';
import { TwoLineCell } from '../../components/TwoLineCell';

export function ValidUntil({
  rera_valid_until,
  completed,
}: {
  rera_valid_until: string | null;
  completed: boolean | null;
}): ReactElement {
  return (
    <TwoLineCell
      first={rera_valid_until ? formatIstDate(rera_valid_until) : 'Not recorded'}
      second={completed && 'Completed'}
    />
  );
}
