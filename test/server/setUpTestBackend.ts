import { createTestBackend, type TestBackend } from './createTestBackend';

/** Returns a backend that exists from the enclosing Jest block's first test to its last. */
export function setUpTestBackend() {
  const backend = {} as TestBackend;
  beforeAll(async () => Object.assign(backend, await createTestBackend()));
  afterEach(() => backend.upstream?.setInterceptor(null));
  afterAll(() => backend.close?.());
  return backend;
}
