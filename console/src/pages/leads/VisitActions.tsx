import { Typography } from '@mui/material';
import type { Instant } from '@rel/domain/rules/ist';
import { isVisitDue } from '@rel/domain/rules/visits';
import type { Lead } from '@rel/domain/schemas/lead';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { ActionButton } from '../../components/ActionButton';
import { Allowed } from '../../components/Allowed';
import { FormDialogButton } from '../../components/FormDialogButton';
import { useApiMutation } from '../../hooks/useApi';
import { client } from '../../services/api';

const NO_FIELDS = z.object({});

export function VisitActions({ lead, now }: { lead: Lead; now: Instant }): ReactElement {
  const params = { id: lead.id };
  const ahead = lead.stage === 'locked';
  const confirm = useApiMutation('POST /ops/leads/{id}/confirm-visit');
  return (
    <>
      <ActionButton
        label="Visit slip"
        run={async () => location.assign((await client.api('GET /ops/leads/{id}/slip', { params })).url)}
      />
      {(ahead ? isVisitDue(lead, now) : lead.visited_at && !lead.visit_confirmed) && (
        <Allowed route="POST /ops/leads/{id}/confirm-visit">
          <FormDialogButton
            label="Confirm visit"
            title="Confirm that the visit took place"
            successMessage="Visit confirmed"
            schema={NO_FIELDS}
            defaults={{}}
            send={() => confirm.mutateAsync({ params })}
          >
            {() => (
              <Typography variant="body2">
                Ask the buyer or the developer first.
                {ahead && ' The lead moves to Visit done in your name, and its agent gets the points.'}
              </Typography>
            )}
          </FormDialogButton>
        </Allowed>
      )}
    </>
  );
}
