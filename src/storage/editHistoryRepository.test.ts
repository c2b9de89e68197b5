import { EditorDriver } from '../../test/EditorDriver';
import { createStoredSkins } from '../../test/storedSkins';
import { openTestStorage } from '../../test/testStorage';

let storage;
beforeEach(async () => {
  storage = await openTestStorage();
});

async function createEditedSkin() {
  const [skin] = await createStoredSkins(storage, ['Knight']);
  const driver = new EditorDriver(skin);
  const { editor } = driver;
  const repository = storage.editHistoryRepository;
  return {
    skinId: skin.id,
    driver,
    editor,
    saveSkin: () => repository.saveEdits(skin.id, editor.createSnapshot(), editor.getHistory()),
    loadSkin: () => repository.getSkinWithHistory(skin.id),
  };
}

/** Saves three undo steps, the second of which changes the model, and one redo step. */
async function createSavedHistory() {
  const fixture = await createEditedSkin();
  fixture.driver.tapPixel('head.front', 0, 0).editor.switchModel('slim');
  fixture.driver.tapPixel('head.front', 1, 0).tapPixel('head.front', 2, 0).editor.undoEdit();
  await fixture.saveSkin();
  return fixture;
}

async function countPatchRows() {
  return (await storage.connection.execute('SELECT id FROM edit_patches')).length;
}

test('the texture and both stacks round-trip', async () => {
  const { editor, loadSkin } = await createSavedHistory();
  const { skin, history } = await loadSkin();

  expect(skin).toMatchObject(editor.createSnapshot());
  expect(history).toEqual(editor.getHistory());
});

test('a save inserts only new patches and deletes discarded ones', async () => {
  const { driver, saveSkin } = await createSavedHistory();
  const execute = jest.spyOn(storage.connection, 'execute');
  driver.editor.undoEdit();
  await saveSkin();
  driver.tapPixel('body.front', 0, 0);
  await saveSkin();

  expect(execute.mock.calls.filter(([sql]) => sql.includes('INTO edit_patches'))).toHaveLength(1);
  expect(await countPatchRows()).toBe(3);
});

test('deleting a skin deletes its history', async () => {
  const { skinId, saveSkin } = await createSavedHistory();
  await storage.skinRepository.deleteSkins([skinId]);

  await expect(saveSkin()).rejects.toMatchObject({ code: 'RECORD_NOT_FOUND' });
  expect(await countPatchRows()).toBe(0);
});

test.each([
  "data = 'text'",
  "data = x'', checksum = 0",
  'data = zeroblob(length(data))',
  "id = 'unknown'",
])('a patch damaged by %s ends the undo stack there', async (assignment) => {
  const { editor, loadSkin } = await createSavedHistory();
  const { undoStack, redoStack } = editor.getHistory();
  await storage.connection.execute(`UPDATE edit_patches SET ${assignment} WHERE id = ?`, [
    undoStack[1].id,
  ]);
  const { skin, history } = await loadSkin();

  expect(skin).toMatchObject(editor.createSnapshot());
  expect(history).toEqual({ undoStack: undoStack.slice(2), redoStack });
});

test.each(["patch_ids = '[['", "patch_ids = x'00'", 'checksum = checksum + 1'])(
  'a history damaged by %s is empty, and the skin can still be saved',
  async (assignment) => {
    const { editor, saveSkin, loadSkin } = await createSavedHistory();
    await storage.connection.execute(`UPDATE edit_histories SET ${assignment}`);
    expect((await loadSkin()).history).toEqual({ undoStack: [], redoStack: [] });

    await saveSkin();
    expect((await loadSkin()).history).toEqual(editor.getHistory());
  },
);

test('beyond 16 MB the least recently saved history is evicted, and its pixels are kept', async () => {
  const textures = [1, 2].map((value) => ({
    pixels: new Uint8Array(16384).fill(value),
    model: 'classic',
  }));
  const fixtures = await Promise.all(Array.from({ length: 4 }, createEditedSkin));
  for (const { editor } of fixtures) {
    for (let index = 0; index < 100; index++) editor.replaceTexture(textures[index % 2]);
  }
  const countUndoSteps = () =>
    Promise.all(fixtures.map(async ({ loadSkin }) => (await loadSkin()).history.undoStack.length));

  for (const index of [0, 1, 2, 0, 3]) await fixtures[index].saveSkin();
  expect(await countUndoSteps()).toEqual([100, 0, 100, 100]);
  expect(await countPatchRows()).toBe(300);
  expect((await fixtures[1].loadSkin()).skin).toMatchObject(textures[1]);

  await fixtures[1].saveSkin();
  expect(await countUndoSteps()).toEqual([100, 100, 0, 100]);
});
