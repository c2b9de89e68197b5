export { EditorScreen } from './EditorScreen';
export { EditSessionProvider } from './session/EditSessionProvider';
