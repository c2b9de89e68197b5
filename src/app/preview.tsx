export { StackErrorScreen as ErrorBoundary } from '../bootstrap/errorScreens';
export { PreviewScreen as default } from '../features/preview';
