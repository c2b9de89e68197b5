export { StackErrorScreen as ErrorBoundary } from '../../bootstrap/errorScreens';
export { PackEditorScreen as default } from '../../features/pack-editor';
