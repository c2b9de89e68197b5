export { RenderErrorScreen as ErrorBoundary } from '../bootstrap/errorScreens';
export { RootLayout as default } from '../bootstrap/RootLayout';
