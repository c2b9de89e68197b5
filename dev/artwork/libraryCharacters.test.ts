import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createMediaFiles } from './createMediaFiles';
import { drawCharacter } from './drawCharacter';
import { LIBRARY_CHARACTERS } from './libraryCharacters';
import { listUnpaintedPixelIndices } from '../../src/core/skin/exportedPixels';
import { decodeSkinPng } from '../../src/core/skin/skinPng';
import { listChangedPixelIndices } from '../../test/skinFixtures';

const MEDIA_DIRECTORY = path.join(__dirname, '../media');
const readMediaFile = (relativePath) => readFileSync(path.join(MEDIA_DIRECTORY, relativePath));

test.each(LIBRARY_CHARACTERS)('$id is fully painted and matches its committed PNG', (character) => {
  const expected = drawCharacter(character);
  const actual = decodeSkinPng(readMediaFile(`library/skins/${character.id}.png`));
  expect(listUnpaintedPixelIndices(expected)).toEqual([]);
  expect(listChangedPixelIndices(expected.pixels, actual.pixels)).toEqual([]);
  expect(actual.model).toBe(character.model);
});

test('the committed index and directories list exactly the library characters', () => {
  expect(JSON.parse(readMediaFile('library/index.json'))).toEqual(
    JSON.parse(createMediaFiles()['library/index.json']),
  );
  const expectedFileNames = LIBRARY_CHARACTERS.map(({ id }) => `${id}.png`).sort();
  for (const directory of ['library/skins', 'library/thumbs']) {
    expect(readdirSync(path.join(MEDIA_DIRECTORY, directory)).sort()).toEqual(expectedFileNames);
  }
});

test.each([
  ['classic', 'classic', []],
  ['slim', 'slim', []],
  ['legacy', 'classic', ['legacyLayout']],
])('players/%s.png decodes as %s', (fileName, expectedModel, expectedNormalizations) => {
  const actual = decodeSkinPng(readMediaFile(`players/${fileName}.png`));
  expect(actual.model).toBe(expectedModel);
  expect(actual.appliedNormalizations).toEqual(expectedNormalizations);
});
