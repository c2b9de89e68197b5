export { describeLibrarySkinError } from './describeLibraryError';
export { LibraryScreen } from './LibraryScreen';
export { useLibrarySkin } from './useLibrarySkin';
