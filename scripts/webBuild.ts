import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

export const REPOSITORY_ROOT = path.dirname(__dirname);

/** Keeps the Expo CLI from contacting any host. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

interface WebBuildOptions {
  entry: 'dev' | 'production';
  outputDirectory: string;
  environment?: Record<string, string>;
}

export async function exportWebBuild({
  entry,
  outputDirectory,
  environment,
}: WebBuildOptions): Promise<void> {
  const projectRoot = entry === 'dev' ? 'dev' : '.';
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform',
      'web',
      '--output-dir',
      outputDirectory,
      projectRoot,
    ],
    { cwd: REPOSITORY_ROOT, env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, ...environment } },
  );
}

export interface StaticServer {
  url: string;
  close(): void;
}

/** Serves a single-page build on a free loopback port. */
export async function serveDirectory(directory: string): Promise<StaticServer> {
  const server = createServer(sirv(directory, { single: true, dev: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
