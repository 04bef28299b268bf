import type { presalesRoutes } from '@rel/domain/api/presales';
import { addBuyer, qualifyBuyer } from '../services/buyers';
import { bookVisit } from '../services/visits';
import type { Handlers } from './handlers';

export const presalesHandlers: Handlers<typeof presalesRoutes> = {
  'POST /ops/buyers': ({ ctx, body }) => addBuyer(ctx, body),
  'POST /ops/buyers/{id}/qualify': ({ ctx, params }) => qualifyBuyer(ctx, params.id),
  'POST /ops/leads': ({ ctx, body }) => bookVisit(ctx, body),
};
