import type { Point } from '@rel/domain/rules/geo';
import { create } from 'zustand';
import type { LocationPermission } from '../services/geolocation';
import type { PushPermission } from '../services/push/contract';

export type DemoLocation = Point & { name: string };

/** This device's permissions and location source. The permissions are null until they have been read. */
export interface Device {
  location: LocationPermission | null;
  precise: boolean;
  notifications: PushPermission | null;
  /** Location was granted here while taking leads. If it is then revoked, Taking leads is switched off. */
  sharing: boolean;
  /** A place that is used instead of the real position. Only the demo sets one. */
  demoLocation: DemoLocation | null;
}

export const useDevice = create<Device>(() => ({
  location: null,
  precise: true,
  notifications: null,
  sharing: false,
  demoLocation: null,
}));
