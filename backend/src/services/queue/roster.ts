import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { RosterAgent } from '@rel/domain/schemas/offer';
import type { Context } from '../../context';
import { pageRoster, type RosterShow } from '../../models/queue/roster';

const TYPED_PHONE = /^[+(\s]*\d[\d\s()-]*$/;

export function listAgents(
  { db }: Context,
  { q = '', show, ...page }: PageQuery & { q?: string; show: RosterShow },
): Promise<Page<RosterAgent>> {
  // A leading zero is the trunk prefix, which stored numbers lack.
  const words = TYPED_PHONE.test(q) ? [q.replace(/\D/g, '').replace(/^0+\B/, '')] : q.split(/\s+/);
  return pageRoster(db, show, words.filter(Boolean), page);
}
