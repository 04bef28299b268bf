export { ofMembers } from './agencies';
export type { AgentRow } from './agents';
export type { PlatformSettings } from './installation';
