export { type Autosaver, createAutosaver } from './createAutosaver';
export { SaveFailureNotice } from './SaveFailureNotice';
export { type SaveState, SaveStatus } from './SaveStatus';
