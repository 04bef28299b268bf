import { Alert, Autocomplete, Box, Stack, TextField, Typography } from '@mui/material';
import { useDebounced } from '@rel/domain/client/forms';
import { COLUMN_LABELS, type ColumnField, type ColumnMapping } from '@rel/domain/rules/enquiryColumns';
import { groupDigits } from '@rel/domain/rules/money';
import type { EnquiryImport } from '@rel/domain/schemas/enquiry';
import type { SheetProblem } from '@rel/domain/schemas/project';
import { type ReactElement, useState } from 'react';
import { DataTable } from '../../components/DataTable';
import { DescriptionList } from '../../components/DescriptionList';
import { FileImport } from '../../components/FileImport';
import { Page } from '../../components/Page';
import { useApiQuery } from '../../hooks/useApi';

const NATIVE_SELECT = { select: { native: true }, inputLabel: { shrink: true } };

function Problems({ label, rows }: { label: string; rows: SheetProblem[] }): ReactElement | null {
  return rows.length ? (
    <DataTable
      label={label}
      rows={rows}
      empty=""
      columns={{ Row: ({ row }) => row, Column: ({ column }) => column, [label]: ({ message }) => message }}
    />
  ) : null;
}

function ColumnChoices({
  columns,
  onChange,
}: Pick<EnquiryImport, 'columns'> & { onChange(change: ColumnMapping): void }): ReactElement {
  function choose(heading: string, field: ColumnField): void {
    const former = field === 'note' ? undefined : columns.find((column) => column.field === field);
    onChange({ ...(former && { [former.heading]: 'ignored' }), [heading]: field });
  }
  return (
    <Box
      sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(220px, 1fr))', gap: 2, py: 1 }}
    >
      {columns.map(({ heading, field }, index) => (
        <TextField
          key={index}
          select
          size="small"
          label={heading}
          value={field}
          onChange={({ target }) => choose(heading, target.value as ColumnField)}
          slotProps={NATIVE_SELECT}
        >
          {Object.entries(COLUMN_LABELS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </TextField>
      ))}
    </Box>
  );
}

export function EnquiryImportPage(): ReactElement {
  const [source, setSource] = useState('');
  const [city, setCity] = useState('');
  const [mapping, setMapping] = useState<ColumnMapping>({});
  const sources = useApiQuery('GET /ops/enquiry-sources').data?.sources ?? [];
  const cities = useApiQuery('GET /config').data?.cities ?? [];
  const options = { source: useDebounced(source), city, columns: JSON.stringify(mapping) };
  return (
    <Page title="Import enquiries">
      <Typography color="textSecondary" sx={{ maxWidth: 760 }}>
        An export from Meta or a portal, as CSV or xlsx. Only a mobile number is required. Rows that were
        imported before change nothing, and your choice of columns is remembered for the source.
      </Typography>
      <Stack direction="row" sx={{ gap: 2, flexWrap: 'wrap' }}>
        <Autocomplete
          freeSolo
          size="small"
          options={sources}
          inputValue={source}
          onInputChange={(_, typed) => setSource(typed)}
          sx={{ width: 280 }}
          renderInput={(input) => (
            <TextField {...input} label="Source" helperText="Such as meta or a portal's name" />
          )}
        />
        {cities.length > 1 && (
          <TextField
            select
            size="small"
            label="City"
            value={city}
            onChange={({ target }) => setCity(target.value)}
            slotProps={NATIVE_SELECT}
          >
            <option value="">As each row says</option>
            {cities.map(({ name }) => (
              <option key={name}>{name}</option>
            ))}
          </TextField>
        )}
      </Stack>
      <FileImport
        route="POST /ops/buyers/import"
        options={options}
        onChoose={() => setMapping({})}
        canImport={({ created, repeats, already_imported }) => created + repeats > already_imported}
      >
        {(outcome, saved) => (
          <>
            <Alert severity={saved ? 'success' : 'info'}>
              {saved ? 'The enquiries are imported.' : 'Not saved yet. Check what each column holds.'}
            </Alert>
            <DescriptionList
              items={{
                Source: outcome.source,
                'New buyers': groupDigits(outcome.created),
                'Enquiries from known buyers': groupDigits(outcome.repeats - outcome.already_imported),
                'Imported before': outcome.already_imported ? groupDigits(outcome.already_imported) : null,
                'Rows left out': groupDigits(outcome.error_count),
              }}
            />
            {!saved && (
              <ColumnChoices
                columns={outcome.columns}
                onChange={(change) => setMapping({ ...mapping, ...change })}
              />
            )}
            <Problems label="Why it is left out" rows={outcome.errors} />
            <Problems label="Not understood, so the caller will read it" rows={outcome.unread} />
          </>
        )}
      </FileImport>
    </Page>
  );
}
