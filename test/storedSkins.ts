import { createSkinFixture } from './skinFixtures';

/** Stores one Classic skin per name. A skin's index in `names` is its fixture variant. */
export function createStoredSkins({ skinRepository }, names: string[]) {
  return skinRepository.createSkins(
    names.map((name, index) => ({
      ...createSkinFixture('classic', index),
      name,
      source: 'import',
      sourceRef: null,
    })),
  );
}
