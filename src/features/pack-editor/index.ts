export { PackEditorScreen } from './PackEditorScreen';
