import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { addNetworkStateListener } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { Image, Linking, PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createPhoneAdapters } from './createPhoneAdapters';
import { redirectSystemPath } from './redirectSystemPath';
import { LIMITS } from '../../core/limits';
import { encodePng } from '../../core/png/pngCodec';

// expo-file-system runs on the in-memory file system that the package provides for Jest.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker');
jest.mock('expo-haptics');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));
jest.mock('expo-image-picker');
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-network');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const isAndroid = Platform.OS === 'android';
const bytes = Uint8Array.of(1, 2, 3, 4);
const skinFile = { name: "騎士's [v2], ~new!/1.png", bytes };
const packFile = { name: 'My Pack v1.0.mcpack', bytes };
const spies = [];
let adapters;

/** `jest.restoreAllMocks` would also reset the preset's mocks. */
function createSpy(...spyArguments) {
  spies.push(jest.spyOn(...spyArguments));
  return spies.at(-1);
}

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));
const expectErrorCode = (promise, code) => expect(promise).rejects.toMatchObject({ code });

function createFile(path, content = bytes) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

function listExportedFiles() {
  return new Directory(Paths.cache, 'exports').list().flatMap((directory) => directory.list());
}

async function launchApp(initialUrl = null) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  adapters = createPhoneAdapters();
  await flushPromises();
}

beforeEach(async () => {
  jest.clearAllMocks();
  Paths.cache.list().forEach((path) => path.delete());
  requestPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
  await launchApp();
});

afterEach(() => {
  jest.useRealTimers();
  spies.splice(0).forEach((spy) => spy.mockRestore());
});

describe('picking', () => {
  test('returns nothing on cancellation', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await adapters.filePicker.pickArchive()).toBeNull();
    for (const origin of ['files', 'photos']) {
      expect(await adapters.filePicker.pickPngFiles(origin)).toEqual([]);
      expect(await adapters.filePicker.pickScaledImage(origin, 512)).toBeNull();
    }
  });

  test('fails a missing or oversized file alone, and deletes only copies', async () => {
    const files = [
      createFile('good.png'),
      createFile('large.png', new Uint8Array(LIMITS.pngFileBytes + 1)),
      new File(Paths.cache, 'missing.png'),
    ];
    getDocumentAsync.mockResolvedValue({ assets: files.map(({ name, uri }) => ({ name, uri })) });
    const readSpy = createSpy(File.prototype, 'arrayBuffer');
    const [good, large, missing] = await adapters.filePicker.pickPngFiles('files');

    await expectErrorCode(large.readBytes('pngFileBytes'), 'LIMIT_EXCEEDED');
    expect(readSpy).not.toHaveBeenCalled();
    await expectErrorCode(missing.readBytes('pngFileBytes'), 'UNREADABLE_FILE');
    expect(await good.readBytes('pngFileBytes')).toEqual(bytes);
    expect(files[0].exists).toBe(!getDocumentAsync.mock.lastCall[0].copyToCacheDirectory);
  });

  test('asks Photos for the original file', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: createFile('copy.png').uri, fileName: null }],
    });
    const [file] = await adapters.filePicker.pickPngFiles('photos');
    expect([file.name, await file.readBytes('pngFileBytes')]).toEqual(['Skin.png', bytes]);
    expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
      allowsEditing: false,
      quality: 1,
      preferredAssetRepresentationMode: 'current',
    });
  });

  test.each([
    { size: [3000, 4000], expectedCalls: [[{ width: 384, height: 512 }]] },
    { size: [4000, 1], expectedCalls: [[{ width: 512, height: 1 }]] },
    { size: [64, 64], expectedCalls: [] },
  ])('fits an image of size $size and deletes the copies', async ({ size, expectedCalls }) => {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: createFile('photo.jpg').uri }] });
    createSpy(Image, 'getSize').mockImplementation((_, onSuccess) => onSuccess(...size));
    const image = { saveAsync: async () => createFile('scaled.png'), release: jest.fn() };
    const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
    ImageManipulator.manipulate.mockReturnValue(context);

    expect(await adapters.filePicker.pickScaledImage('files', 512)).toEqual(bytes);
    expect(context.resize.mock.calls).toEqual(expectedCalls);
    expect(Paths.cache.list()).toEqual([]);
  });

  test.each([
    ['IMAGE_TOO_LARGE', (_, onSuccess) => onSuccess(20_000, 20_000)],
    ['INVALID_IMAGE', (_, __, onFailure) => onFailure(new Error('Failed to get the size'))],
  ])('rejects with %s before decoding', async (code, getSize) => {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: createFile('photo.jpg').uri }] });
    createSpy(Image, 'getSize').mockImplementation(getSize);
    await expectErrorCode(adapters.filePicker.pickScaledImage('files', 512), code);
    expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
  });
});

