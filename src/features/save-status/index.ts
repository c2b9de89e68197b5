export { SaveFailureNotice } from './SaveFailureNotice';
export { type SaveState, SaveStatus } from './SaveStatus';
