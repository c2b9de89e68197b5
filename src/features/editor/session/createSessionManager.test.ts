import { createSessionManager } from './createSessionManager';
import { createHit } from '../../../../test/EditorDriver';
import { createSkinFixture, listChangedPixelIndices } from '../../../../test/skinFixtures';
import { createStoredSkins } from '../../../../test/storedSkins';
import { openTestStorage } from '../../../../test/testStorage';
import { createStore } from '../../../bootstrap/createStore';
import { editorActions, selectSettings } from '../../../core/editor/editSessionSlice';

const ORIGINAL = createSkinFixture();
/** Its patch needs new database pages. */
const REPAINTED = createSkinFixture('classic', 1);

let storage, skinId, store, manager, onClosedSessionError;

function launchApp() {
  store = createStore();
  onClosedSessionError = jest.fn();
  manager = createSessionManager(
    store,
    { ...storage, playLightHaptic: jest.fn() },
    onClosedSessionError,
  );
}

beforeEach(async () => {
  storage = await openTestStorage();
  [{ id: skinId }] = await createStoredSkins(storage, ['Knight']);
  jest.useFakeTimers();
  launchApp();
});

afterEach(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const fillDatabase = () => storage.connection.execute('PRAGMA max_page_count = 1');
const freeDatabase = () => storage.connection.execute('PRAGMA max_page_count = 100000');
const getStoredSkin = () => storage.skinRepository.getSkin(skinId);

async function countStoredChanges() {
  return listChangedPixelIndices(ORIGINAL.pixels, (await getStoredSkin()).pixels).length;
}

function paintPixel(editor, column) {
  editor.beginStroke(createHit('classic', 'head.front', column, 0));
  editor.commitStroke();
}

async function openFailedSession() {
  const session = await manager.openSession(skinId);
  await fillDatabase();
  session.editor.replaceTexture(REPAINTED);
  await flushPromises();
  return session;
}

test('edits during a write share one more write, and only then is the state saved', async () => {
  const { editor, autosaver } = await manager.openSession(skinId);
  let commitCount = 0;
  const transitions = [];
  storage.subscribeToChanges(() => commitCount++);
  autosaver.subscribe(() => transitions.push([autosaver.getState().status, commitCount]));

  for (let column = 0; column < 5; column++) paintPixel(editor, column);
  expect(manager.hasUnsavedEdits()).toBe(true);
  await flushPromises();

  expect(transitions).toEqual([
    ['saving', 0],
    ['saved', 2],
  ]);
  expect(await countStoredChanges()).toBe(5);
  expect(manager.hasUnsavedEdits()).toBe(false);
});

test('a stroke in progress is not saved until its session closes', async () => {
  const { editor } = await manager.openSession(skinId);
  paintPixel(editor, 0);
  paintPixel(editor, 1);
  editor.beginStroke(createHit('classic', 'body.front', 0, 0));
  await flushPromises();
  expect(await countStoredChanges()).toBe(2);

  manager.closeSession(skinId);
  await flushPromises();
  expect(await countStoredChanges()).toBe(3);
  expect(store.getState().editor.sessions).toEqual({});
});

test('history and settings survive a restart, without a warning from the store', async () => {
  const consoleError = jest.spyOn(console, 'error');
  const { editor } = await manager.openSession(skinId);
  editor.switchModel('slim');
  paintPixel(editor, 0);
  editor.undoEdit();
  store.dispatch(editorActions.setTool('noise'));
  const expectedSettings = selectSettings(store.getState());
  await flushPromises();

  launchApp();
  const reopened = await manager.openSession(skinId);
  expect(selectSettings(store.getState())).toEqual(expectedSettings);
  expect(reopened.editor.getHistory()).toEqual(editor.getHistory());
  reopened.editor.switchModel('classic');
  expect(reopened.editor.getTexture()).toEqual(ORIGINAL);
  expect(consoleError).not.toHaveBeenCalled();
});

test('reopening reads the pixels that are stored now', async () => {
  await manager.openSession(skinId);
  manager.closeSession(skinId);
  await storage.editHistoryRepository.saveEdits(skinId, REPAINTED, {
    undoStack: [],
    redoStack: [],
  });

  expect((await manager.openSession(skinId)).editor.getTexture()).toEqual(REPAINTED);
});

test('two screens share one session until both close', async () => {
  const [first, second] = await Promise.all([
    manager.openSession(skinId),
    manager.openSession(skinId),
  ]);
  manager.closeSession(skinId);
  paintPixel(second.editor, 0);
  await flushPromises();

  expect(second.editor).toBe(first.editor);
  expect(second.editor.getHistory().undoStack).toHaveLength(1);
});

test('closing while the skin loads leaves no session', async () => {
  const sessionPromise = manager.openSession(skinId);
  manager.closeSession(skinId);
  await sessionPromise;

  expect(store.getState().editor.sessions).toEqual({});
});

describe('with a full database', () => {
  test('the edit stays in memory, and is retried every 10 seconds until there is room', async () => {
    const { editor, autosaver } = await openFailedSession();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(autosaver.getState()).toMatchObject({
      status: 'failed',
      error: { code: 'STORAGE_FULL' },
    });
    expect(editor.getTexture()).toEqual(REPAINTED);

    await freeDatabase();
    await jest.advanceTimersByTimeAsync(9_999);
    expect(await getStoredSkin()).toMatchObject(ORIGINAL);
    await jest.advanceTimersByTimeAsync(1);

    const { skin, history } = await storage.editHistoryRepository.getSkinWithHistory(skinId);
    expect(autosaver.getState().status).toBe('saved');
    expect(skin).toMatchObject(REPAINTED);
    expect(history).toEqual(editor.getHistory());
    expect(jest.getTimerCount()).toBe(0);
  });

  test('a closed session keeps its unsaved edit and history for the next screen', async () => {
    await openFailedSession();
    manager.closeSession(skinId);
    await flushPromises();

    const { editor, autosaver } = await manager.openSession(skinId);
    expect(editor.getTexture()).toEqual(REPAINTED);
    expect(editor.getHistory().undoStack).toHaveLength(1);
    expect(autosaver.getState().status).toBe('failed');
  });

  test('a save that first fails after closing is reported once, and retried', async () => {
    const { editor } = await manager.openSession(skinId);
    await fillDatabase();
    editor.replaceTexture(REPAINTED);
    manager.closeSession(skinId);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(onClosedSessionError).toHaveBeenCalledTimes(1);

    await freeDatabase();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await getStoredSkin()).toMatchObject(REPAINTED);
    expect(store.getState().editor.sessions).toEqual({});
  });

  test('deleting the skin of a closed, unsaved session ends the retries', async () => {
    await openFailedSession();
    manager.closeSession(skinId);
    await storage.skinRepository.deleteSkins([skinId]);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(manager.hasUnsavedEdits()).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });
});
