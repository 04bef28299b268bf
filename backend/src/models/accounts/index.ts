export { ofMembers } from './agencies';
export type { AgentRow } from './agents';
