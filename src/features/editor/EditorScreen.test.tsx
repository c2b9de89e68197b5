import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createHit } from '../../../test/EditorDriver';
import { createTestServices, renderApp } from '../../../test/renderApp';
import { createSkinFixture, listChangedPixelIndices } from '../../../test/skinFixtures';
import { createStoredSkins } from '../../../test/storedSkins';
import { EditorCanvas } from '../../rendering/EditorCanvas';

// The phone presets have no GL context. The tests call the canvas's props as it would.
jest.mock('../../rendering/EditorCanvas', () => ({ EditorCanvas: jest.fn() }));

const ORIGINAL = createSkinFixture();
const HEAD_PIXEL_COUNT = 384;

let services, skinId;

beforeEach(async () => {
  EditorCanvas.mockImplementation(() => null);
  services = await createTestServices();
  [{ id: skinId }] = await createStoredSkins(services, ['Knight']);
});

const getCanvasProps = () => EditorCanvas.mock.lastCall[0];
const countChanges = ({ pixels }) => listChangedPixelIndices(ORIGINAL.pixels, pixels).length;
const countStoredChanges = async () => countChanges(await services.skinRepository.getSkin(skinId));

async function findAndPressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function openEditorAndFillHead() {
  renderApp(services, `/skins/${skinId}`);
  await findAndPressControl('radio', 'Fill');
  await findAndPressControl('radio', 'Whole body part');
  act(() => {
    const { paintTarget } = getCanvasProps();
    paintTarget.beginStroke(createHit('classic', 'head.front', 0, 0));
    paintTarget.commitStroke();
  });
}

test('an edit is shown as saved once stored, and a gesture undoes it with a notice', async () => {
  await openEditorAndFillHead();
  expect(screen.getByText('Saving…')).toBeOnTheScreen();
  await screen.findByText('Saved');
  expect(await countStoredChanges()).toBe(HEAD_PIXEL_COUNT);

  act(() => getCanvasProps().onUndoGesture());
  expect(screen.getByTestId('snackbar')).toHaveTextContent('Undo');
  act(() => getCanvasProps().onUndoGesture());
  expect(screen.getByTestId('snackbar')).toHaveTextContent('Nothing to undo');
  expect(services.playLightHaptic).toHaveBeenCalledTimes(1);
  await screen.findByText('Saved');
  expect(await countStoredChanges()).toBe(0);
});

test('renaming updates the header', async () => {
  renderApp(services, `/skins/${skinId}`);
  await findAndPressControl('button', 'More');
  await findAndPressControl('button', 'Rename');
  const nameField = await screen.findByDisplayValue('Knight');
  fireEvent.changeText(nameField, 'Wizard');
  fireEvent(nameField, 'submitEditing');

  expect(await screen.findByRole('heading', { name: 'Wizard' })).toBeOnTheScreen();
});

describe('with a full database', () => {
  beforeEach(async () => {
    await services.connection.execute('PRAGMA max_page_count = 1');
    await openEditorAndFillHead();
    await screen.findByText('Not enough space');
  });

  test('the edit is kept, and saved when the app leaves the foreground with room', async () => {
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(await countStoredChanges()).toBe(0);

    await services.connection.execute('PRAGMA max_page_count = 100000');
    await act(async () => services.appLifecycle.emit(false));
    expect(await countStoredChanges()).toBe(HEAD_PIXEL_COUNT);
    await screen.findByText('Saved');
    expect(screen.queryByText('Not enough space')).toBeNull();
  });

  test('leaving asks first, and the edit is still saved once there is room', async () => {
    await findAndPressControl('button', 'Back');
    await findAndPressControl('button', 'Keep editing');
    expect(screen).toHavePathname(`/skins/${skinId}`);

    await findAndPressControl('button', 'Back');
    await findAndPressControl('button', 'Leave');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen).toHavePathname('/skins');

    await services.connection.execute('PRAGMA max_page_count = 100000');
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    expect(await countStoredChanges()).toBe(HEAD_PIXEL_COUNT);
  });

  test('a render error does not lose the unsaved edit', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    EditorCanvas.mockImplementation(() => {
      throw new Error('simulated render error');
    });
    await findAndPressControl('radio', '2D');
    await screen.findByText('Something went wrong');
    consoleError.mockRestore();

    EditorCanvas.mockClear().mockImplementation(() => null);
    await findAndPressControl('button', 'Try again');
    await screen.findByText('Not saved');
    expect(countChanges(getCanvasProps().paintTarget.getTexture())).toBe(HEAD_PIXEL_COUNT);
  });
});

test.each([
  ['DELETE FROM skins', 'Not on this device'],
  ["UPDATE skins SET pixels = x'00'", 'This item is damaged'],
])('after %s, the editor explains and leads to My Skins', async (sql, expectedTitle) => {
  await services.connection.execute(sql);
  renderApp(services, `/skins/${skinId}`);

  await screen.findByRole('heading', { name: expectedTitle });
  await findAndPressControl('button', 'Go to My Skins');
  await waitFor(() => expect(screen).toHavePathname('/skins'));
});
