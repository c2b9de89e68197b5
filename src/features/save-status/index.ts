export { SaveFailureNotice } from './SaveFailureNotice';
export { SaveStatus } from './SaveStatus';
