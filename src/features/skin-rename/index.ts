export { RenameSkinSheet } from './RenameSkinSheet';
