import { type RouteKey, ROUTES } from '@rel/domain/api/contract';
import type { RouteSpec } from '@rel/domain/api/spec';
import { mayCall } from '@rel/domain/rules/roles';
import { createContext } from 'react';
import { useApiQuery } from './useApi';

export type StaffRoute = Extract<RouteKey, `${string} /ops/${string}`>;

export const specOf = (route: StaffRoute): RouteSpec => ROUTES[route];

/** Whether the server would let this member call a route. */
export function useMayCall(): (route: StaffRoute) => boolean {
  // The socket says when the roles change.
  const staff = useApiQuery('GET /auth/session', {}, { staleTime: Infinity }).data?.staff;
  return (route) => Boolean(staff && mayCall(staff, specOf(route)));
}

/** Whether this member may open the page at an address. The layout, which knows the pages, provides it. */
export const MayOpenContext = createContext<(address: string) => boolean>(() => false);
