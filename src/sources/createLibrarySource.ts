import type { BackendClient, LibrarySource } from './types';
import { fetchJson, fetchPng } from './validatedRequests';
import { LIBRARY_INDEX_PATH, parseLibraryIndex } from '../core/contracts/librarySkin';

export function createLibrarySource(client: BackendClient): LibrarySource {
  return {
    fetchIndex: () => fetchJson(client, LIBRARY_INDEX_PATH, parseLibraryIndex),
    fetchImage: (path) => fetchPng(client, path),
  };
}
