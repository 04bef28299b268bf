import { LinearProgress, Stack, Typography } from '@mui/material';
import { type WithServerTime, useServerTime } from '@rel/domain/client/serverTime';
import { millis, SECOND } from '@rel/domain/rules/ist';
import type { ReactElement } from 'react';

interface OfferCountdownProps {
  offer: { sent_at: string; expires_at: string };
  reply: WithServerTime;
}

/** A pending offer's countdown. It has its own timer, so a tick renders nothing else. */
export function OfferCountdown({ offer, reply }: OfferCountdownProps): ReactElement {
  const duration = millis(offer.expires_at) - millis(offer.sent_at);
  const remaining = Math.min(duration, Math.max(0, millis(offer.expires_at) - useServerTime(reply)));
  const seconds = Math.ceil(remaining / SECOND);
  return (
    <Stack role="timer" direction="row" sx={{ alignItems: 'center', gap: 1, width: 132 }}>
      <Typography variant="body2" sx={{ fontWeight: 700, fontVariantNumeric: 'tabular-nums', minWidth: 36 }}>
        {seconds} s
      </Typography>
      <LinearProgress
        aria-hidden
        variant="determinate"
        value={(100 * remaining) / duration}
        color={seconds <= 10 ? 'error' : seconds <= 30 ? 'warning' : 'primary'}
        sx={{ flex: 1, height: 6, borderRadius: 3 }}
      />
    </Stack>
  );
}
