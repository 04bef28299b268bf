import type { staffRoutes } from '@rel/domain/api/staff';
import {
  addStaffMember,
  countWaiting,
  editStaffMember,
  pageStaff,
  pageStaffLog,
  removeStaffMember,
  savePlatformSettings,
  showPlatformSettings,
  showPlatformToAgent,
} from '../services/staff';
import type { Handlers } from './handlers';

export const staffHandlers: Handlers<typeof staffRoutes> = {
  'GET /ops/waiting': ({ ctx }) => countWaiting(ctx.db),
  'GET /platform': ({ ctx }) => showPlatformToAgent(ctx),
  'GET /ops/settings': ({ ctx }) => showPlatformSettings(ctx),
  'PUT /ops/settings': ({ ctx, body }) => savePlatformSettings(ctx, body),
  'GET /ops/staff': ({ ctx, query }) => pageStaff(ctx.db, query),
  'POST /ops/staff': ({ ctx, body }) => addStaffMember(ctx, body),
  'PUT /ops/staff/{id}': ({ ctx, params, body }) => editStaffMember(ctx, params.id, body),
  'DELETE /ops/staff/{id}': ({ ctx, params }) => removeStaffMember(ctx, params.id),
  'GET /ops/log': ({ ctx, query }) => pageStaffLog(ctx.db, query),
};
