export { PacksScreen } from './PacksScreen';
export { AddToPackSheet } from './AddToPackSheet';
