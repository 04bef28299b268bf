import type { z } from 'zod';
import { accountEvents, accountRoutes } from './accounts';
import { billingRoutes } from './billing';
import { buyerRoutes } from './buyers';
import { catalogueRoutes } from './catalogue';
import type { demoRoutes } from './demo';
import { downloadRoutes } from './downloads';
import { leaderboardRoutes } from './leaderboard';
import { leadEvents, leadRoutes } from './leads';
import { payoutRoutes } from './payouts';
import { privacyRoutes } from './privacy';
import { projectRoutes } from './projects';
import { queueEvents, queueRoutes } from './queue';
import { reportRoutes } from './reports';
import { staffRoutes } from './staff';
import { textRoutes } from './texts';
import { trainingRoutes } from './training';
import { visitRoutes } from './visits';

export const ROUTES = {
  ...accountRoutes,
  ...queueRoutes,
  ...projectRoutes,
  ...catalogueRoutes,
  ...leadRoutes,
  ...visitRoutes,
  ...buyerRoutes,
  ...staffRoutes,
  ...billingRoutes,
  ...payoutRoutes,
  ...trainingRoutes,
  ...leaderboardRoutes,
  ...textRoutes,
  ...privacyRoutes,
  ...reportRoutes,
  ...downloadRoutes,
};

export const EVENTS = { ...accountEvents, ...queueEvents, ...leadEvents };

export type Routes = typeof ROUTES & typeof demoRoutes;
export type RouteKey = keyof Routes;
export type EventType = keyof typeof EVENTS;
export type EventData<Type extends EventType> = z.output<(typeof EVENTS)[Type]>;

type ParameterNames<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Name | ParameterNames<Rest>
  : never;

export type PathParams<Key extends RouteKey> = Record<ParameterNames<Key>, string>;

export type Reply<Key extends RouteKey> = Routes[Key]['reply'] extends z.ZodType
  ? z.output<Routes[Key]['reply']>
  : never;

/** A part that the caller may leave out when none of its fields is required. */
type Part<Name extends string, Fields> = object extends Fields
  ? Partial<Record<Name, Fields>>
  : Record<Name, Fields>;

/** What a client passes to call a route. */
export type CallInput<Key extends RouteKey> = ([ParameterNames<Key>] extends [never]
  ? object
  : { params: PathParams<Key> }) &
  (Routes[Key] extends { query: infer Query } ? Part<'query', z.input<Query>> : object) &
  (Routes[Key] extends { body: infer Body } ? Part<'body', z.input<Body>> : object) &
  (Routes[Key] extends { uploadMb: number } ? { file: Blob } : object);
