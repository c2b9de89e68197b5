/** Never calls back, which the language permits. The scenes dispose their resources explicitly. */
class NoOpFinalizationRegistry {
  readonly [Symbol.toStringTag] = 'FinalizationRegistry';

  register(): void {}

  unregister(): boolean {
    return false;
  }
}

/** three's `WebGLRenderer` requires this global, which Hermes lacks before release 260318099. */
export function polyfillFinalizationRegistry(): void {
  globalThis.FinalizationRegistry ??= NoOpFinalizationRegistry;
}
