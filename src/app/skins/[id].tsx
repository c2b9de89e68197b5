export { StackErrorScreen as ErrorBoundary } from '../../bootstrap/errorScreens';
export { EditorScreen as default } from '../../features/editor';
