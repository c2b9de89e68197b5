import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import {
  createLibrarySkin,
  createMockLibrarySource,
  createSkinPngFixture,
} from '../../../test/libraryFixtures';
import { pressControl } from '../../../test/pressControl';
import { createTestServices, renderApp } from '../../../test/renderApp';
import { LimitExceededError } from '../../core/limits';
import { createPngDataUri } from '../../core/png/createPngDataUri';
import { SourceError } from '../../sources/SourceError';

const KNIGHT = createLibrarySkin('knight', { title: 'Ember Knight', tags: ['fantasy'] });
const CHEF = createLibrarySkin('chef', { title: 'Café Chef', tags: ['job'], model: 'slim' });
const OFFLINE_ERROR = new SourceError('OFFLINE', 'the test is offline');
const HOUR_MS = 60 * 60 * 1000;

let services;
let source;
let emitReconnect;

beforeEach(async () => {
  source = createMockLibrarySource([KNIGHT, CHEF]);
  const subscribeToReconnect = (listener) => {
    emitReconnect = listener;
    return () => undefined;
  };
  services = await createTestServices({
    librarySource: source,
    connectivity: { subscribeToReconnect },
  });
});

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const listCardNames = () =>
  screen.queryAllByTestId('library-card').map((card) => card.props.accessibilityLabel);
const listThumbnailUris = () =>
  screen
    .queryAllByTestId('thumbnail', { includeHiddenElements: true })
    .map((image) => image.props.source.uri);

async function openLibrary() {
  renderApp(services, '/library');
  await advanceTime(0);
}

test('the grid is filtered by search text and by tag', async () => {
  await openLibrary();
  await waitFor(() =>
    expect(listCardNames()).toEqual(['Ember Knight, Classic', 'Café Chef, Slim']),
  );

  fireEvent.changeText(screen.getByLabelText('Search by title or tag'), ' CAFE ');
  expect(listCardNames()).toEqual(['Café Chef, Slim']);

  await pressControl('radio', 'Fantasy');
  expect(screen.getByText('No skins match')).toBeOnTheScreen();

  await pressControl('button', 'Show all skins');
  await waitFor(() => expect(listCardNames()).toHaveLength(2));
});

test('pull-to-refresh shows a changed index and a replaced thumbnail', async () => {
  await openLibrary();
  await waitFor(() => expect(listThumbnailUris()).toHaveLength(2));
  const expectedPng = createSkinPngFixture(1);
  source.fetchIndex.mockResolvedValue([CHEF]);
  source.fetchImage.mockResolvedValue(expectedPng);
  await advanceTime(1000);

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await waitFor(() => expect(listThumbnailUris()).toEqual([createPngDataUri(expectedPng)]));
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

test.each([
  ['OFFLINE', 'Library needs internet'],
  ['TIMEOUT', 'Library needs internet'],
  ['UNAVAILABLE', 'Library unavailable'],
  ['NOT_FOUND', 'Library unavailable'],
])('%s with an empty cache shows "%s", and Retry recovers', async (code, expectedText) => {
  source.fetchIndex.mockRejectedValueOnce(new SourceError(code, 'test failure'));
  await openLibrary();
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();

  await pressControl('button', 'Retry');

  await waitFor(() => expect(listCardNames()).toHaveLength(2));
  expect(screen.queryByText(expectedText)).toBeNull();
});

test('an oversized index names the limit', async () => {
  source.fetchIndex.mockRejectedValue(new LimitExceededError('librarySkinCount', 50_001));
  await openLibrary();
  expect(await screen.findByText('The limit is 50,000 skins.')).toBeOnTheScreen();
});

test('an empty library leads to My Skins', async () => {
  source.fetchIndex.mockResolvedValue([]);
  await openLibrary();
  await screen.findByText('The library is empty');

  await pressControl('button', 'Make a skin');
  expect(await screen.findByText('No skins yet')).toBeOnTheScreen();
});

test('a slow request shows a spinner, and Retry after 8 s', async () => {
  source.fetchIndex.mockReturnValueOnce(new Promise(() => undefined));
  await openLibrary();
  await advanceTime(7900);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();

  await advanceTime(100);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await pressControl('button', 'Retry');
  await waitFor(() => expect(listCardNames()).toHaveLength(2));
});

test('a slow request shows a spinner and Retry over the cached grid', async () => {
  await services.libraryCacheRepository.saveIndex([KNIGHT]);
  source.fetchIndex.mockReturnValueOnce(new Promise(() => undefined));
  await openLibrary();
  await advanceTime(8000);
  expect(listCardNames()).toEqual(['Ember Knight, Classic']);
  expect(screen.getByLabelText('Refresh').type).toBe('ActivityIndicator');

  await pressControl('button', 'Retry');
  await waitFor(() => expect(listCardNames()).toHaveLength(2));
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('an offline restart shows the banner over the cached grid until the network returns', async () => {
  await openLibrary();
  await waitFor(() => expect(listThumbnailUris()).toHaveLength(2));
  const expectedUris = listThumbnailUris();
  screen.unmount();
  source.fetchIndex.mockRejectedValue(OFFLINE_ERROR);
  source.fetchImage.mockRejectedValue(OFFLINE_ERROR);

  await openLibrary();
  expect(await screen.findByText('Library needs internet')).toBeOnTheScreen();
  await waitFor(() => expect(listThumbnailUris()).toEqual(expectedUris));

  source.fetchIndex.mockResolvedValue([KNIGHT, CHEF]);
  emitReconnect();
  await waitFor(() => expect(screen.queryByText('Library needs internet')).toBeNull());
});

test('returning to the tab after going offline shows the banner', async () => {
  await openLibrary();
  await pressControl('tab', 'My Skins');
  source.fetchIndex.mockRejectedValue(OFFLINE_ERROR);

  await pressControl('tab', 'Library');
  expect(await screen.findByText('Library needs internet')).toBeOnTheScreen();
});

test.each([
  ['OFFLINE', 4],
  ['UNAVAILABLE', 1],
])('a persistent %s failure causes %i requests', async (code, expectedRequestCount) => {
  source.fetchIndex.mockRejectedValue(new SourceError(code, 'test failure'));
  await openLibrary();
  await advanceTime(HOUR_MS);
  expect(source.fetchIndex).toHaveBeenCalledTimes(expectedRequestCount);
});

test('no retry, app activation or reconnect sends a request from another screen', async () => {
  await services.libraryCacheRepository.saveIndex([KNIGHT]);
  source.fetchIndex.mockRejectedValue(OFFLINE_ERROR);
  source.fetchImage.mockRejectedValue(OFFLINE_ERROR);
  await openLibrary();
  await screen.findByText('Library needs internet');
  await pressControl('tab', 'Packs');
  source.fetchIndex.mockClear();
  source.fetchImage.mockClear();

  await advanceTime(HOUR_MS);
  services.appLifecycle.emit(true);
  emitReconnect();
  await advanceTime(HOUR_MS);

  expect(source.fetchIndex).not.toHaveBeenCalled();
  expect(source.fetchImage).not.toHaveBeenCalled();
});
