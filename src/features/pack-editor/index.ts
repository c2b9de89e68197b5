export { PackEditorScreen } from './PackEditorScreen';
export { TextSaverProvider } from './TextSaverProvider';
