import { formatAge } from '@rel/domain/rules/ist';
import { isOldLocation } from '@rel/domain/rules/turns';
import type { ReactNode } from 'react';
import { Pill } from './Pill';

export function LocationAge({ at, now }: { at: string | null; now: number }): ReactNode {
  if (!at) return '–';
  const age = formatAge(at, now);
  return isOldLocation(at, now) ? <Pill label={age} tone="warning" /> : age;
}
