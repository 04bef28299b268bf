import type { staffRoutes } from '@rel/domain/api/staff';
import {
  addStaffMember,
  editStaffMember,
  listStaff,
  listStaffLog,
  removeStaffMember,
  savePlatformSettings,
  showPlatformSettings,
  showPlatformToAgent,
  showWaiting,
} from '../services/staff';
import type { Handlers } from './handlers';

export const staffHandlers: Handlers<typeof staffRoutes> = {
  'GET /ops/waiting': ({ ctx }) => showWaiting(ctx),
  'GET /platform': ({ ctx }) => showPlatformToAgent(ctx),
  'GET /ops/settings': ({ ctx }) => showPlatformSettings(ctx),
  'PUT /ops/settings': ({ ctx, body }) => savePlatformSettings(ctx, body),
  'GET /ops/staff': ({ ctx, query }) => listStaff(ctx, query),
  'POST /ops/staff': ({ ctx, body }) => addStaffMember(ctx, body),
  'PUT /ops/staff/{id}': ({ ctx, params, body }) => editStaffMember(ctx, params.id, body),
  'DELETE /ops/staff/{id}': ({ ctx, params }) => removeStaffMember(ctx, params.id),
  'GET /ops/log': ({ ctx, query }) => listStaffLog(ctx, query),
};
