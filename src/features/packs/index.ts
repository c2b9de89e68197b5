export { AddToPackSheet } from './AddToPackSheet';
export { EntryThumbnail } from './EntryThumbnail';
export { getPackTitle } from './getPackTitle';
export { PacksScreen } from './PacksScreen';
export { usePackImport } from './usePackImport';
