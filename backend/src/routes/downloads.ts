import { pipeline } from 'node:stream/promises';
import type { RegistrationQuery } from '@rel/domain/api/buyers';
import type { downloadRoutes } from '@rel/domain/api/downloads';
import { istDay } from '@rel/domain/rules/ist';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { Response } from 'express';
import type { Context } from '../context';
import { transact } from '../database';
import { spreadsheetCsv } from '../downloads/csv';
import {
  AGENT_COLUMNS,
  BOOKING_COLUMNS,
  BUYER_COLUMNS,
  type Columns,
  LEAD_COLUMNS,
  PROJECT_COLUMNS,
  REGISTRATION_COLUMNS,
} from '../downloads/listColumns';
import { emit } from '../events';
import type { StaffCaller } from '../middleware/access';
import { listOpsBookings } from '../services/billing';
import { listBuyers, pageRegistrations } from '../services/buyers';
import { searchAllLeads } from '../services/leads';
import { listProjectsForStaff } from '../services/projects';
import { listAgents } from '../services/queue';
import type { Handlers } from './handlers';

/** Written a page at a time, so that a year of leads neither fills the memory nor holds up offers. */
const ROWS_A_PAGE = 500;

async function sendList<Filters extends object, Row>(
  { ctx, caller, query, response }: { ctx: Context; caller: StaffCaller; query: Filters; response: Response },
  list: string,
  columns: Columns<NoInfer<Row>>,
  read: (ctx: Context, query: Filters & PageQuery) => Promise<Page<Row>>,
): Promise<void> {
  const readPage = (cursor?: string): Promise<Page<Row>> =>
    read(ctx, { ...query, cursor, limit: ROWS_A_PAGE });
  let page = await readPage();
  await transact(ctx, (trx) => emit(trx, 'list.downloaded', { list }));
  response.attachment(`${list.replace(' ', '-')}-${istDay(caller.now)}.csv`);
  await pipeline(async function* lines() {
    yield spreadsheetCsv(columns, page.items);
    while (page.next_cursor) {
      page = await readPage(page.next_cursor);
      yield spreadsheetCsv(columns, page.items, { continued: true });
    }
  }, response).catch((error: NodeJS.ErrnoException) => {
    // The member cancelled the download.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}

export const downloadHandlers: Handlers<typeof downloadRoutes> = {
  'GET /ops/downloads/buyers': (call) => sendList(call, 'buyers', BUYER_COLUMNS, listBuyers),
  'GET /ops/downloads/registrations': (call) =>
    sendList(call, 'own clients', REGISTRATION_COLUMNS, ({ db }: Context, query: RegistrationQuery) =>
      pageRegistrations(db, query),
    ),
  'GET /ops/downloads/leads': (call) => sendList(call, 'leads', LEAD_COLUMNS, searchAllLeads),
  'GET /ops/downloads/bookings': (call) => sendList(call, 'bookings', BOOKING_COLUMNS, listOpsBookings),
  'GET /ops/downloads/agents': (call) => sendList(call, 'agents', AGENT_COLUMNS, listAgents),
  'GET /ops/downloads/projects': (call) => sendList(call, 'projects', PROJECT_COLUMNS, listProjectsForStaff),
};
