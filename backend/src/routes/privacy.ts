import type { privacyRoutes } from '@rel/domain/api/privacy';
import { showPrivacySettings } from '../services/staff';
import { eraseBuyer } from '../workflows/eraseBuyer';
import { withdrawConsent } from '../workflows/withdrawConsent';
import type { Handlers } from './handlers';

export const privacyHandlers: Handlers<typeof privacyRoutes> = {
  'GET /privacy': ({ ctx }) => showPrivacySettings(ctx),
  'POST /buyer/withdraw-consent': ({ ctx, caller }) => withdrawConsent(ctx, caller.lead_id),
  'DELETE /ops/buyers/{id}': ({ ctx, params }) => eraseBuyer(ctx, params.id),
};
