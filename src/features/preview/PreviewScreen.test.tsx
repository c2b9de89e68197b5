import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import {
  createLibrarySkin,
  createMockLibrarySource,
  createSkinPngFixture,
} from '../../../test/libraryFixtures';
import { pressControl } from '../../../test/pressControl';
import { createTestServices, renderApp } from '../../../test/renderApp';
import { createSkinFixture } from '../../../test/skinFixtures';
import { CodedError } from '../../core/CodedError';
import { listUnpaintedPixelIndices } from '../../core/skin/exportedPixels';
import { computeTextureChecksum, createBlankPixels } from '../../core/skin/pixels';
import { convertArms } from '../../core/skinEdits/convertArms';
import { SourceError } from '../../sources/SourceError';

// The presets have no GL context. Browser tests cover the rendered image.
jest.mock('../../rendering/SkinViewer', () => {
  const { View } = jest.requireActual('react-native');
  return {
    SkinViewer: ({ captureRef, ...props }) => <View ref={captureRef} testID="viewer" {...props} />,
  };
});
jest.mock('../editor/EditorScreen', () => ({ EditorScreen: () => null }));

const FIXTURE = createSkinFixture();
const KNIGHT = createLibrarySkin('knight', { title: 'Ember Knight' });
const LIBRARY_URL = '/preview?source=library&id=knight';

let services;

beforeEach(async () => {
  services = await createTestServices({ librarySource: createMockLibrarySource([KNIGHT]) });
});

const getViewerProps = () => screen.getByTestId('viewer').props;
const getViewerChecksum = () => computeTextureChecksum(getViewerProps().texture);
const listLocalSkins = async () => (await services.skinRepository.listSkins()).items;

async function openPreview(url) {
  renderApp(services, url);
  await screen.findByTestId('viewer');
}

async function openLocalPreview(texture = FIXTURE) {
  const [skin] = await services.skinRepository.createSkins([
    { ...texture, name: 'Mine', source: 'blank', sourceRef: null },
  ]);
  await openPreview(`/preview?source=local&id=${skin.id}`);
  return skin;
}

async function takePicture() {
  fireEvent(screen.getByTestId('preview-stage'), 'layout', {
    nativeEvent: { layout: { width: 600, height: 800 } },
  });
  await pressControl('button', 'Take picture');
}

test('the preview opens still, and the pose and outer-layer controls reach the viewer', async () => {
  await openPreview(LIBRARY_URL);
  expect(screen.getByRole('heading', { name: 'Ember Knight' })).toBeOnTheScreen();
  expect(getViewerProps()).toMatchObject({ poseId: 'stand', isOuterVisible: true });

  await pressControl('radio', 'Wave');
  await pressControl('switch', 'Outer layer');
  expect(getViewerProps()).toMatchObject({ poseId: 'wave', isOuterVisible: false });
});

test('the model in the index takes precedence over the detected one', async () => {
  services.librarySource.fetchIndex.mockResolvedValue([{ ...KNIGHT, model: 'slim' }]);
  await openPreview(LIBRARY_URL);
  expect(screen.getByRole('radio', { name: 'Slim' })).toBeChecked();

  await pressControl('radio', 'Classic');
  await pressControl('checkbox', 'Keep pixels');
  expect(getViewerChecksum()).toBe(computeTextureChecksum(FIXTURE));
});

test('the model toggle converts the arms, and switching back restores the bytes', async () => {
  await openPreview(LIBRARY_URL);

  await pressControl('radio', 'Slim');
  expect(getViewerChecksum()).toBe(computeTextureChecksum(convertArms(FIXTURE, 'slim')));

  await pressControl('radio', 'Classic');
  expect(getViewerChecksum()).toBe(computeTextureChecksum(FIXTURE));
  expect(screen.queryByRole('checkbox', { name: 'Keep pixels' })).toBeNull();
});

test('a double tap on Edit copy stores one skin in the selected model', async () => {
  await openPreview(LIBRARY_URL);
  await pressControl('radio', 'Slim');

  fireEvent.press(screen.getByRole('button', { name: 'Edit copy' }));
  await pressControl('button', 'Edit copy');

  const skins = await listLocalSkins();
  expect(skins).toMatchObject([
    {
      name: 'Ember Knight',
      source: 'library',
      sourceRef: 'knight',
      checksum: computeTextureChecksum(convertArms(FIXTURE, 'slim')),
    },
  ]);
  expect(screen).toHavePathname(`/skins/${skins[0].id}`);
});

test('Edit copy reports a full database, and succeeds once there is room', async () => {
  await services.connection.execute('PRAGMA max_page_count = 1');
  await openPreview(LIBRARY_URL);
  await pressControl('button', 'Edit copy');
  expect(await screen.findByText('Not enough space')).toBeOnTheScreen();

  await services.connection.execute('PRAGMA max_page_count = 100000');
  await pressControl('button', 'Edit copy');
  expect(await listLocalSkins()).toHaveLength(1);
});

