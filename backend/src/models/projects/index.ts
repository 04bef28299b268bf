export { openToAgent } from './catalogue';
export { PROJECT_BRIEF } from './projects';
