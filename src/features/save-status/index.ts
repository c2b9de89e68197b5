export { describeBackgroundSaveError } from './describeBackgroundSaveError';
export { SaveFailureNotice } from './SaveFailureNotice';
export { SaveStatus } from './SaveStatus';
export { useAutosaveGuards } from './useAutosaveGuards';
