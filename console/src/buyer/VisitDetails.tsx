import { Alert, Box, Button, Stack, Typography } from '@mui/material';
import type { BuyerVisit } from '@rel/domain/api/visits';
import { directionsUrl } from '@rel/domain/rules/geo';
import { formatSlot } from '@rel/domain/rules/ist';
import type { VisitState } from '@rel/domain/rules/visits';
import type { ReactElement } from 'react';
import { DescriptionList } from '../components/DescriptionList';

const NEWS: Partial<Record<VisitState, ReactElement>> = {
  finding_agent: (
    <Alert severity="info">We are finding your agent, and will text you when one is confirmed.</Alert>
  ),
  needs_time: <Alert severity="warning">This visit needs a new time. Our team will call you.</Alert>,
  done: <Alert severity="success">Thank you for visiting.</Alert>,
  cancelled: <Alert severity="error">This visit is cancelled. Please do not go to the site.</Alert>,
};

export function VisitDetails({ visit }: { visit: BuyerVisit }): ReactElement {
  const { state, photo, project_name, visit_code } = visit;
  const isOn = state === 'planned' || state === 'finding_agent';
  return (
    <>
      {NEWS[state]}
      {photo && (
        <Box
          component="img"
          src={photo}
          alt={project_name}
          sx={{ width: '100%', height: 160, objectFit: 'cover', borderRadius: 1 }}
        />
      )}
      <DescriptionList
        items={{
          When:
            isOn || state === 'cancelled' ? (
              <Box component={isOn ? 'strong' : 's'}>{formatSlot(visit, visit.server_time)}</Box>
            ) : null,
          Where: `${project_name}, ${visit.locality}`,
          'Your agent': visit.agent_first_name,
          'RERA number': visit.regulator_id,
        }}
      />
      {isOn && visit_code && (
        <Alert severity="info" icon={false} role="note">
          <Typography sx={{ fontWeight: 700, fontSize: 20 }}>Your visit code is {visit_code}</Typography>
          Give it to your agent only when you meet at the site.
        </Alert>
      )}
      {isOn && (
        <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap', '& > *': { flexGrow: 1, minHeight: 48 } }}>
          <Button variant="contained" href={directionsUrl(visit.site)} target="_blank" rel="noreferrer">
            Directions
          </Button>
          <Button variant="outlined" href={visit.calendar_url}>
            Add to calendar
          </Button>
        </Stack>
      )}
    </>
  );
}
