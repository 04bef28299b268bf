import {
  Box,
  Button,
  Card,
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
  Typography,
} from '@mui/material';
import type { Pages } from '@rel/domain/client/queries';
import type { ReactElement, ReactNode } from 'react';
import { QueryState } from './QueryState';

/** Text asks its column for at most this width and then fills what it gets, so no long word can widen the table. */
const CELL_CONTENT = {
  maxWidth: 160,
  minWidth: '100%',
  overflowWrap: 'break-word',
  '&:has(button, .MuiChip-root)': { maxWidth: 'none' },
};

export interface DataTableProps<Row> {
  /** Names the table for screen readers. */
  label: string;
  /** Each heading with what its cell shows. */
  columns: Record<string, (row: Row) => ReactNode>;
  empty: string;
}

export function DataTable<Row extends object>({
  label,
  columns,
  empty,
  rows,
}: DataTableProps<Row> & { rows: Row[] }): ReactElement {
  if (!rows.length) return <Typography color="textSecondary">{empty}</Typography>;
  return (
    <TableContainer component={Card}>
      <Table size="small" aria-label={label} sx={{ '& th, & td': { px: 1.5 } }}>
        <TableHead>
          <TableRow>
            {Object.keys(columns).map((heading) => (
              <TableCell key={heading}>{heading}</TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map((row, index) => (
            <TableRow key={'id' in row ? String(row.id) : index} hover>
              {Object.entries(columns).map(([heading, cell]) => (
                <TableCell key={heading}>
                  <Box sx={CELL_CONTENT}>{cell(row)}</Box>
                </TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}

export function PagedTable<Row extends object>({
  pages,
  ...table
}: DataTableProps<Row> & { pages: Pages<Row, unknown> }): ReactElement {
  return (
    <>
      <QueryState query={pages}>{() => <DataTable {...table} rows={pages.items} />}</QueryState>
      {pages.hasNextPage && (
        <Button
          loading={pages.isFetchingNextPage}
          onClick={() => void pages.fetchNextPage()}
          sx={{ alignSelf: 'center' }}
        >
          Show more
        </Button>
      )}
    </>
  );
}
