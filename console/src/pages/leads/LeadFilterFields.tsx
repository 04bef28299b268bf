import { Autocomplete, Stack, TextField } from '@mui/material';
import type { StaffLeadsQuery } from '@rel/domain/api/leads';
import { useDebounced } from '@rel/domain/client/forms';
import { LEAD_STAGES, LEAD_STATUS } from '@rel/domain/rules/stages';
import { type ReactElement, useMemo, useState } from 'react';
import { PeriodFields, usePeriod } from '../../components/PeriodFields';
import { TwoLineCell } from '../../components/TwoLineCell';
import { useApiQuery } from '../../hooks/useApi';
import { useSearchParam } from '../../hooks/useListParams';

/** What the page's `LeadFilterFields` hold. */
export function useLeadFilters(): Pick<StaffLeadsQuery, 'stage' | 'agent_id' | 'project_id' | 'from' | 'to'> {
  const [[stage], [agent], [project]] = [
    useSearchParam('stage'),
    useSearchParam('agent'),
    useSearchParam('project'),
  ];
  return {
    stage: LEAD_STAGES.find((known) => known === stage),
    agent_id: agent || undefined,
    project_id: project || undefined,
    ...usePeriod(),
  };
}

interface Choice {
  id: string;
  name: string;
  phone?: string;
  locality?: string;
}

/** The address holds the choice's id, and its name to show. */
function RecordFilter({ kind, label }: { kind: 'agent' | 'project'; label: string }): ReactElement {
  const [[id, setId], [name, setName]] = [useSearchParam(kind), useSearchParam(`${kind}_name`)];
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const found = useApiQuery(
    `GET /ops/${kind}s`,
    { query: { q: useDebounced(typed) } },
    { enabled: open, keepPrevious: true },
  );
  const chosen = useMemo(() => (id ? { id, name } : null), [id, name]);
  return (
    <Autocomplete<Choice>
      size="small"
      sx={{ width: 220 }}
      open={open}
      onOpen={() => setOpen(true)}
      onClose={() => setOpen(false)}
      value={chosen}
      options={found.data?.items ?? []}
      loading={found.isPending}
      noOptionsText={found.error?.message ?? `No ${kind} matches`}
      filterOptions={(options) => options}
      getOptionKey={(option) => option.id}
      getOptionLabel={(option) => option.name}
      isOptionEqualToValue={(option, value) => option.id === value.id}
      renderOption={({ key, ...props }, option) => (
        <li key={key} {...props}>
          <TwoLineCell first={option.name} second={option.phone ?? option.locality} />
        </li>
      )}
      onInputChange={(_, text, reason) => setTyped(reason === 'input' ? text.trim() : '')}
      onChange={(_, choice) => {
        setId(choice?.id ?? '');
        setName(choice?.name ?? '');
      }}
      renderInput={(props) => <TextField {...props} label={label} />}
    />
  );
}

export function LeadFilterFields(): ReactElement {
  const [stage, setStage] = useSearchParam('stage');
  return (
    <Stack direction="row" sx={{ gap: 2, flexWrap: 'wrap' }}>
      <TextField
        select
        size="small"
        label="Stage"
        value={stage}
        onChange={({ target }) => setStage(target.value)}
        slotProps={{ select: { native: true }, inputLabel: { shrink: true } }}
      >
        <option value="">Any</option>
        {LEAD_STAGES.map((value) => (
          <option key={value} value={value}>
            {LEAD_STATUS[value].label}
          </option>
        ))}
      </TextField>
      <RecordFilter kind="agent" label="Agent" />
      <RecordFilter kind="project" label="Project" />
      <PeriodFields labels={['Visit from', 'Visit to']} />
    </Stack>
  );
}
