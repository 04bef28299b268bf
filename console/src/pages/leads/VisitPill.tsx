import type { Instant } from '@rel/domain/rules/ist';
import { visitStatus } from '@rel/domain/rules/visits';
import type { Lead } from '@rel/domain/schemas/lead';
import type { ReactElement } from 'react';
import { Pill } from '../../components/Pill';

export function VisitPill({ lead, now }: { lead: Lead; now: Instant }): ReactElement | null {
  const status = visitStatus(lead, now);
  return status && <Pill {...status} />;
}
