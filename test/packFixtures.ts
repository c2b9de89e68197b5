import JSZip from 'jszip';

import { createSkinFixture } from './skinFixtures';
import { encodePng } from '../src/core/png/pngCodec';

export const PACK_UUID = '3f2a9c1e-5b7d-4e60-9a14-c8d2e6f0b357';
export const SKINS_UUID = '8d41b6a2-0c93-47fe-b25a-71e9d3c4f680';

/** Returns a valid pack whose entries alternate between Classic and Slim. */
export function createMcpackFixture(entryNames = ['Knight', 'Archer']) {
  return {
    packUuid: PACK_UUID,
    skinsUuid: SKINS_UUID,
    version: [1, 2, 3],
    name: 'Castle Guard',
    creator: 'Stone Fox',
    description: 'On duty',
    entries: entryNames.map((localName, index) => ({
      id: String(index),
      localName,
      ...createSkinFixture(index % 2 ? 'slim' : 'classic', index),
    })),
  };
}

export function encodeTexture(pixels: Uint8Array, width = 64) {
  return encodePng({ width, height: pixels.length / 4 / width, pixels });
}

/** Returns the files of `createMcpackFixture()` by path, as another tool would write them. */
export function createPackFiles() {
  const [knight, archer] = createMcpackFixture().entries;
  return {
    'manifest.json': {
      format_version: 1,
      header: { name: 'pack.name', description: 'On duty', uuid: PACK_UUID, version: [1, 2, 3] },
      modules: [{ type: 'skin_pack', uuid: SKINS_UUID, version: [1, 2, 3] }],
    },
    'skins.json': {
      serialize_name: 'castle',
      localization_name: 'castle',
      skins: [
        {
          localization_name: 'knight',
          geometry: 'geometry.humanoid.custom',
          texture: 'knight.png',
          type: 'free',
        },
        {
          localization_name: 'archer',
          geometry: 'geometry.humanoid.customSlim',
          texture: 'archer.png',
          type: 'free',
        },
      ],
    },
    'texts/en_US.lang': [
      'skinpack.castle=Castle Guard',
      'skinpack.castle.by=Stone Fox',
      'skin.castle.knight=Knight',
      'skin.castle.archer=Archer',
    ].join('\n'),
    'knight.png': encodeTexture(knight.pixels),
    'archer.png': encodeTexture(archer.pixels),
  };
}

/** Zips contents by path. A plain object is written as JSON, and undefined is left out. */
export function zipFiles(files, compression = 'DEFLATE') {
  const archive = new JSZip();
  for (const [path, content] of Object.entries(files)) {
    if (content === undefined) continue;
    const isRaw = typeof content === 'string' || ArrayBuffer.isView(content);
    archive.file(path, Buffer.from(isRaw ? content : JSON.stringify(content, null, 2)));
  }
  return archive.generateAsync({ type: 'nodebuffer', compression });
}

/** Reads an exported pack without the app's parser. */
export async function readExportedPack(bytes: Uint8Array) {
  const archive = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const readText = async (path) => (await archive.file(path).async('nodebuffer')).toString();
  const skinList = JSON.parse(await readText('skins.json'));
  const langText = await readText('texts/en_US.lang');
  const translations = Object.fromEntries(
    langText
      .trimEnd()
      .split('\n')
      .map((line) => line.split(/=(.*)/, 2)),
  );
  return {
    paths: Object.keys(archive.files),
    manifest: JSON.parse(await readText('manifest.json')),
    languages: JSON.parse(await readText('texts/languages.json')),
    skinList,
    langText,
    skins: await Promise.all(
      skinList.skins.map(async ({ localization_name: key, geometry, texture }) => ({
        key,
        geometry,
        name: translations[`skin.${skinList.localization_name}.${key}`],
        png: await archive.file(texture).async('nodebuffer'),
      })),
    ),
  };
}
