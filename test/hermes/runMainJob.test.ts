import { PNG } from 'pngjs';

import { runMainJob } from './runMainJob';
import { runOnHermes } from '../../scripts/hermes';
import { createPackFiles, readExportedPack, zipFiles } from '../packFixtures';
import { createSkinFixture } from '../skinFixtures';

/** The archive's bytes hold the time of the export, so its files are compared instead. */
async function unpackResult({ mcpack, ...result }) {
  return { ...result, files: await readExportedPack(Buffer.from(mcpack, 'base64')) };
}

test('Hermes and Node give the same results for the main job', async () => {
  const legacyImage = { width: 64, height: 32, data: Buffer.from(createSkinFixture().pixels) };
  const langText = [
    '\uFEFFskinpack.castle=城の守り 🏰',
    'skinpack.castle.by=Zoë Łukasz',
    'skin.castle.knight=فارس',
    'skin.castle.archer=Лучник',
  ].join('\r\n');
  const archive = await zipFiles({ ...createPackFiles(), 'texts/en_US.lang': langText });
  const input = {
    skinPng: PNG.sync.write(legacyImage).toString('base64'),
    entryName: '魔法使い 🧙',
    mcpack: archive.toString('base64'),
  };

  const actual = await runOnHermes(require.resolve('./runMainJob'), 'runMainJob', input);

  expect(await unpackResult(actual)).toEqual(await unpackResult(await runMainJob(input)));
  expect(actual.isTruncationReported).toBe(true);
  expect(actual.pack).toMatchObject({
    name: '城の守り 🏰',
    creator: 'Zoë Łukasz',
    entries: [
      { localName: 'فارس', model: 'classic' },
      { localName: 'Лучник', model: 'slim' },
      { localName: '魔法使い 🧙', model: 'slim' },
    ],
  });
});