describe('exporting', () => {
  test('shares a pack, and deletes it on a launch a day later', async () => {
    expect(await adapters.fileExporter.shareFile(packFile)).toBe('unknown');
    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    const file = new File(uri);
    expect(file.name).toBe('my_pack_v1_0.mcpack');
    expect(mimeType).toBe(isAndroid ? 'application/octet-stream' : undefined);

    await launchApp();
    expect(await file.bytes()).toEqual(bytes);
    const laterTimeMs = Date.now() + 25 * 60 * 60 * 1000;
    createSpy(Date, 'now').mockReturnValue(laterTimeMs);
    await launchApp();
    expect(file.exists).toBe(false);
  });

  test('ignores a share while another is in progress', async () => {
    let closeShareSheet;
    shareAsync.mockReturnValueOnce(new Promise((resolve) => (closeShareSheet = resolve)));
    const firstShare = adapters.fileExporter.shareFile(packFile);
    expect(await adapters.fileExporter.shareFile(packFile)).toBe('cancelled');
    closeShareSheet();
    await firstShare;
    expect(shareAsync).toHaveBeenCalledTimes(1);
    expect(await adapters.fileExporter.shareFile(packFile)).toBe('unknown');
  });

  test('shares nothing after a short write', async () => {
    const { write } = File.prototype;
    createSpy(File.prototype, 'write').mockImplementation(function (content) {
      write.call(this, content.subarray(1));
    });
    await expectErrorCode(adapters.fileExporter.shareFile(packFile), 'STORAGE_FULL');
    expect(shareAsync).not.toHaveBeenCalled();
    expect(listExportedFiles()).toEqual([]);
  });

  test.each([
    ['write failed: ENOSPC (No space left on device)', 1e9, 'STORAGE_FULL'],
    ['Auf dem Volume ist nicht genug Platz.', 4096, 'STORAGE_FULL'],
    ['Permission denied', 1e9, undefined],
  ])('classifies the write error %j', async (message, availableBytes, expectedCode) => {
    createSpy(Paths, 'availableDiskSpace', 'get').mockReturnValue(availableBytes);
    createSpy(File.prototype, 'write').mockImplementation(() => {
      throw new Error(message);
    });
    const error = await adapters.fileExporter.shareFile(packFile).catch((reason) => reason);
    expect([error instanceof Error, error.code]).toEqual([true, expectedCode]);
  });

  test('saves a PNG to Photos under its own name', async () => {
    const savedFiles = [];
    Asset.create.mockImplementation(async (uri) => {
      savedFiles.push([new File(uri).name, await new File(uri).bytes()]);
    });
    expect(await adapters.fileExporter.saveFile(skinFile)).toBe('photos');
    expect(savedFiles).toEqual([["騎士's [v2], ~new!_1.png", bytes]]);
    // Android derives a MIME type only from a name that consists of these characters.
    expect(Asset.create.mock.lastCall[0]).toMatch(/\/[\w.()%-]+$/);
    expect(listExportedFiles()).toEqual([]);
  });

  test.each([29, 30])('needs add-only permission except on Android 30 (%d)', async (version) => {
    createSpy(Platform, 'Version', 'get').mockReturnValue(version);
    requestPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
    const result = await adapters.fileExporter.saveFile(skinFile).catch(({ code }) => code);
    expect([result, requestPermissionsAsync.mock.calls]).toEqual(
      isAndroid && version === 30 ? ['photos', []] : ['PERMISSION_DENIED', [[true]]],
    );
  });

  if (isAndroid) {
    test('saves a pack to a picked directory, unless the picker is cancelled', async () => {
      createSpy(Directory, 'pickDirectoryAsync')
        .mockRejectedValueOnce(new Error('The file picker was cancelled by the user'))
        .mockResolvedValueOnce(Paths.cache);
      expect(await adapters.fileExporter.saveFile(packFile)).toBe('cancelled');
      expect(await adapters.fileExporter.saveFile(packFile)).toBe('files');
      const file = new File(Paths.cache, 'my_pack_v1_0.mcpack');
      expect([file.type, await file.bytes()]).toEqual(['application/octet-stream', bytes]);
    });

    test('sends a view intent without waiting for its result', async () => {
      jest.useFakeTimers();
      createSpy(File.prototype, 'contentUri', 'get').mockReturnValue('content://app/pack.mcpack');
      startActivityAsync.mockReturnValue(new Promise(() => undefined));
      await Promise.all([adapters.fileExporter.openFile(packFile), jest.runAllTimersAsync()]);
      expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
        data: 'content://app/pack.mcpack',
        type: 'application/octet-stream',
        flags: 1,
      });
    });

    test('reports that no app handles the intent', async () => {
      startActivityAsync.mockRejectedValue(new Error('No Activity found to handle Intent'));
      await expectErrorCode(adapters.fileExporter.openFile(packFile), 'NO_HANDLER_APP');
    });
  } else {
    test('saves a pack through the share sheet, and has no view intent', async () => {
      expect(await adapters.fileExporter.saveFile(packFile)).toBe('unknown');
      expect(shareAsync).toHaveBeenCalledTimes(1);
      expect(adapters.fileExporter.openFile).toBeUndefined();
    });
  }
});

