import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFakePlayerSkinSource, FAKE_PLAYERS } from '../../../dev/fakePlayerSkinSource';
import { createSkinPngFixture } from '../../../test/libraryFixtures';
import { pressControl } from '../../../test/pressControl';
import { createTestServices, renderApp } from '../../../test/renderApp';
import { encodePng } from '../../core/png/pngCodec';
import { SourceError } from '../../sources/SourceError';

jest.mock('../../rendering/SkinViewer', () => ({ SkinViewer: () => null }));

let readTexture;
let fetchUuid;

beforeEach(async () => {
  readTexture = jest.fn(async () => createSkinPngFixture());
  const playerSkinSource = createFakePlayerSkinSource(readTexture);
  fetchUuid = jest.spyOn(playerSkinSource, 'fetchUuid');
  renderApp(
    await createTestServices({ playerSkinSource, examplePlayerNames: ['Willow_Wren'] }),
    '/player-lookup',
  );
});

async function submitLookup(text) {
  fireEvent.changeText(screen.getByLabelText('Player name or UUID'), text);
  await pressControl('button', 'Look up');
}

test.each([' sTONE_fox ', FAKE_PLAYERS[0].id, ' 4F3A9C1E-7B2D-4E6F-8A0B-1C2D3E4F5A6B\n'])(
  'input %j opens the preview with one texture download',
  async (text) => {
    await submitLookup(text);

    expect(await screen.findByRole('heading', { name: 'Stone_Fox' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Classic' })).toBeChecked();
    expect(readTexture).toHaveBeenCalledTimes(1);
  },
);

test('an example opens with its declared Slim model, although the pixels are Classic', async () => {
  expect(screen.getByText(/Java Edition name/)).toBeOnTheScreen();
  await pressControl('button', 'Willow_Wren');
  expect(await screen.findByRole('radio', { name: 'Slim' })).toBeChecked();
});

test.each([
  ['  ', 'Enter a player name or UUID'],
  ['ab', /3 to 16 characters/],
  ['Stone Fox', 'Use only letters, digits and _'],
  ['4f3a9c1e-7b2d-4e6f-8a0b', /A UUID has 32 characters/],
])('invalid input %j shows its cause and sends no request', async (text, expectedText) => {
  await submitLookup(text);

  expect(screen.getByRole('alert', { name: expectedText })).toBeOnTheScreen();
  expect(fetchUuid).not.toHaveBeenCalled();
});

test.each([
  ['Nobody_Here', 'Player not found'],
  ['f'.repeat(32), 'Player not found'],
  ['Fresh_Spawn', 'Player uses a default skin'],
])('%s shows "%s" until the text changes', async (text, expectedText) => {
  await submitLookup(text);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();

  fireEvent.changeText(screen.getByDisplayValue(text), 'S');
  expect(screen.queryByText(expectedText)).toBeNull();
});

test.each([
  ['OFFLINE', 'No internet'],
  ['UNAVAILABLE', 'Service busy, try later'],
  ['TIMEOUT', 'Service busy, try later'],
])('%s shows "%s", and the next attempt succeeds', async (code, expectedText) => {
  fetchUuid.mockRejectedValueOnce(new SourceError(code, 'test failure'));
  await submitLookup('Stone_Fox');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();

  await pressControl('button', 'Look up');
  expect(await screen.findByRole('heading', { name: 'Stone_Fox' })).toBeOnTheScreen();
});

test('a texture of another size shows the import error', async () => {
  readTexture.mockResolvedValue(encodePng({ width: 8, height: 8, pixels: new Uint8Array(256) }));
  await submitLookup('Stone_Fox');
  expect(await screen.findByText('Must be 64×64 or 64×32')).toBeOnTheScreen();
});

test('leaving during a lookup stops it', async () => {
  let resolveUuid;
  fetchUuid.mockReturnValue(new Promise((resolve) => (resolveUuid = resolve)));
  await submitLookup('Stone_Fox');
  await pressControl('button', 'Back');

  await act(async () => resolveUuid(FAKE_PLAYERS[0].id));

  expect(screen).toHavePathname('/skins');
  expect(readTexture).not.toHaveBeenCalled();
});
