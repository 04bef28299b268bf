import type { Point } from '@rel/domain/rules/geo';
import { create } from 'zustand';
import type { LocationAccess } from '../services/locator';
import type { PushPermission } from '../services/push/contract';

export type Place = Point & { name: string };

/** What this phone lets the queue do. The permissions are null until they have been read. */
export interface Device {
  location: LocationAccess | null;
  notifications: PushPermission | null;
  /** It had the permission while taking leads. Losing it switches the agent off, if this device reports. */
  sharing: boolean;
  /** A place that is used instead of the real position. Only the demo sets one. */
  standIn: Place | null;
}

export const useDevice = create<Device>(() => ({
  location: null,
  notifications: null,
  sharing: false,
  standIn: null,
}));