test('unpainted pixels are shown opaque, and stay unpainted in a copy', async () => {
  const { checksum } = await openLocalPreview({ pixels: createBlankPixels(), model: 'classic' });
  expect(listUnpaintedPixelIndices(getViewerProps().texture)).toEqual([]);

  await pressControl('button', 'Edit copy');
  expect(await listLocalSkins()).toMatchObject([
    { name: 'Mine copy', checksum },
    { name: 'Mine', checksum },
  ]);
});

test.each([
  ['Classic', false],
  ['Slim', true],
])('a %s copy of a Classic pack entry becomes its source', async (label, hasSourceChanged) => {
  const { packRepository } = services;
  const packId = await packRepository.createPack([{ name: 'Archer', texture: FIXTURE }]);
  const [{ id }] = (await packRepository.getPack(packId)).entries;
  await openPreview(`/preview?source=entry&packId=${packId}&id=${id}`);

  await pressControl('radio', label);
  await pressControl('button', 'Edit copy');

  const [copy] = await listLocalSkins();
  expect(copy).toMatchObject({ name: 'Archer', model: label.toLowerCase() });
  expect((await packRepository.getEntry(packId, id)).sourceSkinId).toBe(copy.id);
  expect((await packRepository.getPackOutline(packId)).entries).toMatchObject([
    { model: 'classic', hasSourceChanged },
  ]);
});

test('a picture of a library skin keeps the aspect ratio and can only be exported', async () => {
  const png = createSkinPngFixture(1);
  services.captureView.mockResolvedValue(png);
  await openPreview(LIBRARY_URL);
  await takePicture();
  expect(services.captureView.mock.calls[0][1]).toEqual({ width: 768, height: 1024 });
  expect(screen.queryByRole('button', { name: 'Use as thumbnail' })).toBeNull();

  await pressControl('button', 'Share');
  expect(services.fileExporter.shareFile).toHaveBeenCalledWith({
    name: 'Ember Knight picture.png',
    bytes: png,
  });
});

test('a picture becomes the thumbnail of the stored skin, whichever model is shown', async () => {
  services.captureView.mockResolvedValue(createSkinPngFixture(1));
  const { id, checksum } = await openLocalPreview();
  await pressControl('radio', 'Slim');
  await takePicture();

  await pressControl('button', 'Use as thumbnail');
  expect(await services.thumbnailRepository.getThumbnail(id, checksum)).toMatchObject({
    png: new Uint8Array(createSkinPngFixture(1)),
  });
});

test('a blank capture is reported', async () => {
  services.captureView.mockRejectedValue(new CodedError('BLANK_CAPTURE', 'test failure'));
  await openPreview(LIBRARY_URL);
  await takePicture();
  expect(await screen.findByText('The picture came out empty')).toBeOnTheScreen();
});

test('a library skin that was opened before opens after an offline restart', async () => {
  await openPreview(LIBRARY_URL);
  screen.unmount();
  const error = new SourceError('OFFLINE', 'the test is offline');
  services.librarySource.fetchIndex.mockRejectedValue(error);
  services.librarySource.fetchImage.mockRejectedValue(error);

  await openPreview(LIBRARY_URL);
  expect(getViewerChecksum()).toBe(computeTextureChecksum(FIXTURE));
});

test.each([
  ['OFFLINE', 'Library needs internet'],
  ['UNAVAILABLE', 'Library unavailable'],
  ['NOT_FOUND', 'Not in the library'],
])('%s for the image shows "%s", and Retry recovers', async (code, expectedText) => {
  services.librarySource.fetchImage.mockRejectedValueOnce(new SourceError(code, 'test failure'));
  renderApp(services, LIBRARY_URL);
  await screen.findByText(expectedText);

  await pressControl('button', 'Retry');
  expect(await screen.findByTestId('viewer')).toBeOnTheScreen();
});

test.each([
  ['source=library&id=missing', 'Not in the library', '/library'],
  [`source=player&id=${'a'.repeat(32)}`, 'No internet', '/skins'],
  ['source=local&id=missing', 'Not on this device', '/skins'],
  ['source=entry&packId=deleted&id=missing', 'Not on this device', '/packs/deleted'],
])('/preview?%s shows "%s", and Back opens %s', async (query, expectedText, expectedPathname) => {
  renderApp(services, `/preview?${query}`);
  await screen.findByText(expectedText);

  await pressControl('button', 'Back');
  expect(screen).toHavePathname(expectedPathname);
});

test('a slow image request offers Retry after 8 s', async () => {
  services.librarySource.fetchImage.mockReturnValueOnce(new Promise(() => undefined));
  renderApp(services, LIBRARY_URL);
  await act(() => jest.advanceTimersByTimeAsync(8000));

  await pressControl('button', 'Retry');
  expect(await screen.findByTestId('viewer')).toBeOnTheScreen();
});

test('a route that identifies no skin opens the Library', async () => {
  renderApp(services, '/preview?source=entry&id=1');
  await waitFor(() => expect(screen).toHavePathname('/library'));
  expect(await screen.findByText('Ember Knight')).toBeOnTheScreen();
});
