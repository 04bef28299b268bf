import type { DeviceFlags } from './deviceFlags';

export const deviceFlags: DeviceFlags = {
  read: (name) => localStorage.getItem(name) === 'on',
  write: (name, on) => (on ? localStorage.setItem(name, 'on') : localStorage.removeItem(name)),
};
