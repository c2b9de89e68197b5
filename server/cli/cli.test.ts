import path from 'node:path';

import { PNG } from 'pngjs';

import { encodePng } from '../../src/core/png/pngCodec';
import { createExportedPixels } from '../../src/core/skin/exportedPixels';
import { createBlankPixels } from '../../src/core/skin/pixels';
import { renderThumbnailPng } from '../../src/core/thumbnail/renderThumbnailPng';
import { createSkinPng } from '../../test/server/createTestBackend';
import { runScript } from '../../test/server/serverProcesses';
import { setUpTestBackend } from '../../test/server/setUpTestBackend';

const backend = setUpTestBackend();

beforeAll(() => backend.runCli('list'));
beforeEach(() => backend.database.query('DELETE FROM library_skins'));

async function addFile(content, ...options) {
  const directory = await backend.writeDirectory({ 'red_fox.png': content });
  return backend.runCli('add', path.join(directory, 'red_fox.png'), ...options);
}

async function importFiles(files) {
  return backend.runCli('import', await backend.writeDirectory(files));
}

function listRows() {
  return backend.database.query(
    'SELECT *, approved_at IS NOT NULL AS is_approved FROM library_skins ORDER BY insertion_order',
  );
}

describe('add', () => {
  test('approves at once, detects the model, and stores text as text', async () => {
    const title = `Ré'); DROP TABLE library_skins; -- 🦊`;
    const options = ['--title', ` ${title.normalize('NFD')}\n`, '--tags', 'Fox, {a"b} ,fox,'];
    const { exitCode, stdout } = await addFile(createSkinPng(1, 'slim'), ...options);
    const rows = await listRows();
    expect(exitCode).toBe(0);
    expect(rows).toMatchObject([
      { title, tags: ['fox', '{a"b}'], model: 'slim', is_approved: true },
    ]);
    expect(stdout).toBe(`${rows[0].id}\tapproved\tslim\t${title}\tfox,{a"b}\n`);
  });

  test('converts a legacy skin, and renders the thumbnail as exported', async () => {
    const pixels = createBlankPixels();
    await addFile(encodePng({ width: 64, height: 32, pixels: pixels.subarray(0, 64 * 32 * 4) }));
    const [row] = await listRows();
    const texture = {
      pixels: createExportedPixels({ pixels, model: 'classic' }),
      model: 'classic',
    };
    expect(PNG.sync.read(row.skin_png).data.equals(texture.pixels)).toBe(true);
    expect(row.thumbnail_png.equals(renderThumbnailPng(texture))).toBe(true);
  });

  test('reports a re-encoded copy with a mark in an unused region as a duplicate', async () => {
    await addFile(createSkinPng(1), '--title', 'Original');
    const copy = PNG.sync.read(createSkinPng(1));
    copy.data.fill(255, 0, 4);
    const { exitCode, stderr } = await addFile(PNG.sync.write(copy), '--model', 'slim');
    const rows = await listRows();
    expect([exitCode, rows.length]).toEqual([1, 1]);
    expect(stderr).toContain(`duplicate of ${rows[0].id} ("Original", approved)`);
  });

  test.each([
    ['not a valid PNG', 'text', []],
    ['received 1x1', encodePng({ width: 1, height: 1, pixels: new Uint8Array(4) }), []],
    ['pngFileBytes must be at most', Buffer.concat([createSkinPng(1)], 16 * 1024 * 1024 + 1), []],
    ['title must have 1 to 80 characters', createSkinPng(1), ['--title', ' ']],
    ['model must be one of', createSkinPng(1), ['--model', 'wide']],
  ])('stores nothing and reports "%s"', async (expectedMessage, content, options) => {
    expect(await addFile(content, ...options)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
    expect(await listRows()).toEqual([]);
  });

  test('resolves a relative path from the directory where npm was started', async () => {
    const INIT_CWD = await backend.writeDirectory({ 'fox.png': createSkinPng(1) });
    const environment = { DATABASE_URL: backend.database.url, INIT_CWD };
    await runScript('server/cli/main.ts', ['add', 'fox.png'], environment);
    expect(await listRows()).toMatchObject([{ title: 'fox' }]);
  });
});

test('a pending skin is listed, updated without pixel loss, approved and removed', async () => {
  await addFile(createSkinPng(1), '--pending', '--model', 'Slim', '--tags', 'old');
  const [{ id }] = await listRows();
  const { stdout } = await backend.runCli('list', '--pending');
  expect(stdout).toBe(`${id}\tpending\tslim\tred fox\told\n`);

  await backend.runCli('update', id, '--title', 'Fox', '--tags', '', '--model', 'classic');
  expect((await backend.runCli('approve', id)).stdout).toBe(`${id}\tapproved\tclassic\tFox\t\n`);
  expect((await listRows())[0].skin_png.equals(createSkinPng(1))).toBe(true);

  expect(await backend.runCli('remove', id, 'unknown')).toMatchObject({
    exitCode: 1,
    stderr: 'error: no skin has id unknown\n',
  });
  expect(await listRows()).toHaveLength(1);
  await backend.runCli('remove', id);
  expect(await listRows()).toEqual([]);
});

describe('import', () => {
  const item = { id: 'cafe', title: 'Café', tags: ['food'], imagePath: '/library/skins/cafe.png' };
  const indexText = JSON.stringify([item], null, 2);
  const windowsText = `\ufeff${indexText.replaceAll('\n', '\r\n')}`;

  test.each([
    ['a media directory', 'library/index.json', indexText, 'library/skins/cafe.png'],
    ['its library directory', 'index.json', indexText, 'skins/cafe.png'],
    ['a flat directory, with BOM and CRLF', 'index.json', windowsText, 'Cafe.PNG'],
    [
      'an index with a comment, a trailing comma and backslashes',
      'index.json',
      `// Skins\n[${JSON.stringify({ ...item, imagePath: '.\\new\\a.png' })},]`,
      'new/a.png',
    ],
  ])('reads %s', async (_label, indexPath, indexContent, imagePath) => {
    const { exitCode } = await importFiles({
      [indexPath]: indexContent,
      [imagePath]: createSkinPng(1),
      [path.join(path.dirname(indexPath), 'thumbs/cafe.png')]: 'thumbnail',
      'loose.png': createSkinPng(2),
      '._loose.png': 'macOS metadata',
    });
    expect(exitCode).toBe(0);
    expect(await listRows()).toMatchObject([
      { id: 'cafe', title: 'Café', tags: ['food'], is_approved: true },
      { title: 'loose', is_approved: false },
    ]);
  });

  test('reports progress, duplicates and bad files, and adds the rest', async () => {
    const files = Array.from({ length: 101 }, (_, index) => [
      `skin${index}.png`,
      createSkinPng(index),
    ]);
    const { exitCode, stderr } = await importFiles({
      ...Object.fromEntries(files),
      'index.json': JSON.stringify([
        { imagePath: '../missing.png' },
        { imagePath: 'skin3.png', approvedAt: '01/02/2026' },
        { id: 'same', imagePath: 'skin1.png' },
        { id: 'same', imagePath: 'skin2.png' },
      ]),
      'skin0-copy.png': createSkinPng(0),
      'z-copy.png': createSkinPng(0),
      'z-text.png': 'text',
    });
    expect(exitCode).toBe(1);
    expect(stderr).toContain('item 1 has no file at imagePath ../missing.png');
    expect(stderr).toContain('skin2.png: id same belongs to another image');
    expect(stderr).toContain('must be an ISO 8601 date, received 01/02/2026');
    expect(stderr).toContain('z-text.png: not a valid PNG');
    expect(stderr).toContain('Processed 100/104 files');
    expect(stderr).toContain('1 approved, 98 pending, 2 duplicate, 4 failed');
  });

  test('approves a pending file once the index lists it, and then changes nothing', async () => {
    await addFile(createSkinPng(1), '--pending', '--tags', 'drinks');
    const [pendingRow] = await listRows();
    const files = {
      'index.json': JSON.stringify([{ ...item, tags: undefined, model: 'slim' }]),
      'cafe.png': createSkinPng(1),
    };
    await importFiles(files);
    const rows = await listRows();
    expect(rows).toMatchObject([
      { title: 'Café', tags: ['drinks'], model: 'slim', is_approved: true },
    ]);
    expect(rows[0].skin_png).not.toEqual(pendingRow.skin_png);
    expect((await importFiles(files)).exitCode).toBe(0);
    expect(await listRows()).toEqual(rows);
  });

  test.each([
    ['line 3: invalid JSON', '[\n{"id": "a"}\n{"id": "b"}]'],
    ['must contain an array of objects', '{}'],
    ['must be saved as UTF-8', Buffer.from(indexText, 'latin1')],
  ])('stores nothing and reports "%s"', async (expectedMessage, indexContent) => {
    const { stderr } = await importFiles({ 'index.json': indexContent, 'a.png': createSkinPng(1) });
    expect(stderr).toContain(expectedMessage);
    expect(await listRows()).toEqual([]);
  });
});
