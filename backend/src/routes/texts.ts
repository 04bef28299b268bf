import type { textRoutes } from '@rel/domain/api/texts';
import { missingTextIds, pageFailedTexts, recordReport } from '../services/accounts';
import type { Handlers } from './handlers';

export const textHandlers: Handlers<typeof textRoutes> = {
  'GET /ops/texts/failed': ({ ctx, query }) => pageFailedTexts(ctx.db, query),
  'GET /ops/texts/missing-ids': ({ ctx }) => missingTextIds(ctx.settings),
  'GET /texts/{id}/report': ({ ctx, params, query }) => recordReport(ctx, params.id, query),
};
