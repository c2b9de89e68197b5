import type { Character, LibraryCharacter } from './character';
import { greyFox } from './characters/greyFox';
import { lumberjack } from './characters/lumberjack';
import { rainyDay } from './characters/rainyDay';
import { drawCharacter } from './drawCharacter';
import { LIBRARY_CHARACTERS } from './libraryCharacters';
import type { LibrarySkin } from '../../src/core/contracts/librarySkin';
import { encodePng } from '../../src/core/png/pngCodec';
import { TEXTURE_BYTE_LENGTH, TEXTURE_SIZE } from '../../src/core/skin/pixels';
import { encodeSkinPng } from '../../src/core/skin/skinPng';
import { renderThumbnailPng } from '../../src/core/thumbnail/renderThumbnailPng';

const LATEST_APPROVAL_TIME_MS = Date.UTC(2026, 11, 1, 12);
const APPROVAL_INTERVAL_MS = 60_000;

function createIndexItem({ id, title, tags, model }: LibraryCharacter, index: number): LibrarySkin {
  return {
    id,
    title,
    tags,
    model,
    imagePath: `/library/skins/${id}.png`,
    thumbPath: `/library/thumbs/${id}.png`,
    status: 'approved',
    approvedAt: new Date(LATEST_APPROVAL_TIME_MS - index * APPROVAL_INTERVAL_MS).toISOString(),
  };
}

function encodeCharacterPng(character: Character): Uint8Array {
  return encodeSkinPng(drawCharacter(character).pixels, character.model);
}

function encodeLegacyPng(character: Character): Uint8Array {
  const pixels = drawCharacter(character).pixels.subarray(0, TEXTURE_BYTE_LENGTH / 2);
  return encodePng({ width: TEXTURE_SIZE, height: TEXTURE_SIZE / 2, pixels });
}

/** Returns the contents of `dev/media` by relative path. */
export function createMediaFiles(): Record<string, Uint8Array | string> {
  const files: Record<string, Uint8Array | string> = {
    'library/index.json': JSON.stringify(LIBRARY_CHARACTERS.map(createIndexItem)),
    'players/classic.png': encodeCharacterPng(greyFox),
    'players/slim.png': encodeCharacterPng(rainyDay),
    'players/legacy.png': encodeLegacyPng(lumberjack),
  };
  for (const character of LIBRARY_CHARACTERS) {
    files[`library/skins/${character.id}.png`] = encodeCharacterPng(character);
    files[`library/thumbs/${character.id}.png`] = renderThumbnailPng(drawCharacter(character));
  }
  return files;
}
