import { Alert } from '@mui/material';
import { hiddenPhonesWarning } from '@rel/domain/rules/hiddenPhones';
import type { ReactElement } from 'react';

/** Shows what the server will hide in `text`, while the writer can still reword it. */
export function HiddenPhonesWarning({
  text,
  knownPhone,
}: {
  text: string;
  knownPhone?: string;
}): ReactElement | null {
  const warning = hiddenPhonesWarning(text, knownPhone);
  return warning ? (
    <Alert severity="warning" role="status" sx={{ overflowWrap: 'anywhere' }}>
      {warning}
    </Alert>
  ) : null;
}
