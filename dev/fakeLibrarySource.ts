import { createLibrarySource } from '../src/sources/createLibrarySource';
import { SourceError } from '../src/sources/SourceError';
import type { LibrarySource } from '../src/sources/types';

/** Reads a path under `dev/media`, such as `/library/index.json`. Rejects if there is no file. */
export type MediaReader = (path: string) => Promise<Uint8Array>;

/** Serves the library from a directory that has the backend's paths. */
export function createFakeLibrarySource(readFile: MediaReader): LibrarySource {
  const fetchBytes = (path: string): Promise<Uint8Array> =>
    readFile(path).catch((cause: unknown) => {
      if (cause instanceof SourceError) throw cause;
      throw new SourceError('NOT_FOUND', `no media file at ${path}`, { cause });
    });
  return createLibrarySource({
    fetchBytes,
    fetchText: async (path) => new TextDecoder().decode(await fetchBytes(path)),
  });
}
