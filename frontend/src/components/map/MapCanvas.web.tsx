export { default } from './LeafletCanvas';
