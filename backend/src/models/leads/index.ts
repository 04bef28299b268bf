export { HELD } from './agentLeads';
export { selectLeads } from './leads';
export { IS_FIXED_VISIT } from './visits';
