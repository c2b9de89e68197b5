import { randomUUID } from 'node:crypto';

import { renderRouter } from 'expo-router/testing-library';

import { openTestStorage } from './testStorage';
import { AppProviders } from '../src/bootstrap/AppProviders';
import { SourceError } from '../src/sources/SourceError';

function createEmitter() {
  const listeners = new Set<(value: unknown) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}

/** Real storage, mock platform adapters, and sources that are offline. */
export async function createTestServices(overrides = {}) {
  // renderRouter leaves fake timers installed, under which sql.js does not initialize.
  jest.useRealTimers();
  const rejectOffline = () => Promise.reject(new SourceError('OFFLINE', 'the test is offline'));
  return {
    ...(await openTestStorage()),
    createUuid: randomUUID,
    filePicker: {
      pickPngFiles: jest.fn(async () => []),
      pickArchive: jest.fn(async () => null),
      pickScaledImage: jest.fn(async () => null),
    },
    fileExporter: {
      shareFile: jest.fn(async () => 'unknown'),
      saveFile: jest.fn(async () => 'photos'),
    },
    incomingFiles: createEmitter(),
    appLifecycle: createEmitter(),
    connectivity: { subscribeToReconnect: createEmitter().subscribe },
    captureView: jest.fn(),
    playLightHaptic: jest.fn(),
    librarySource: { fetchIndex: rejectOffline, fetchImage: rejectOffline },
    playerSkinSource: {
      fetchUuid: rejectOffline,
      fetchPlayerSkin: rejectOffline,
      fetchTexture: rejectOffline,
    },
    ...overrides,
  };
}

/** Renders the real routes at `initialUrl`. */
export function renderApp(services, initialUrl: string) {
  return renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
}
