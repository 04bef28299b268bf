import { Alert, Button, Stack, Typography } from '@mui/material';
import { BUYER_REQUESTS, type BuyerRequest } from '@rel/domain/rules/visits';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

const WORDING: Record<BuyerRequest, { label: string; sent: string }> = {
  running_late: { label: 'Running late', sent: 'Your agent and our team know that you are running late.' },
  another_day: {
    label: 'Another day',
    sent: 'You asked for another day. Your agent or our team will contact you to agree on one.',
  },
  cancel: {
    label: 'Cancel',
    sent: 'You asked to cancel. Your agent and our team know, and you will get a text once it is done.',
  },
};

interface VisitRequestsProps {
  sent: BuyerRequest | null;
  ask(request: BuyerRequest): Promise<unknown>;
}

export function VisitRequests({ sent, ask }: VisitRequestsProps): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: ask, networkMode: 'always' });
  return (
    <>
      <Typography component="h2" sx={{ fontWeight: 700 }}>
        Plans changed?
      </Typography>
      <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
        {BUYER_REQUESTS.map((request) => (
          <Button
            key={request}
            variant="outlined"
            disabled={isPending || request === sent}
            onClick={() => mutate(request)}
            sx={{ flexGrow: 1, minHeight: 48, px: 1 }}
          >
            {WORDING[request].label}
          </Button>
        ))}
      </Stack>
      {error ? (
        <Alert severity="error">{error.message}</Alert>
      ) : (
        sent && <Alert severity="success">{WORDING[sent].sent}</Alert>
      )}
    </>
  );
}
