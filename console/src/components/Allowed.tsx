import type { ReactNode } from 'react';
import { type StaffRoute, useMayCall } from '../hooks/useAccess';

/** Shows its children only to a member who may call the route that they use. */
export function Allowed({ route, children }: { route: StaffRoute; children: ReactNode }): ReactNode {
  return useMayCall()(route) && children;
}
