export { openToAgent } from './catalogue';
export type { ProjectRow } from './projects';
