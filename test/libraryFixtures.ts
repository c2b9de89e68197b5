import { createSkinFixture } from './skinFixtures';
import { getLibraryImagePaths, type LibrarySkin } from '../src/core/contracts/librarySkin';
import { encodeSkinPng } from '../src/core/skin/skinPng';

export function createLibrarySkin(id: string, fields: Partial<LibrarySkin> = {}): LibrarySkin {
  return {
    id,
    title: id,
    tags: [],
    model: 'classic',
    ...getLibraryImagePaths(id),
    status: 'approved',
    approvedAt: '2026-01-01T00:00:00.000Z',
    ...fields,
  };
}

/** Returns `createSkinFixture('classic', variant)` as a PNG. */
export function createSkinPngFixture(variant = 0) {
  return encodeSkinPng(createSkinFixture('classic', variant).pixels, 'classic');
}

/** Serves `skins`, and the same image at every path. */
export function createMockLibrarySource(skins: LibrarySkin[]) {
  const png = createSkinPngFixture();
  return { fetchIndex: jest.fn(async () => skins), fetchImage: jest.fn(async () => png) };
}
