export { PackEditorScreen as default } from '../../features/pack-editor';
