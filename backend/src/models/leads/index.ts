export { HELD } from './agentLeads';
export { PROJECT_BRIEF, selectLeads } from './leads';