describe('"Open with"', () => {
  function collectFileNames() {
    const names = [];
    adapters.incomingFiles.subscribe((files) => names.push(...files.map(({ name }) => name)));
    return names;
  }

  async function emitUrl(url) {
    Linking.addEventListener.mock.lastCall[1]({ url });
    await flushPromises();
  }

  test('delivers the launch file once, then each later file', async () => {
    const { uri } = createFile('Inbox/Red Knight.png');
    await launchApp(uri);
    await emitUrl(uri);
    const names = collectFileNames();
    await emitUrl('content://documents/document/primary%3ADownload%2FFox.PNG');
    await emitUrl('content://media/external/images/media/1042');
    await emitUrl('skineditorpackmaker://packs');
    expect(names).toEqual(['Red Knight.png', 'Fox.PNG', 'Skin.png']);
  });

  test('ignores a launch file that a restored task repeats', async () => {
    const { uri } = createFile('Knight.png');
    const deliveryCounts = [];
    for (const initialUrl of [uri, uri, null, uri]) {
      await launchApp(initialUrl);
      deliveryCounts.push(collectFileNames().length);
    }
    expect(deliveryCounts).toEqual([1, 0, 0, 1]);
  });

  test.each([
    ['content://media/1', true, '/skins'],
    ['file:///Inbox/Knight.png', false, null],
    ['skineditorpackmaker://packs', false, 'skineditorpackmaker://packs'],
  ])('routes %s', (path, initial, expected) => {
    expect(redirectSystemPath({ path, initial })).toBe(expected);
  });
});

test('captures a view at a size in pixels, and rejects a blank capture', async () => {
  const captureImage = (pixels) => {
    const png = encodePng({ width: 2, height: 1, pixels: Uint8Array.from(pixels) });
    captureRef.mockResolvedValue(Buffer.from(png).toString('base64'));
    return adapters.captureView({}, { width: 600, height: 900 });
  };
  createSpy(PixelRatio, 'get').mockReturnValue(3);
  expect(await captureImage([0, 0, 0, 0, 9, 9, 9, 255])).toBeInstanceOf(Uint8Array);
  expect(captureRef.mock.lastCall[1].width).toBe(isAndroid ? 600 : 200);
  await expectErrorCode(captureImage([9, 9, 9, 255, 9, 9, 9, 255]), 'BLANK_CAPTURE');
});

test('reports each reconnection once', () => {
  const listener = jest.fn();
  adapters.connectivity.subscribeToReconnect(listener);
  for (const isInternetReachable of [false, true, true, false, true]) {
    addNetworkStateListener.mock.lastCall[0]({ isInternetReachable });
  }
  expect(listener).toHaveBeenCalledTimes(2);
});

test('ignores a haptics failure', async () => {
  const playHaptic = isAndroid ? performAndroidHapticsAsync : impactAsync;
  playHaptic.mockRejectedValue(new Error('Haptics are not supported'));
  adapters.playLightHaptic();
  await flushPromises();
  expect(playHaptic).toHaveBeenCalledTimes(1);
});
