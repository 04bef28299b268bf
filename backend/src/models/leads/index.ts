export { HELD } from './agentLeads';
export { selectLeads } from './leads';
