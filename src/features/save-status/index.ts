export type { SaveState } from '../../core/createAutosaver';
export { SaveFailureNotice } from './SaveFailureNotice';
export { SaveStatus } from './SaveStatus';
