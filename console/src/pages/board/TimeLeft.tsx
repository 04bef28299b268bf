import { LinearProgress, Stack, Typography } from '@mui/material';
import { type WithServerTime, useServerTime } from '@rel/domain/client/serverTime';
import { millis, SECOND } from '@rel/domain/rules/ist';
import type { ReactElement } from 'react';

interface TimeLeftProps {
  offer: { sent_at: string; expires_at: string };
  reply: WithServerTime;
}

/** A pending offer's countdown. It keeps its own time, so a tick redraws nothing else. */
export function TimeLeft({ offer, reply }: TimeLeftProps): ReactElement {
  const whole = millis(offer.expires_at) - millis(offer.sent_at);
  const left = Math.min(whole, Math.max(0, millis(offer.expires_at) - useServerTime(reply)));
  const seconds = Math.ceil(left / SECOND);
  return (
    <Stack role="timer" direction="row" sx={{ alignItems: 'center', gap: 1, width: 132 }}>
      <Typography variant="body2" sx={{ fontWeight: 700, fontVariantNumeric: 'tabular-nums', minWidth: 36 }}>
        {seconds} s
      </Typography>
      <LinearProgress
        aria-hidden
        variant="determinate"
        value={(100 * left) / whole}
        color={seconds <= 10 ? 'error' : seconds <= 30 ? 'warning' : 'primary'}
        sx={{ flex: 1, height: 6, borderRadius: 3 }}
      />
    </Stack>
  );
}
