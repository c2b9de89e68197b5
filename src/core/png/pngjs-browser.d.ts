declare module 'pngjs/browser' {
  export * from 'pngjs';
}
