import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTestDatabase } from './createTestDatabase';
import {
  type Environment,
  runScript,
  type ServerProcess,
  startServerProcess,
} from './serverProcesses';
import { startFakeUpstream } from './startFakeUpstream';
import { encodeSkinPng } from '../../src/core/skin/skinPng';
import type { SkinModel } from '../../src/core/skin/types';
import { createSkinFixture } from '../skinFixtures';

export type TestBackend = Awaited<ReturnType<typeof createTestBackend>>;

export function createSkinPng(variant: number, model: SkinModel = 'classic') {
  return Buffer.from(encodeSkinPng(createSkinFixture(model, variant).pixels, model));
}

/** Runs the real server and CLI, as processes, on a new database and a fake upstream. */
export async function createTestBackend() {
  const database = await createTestDatabase();
  const upstream = await startFakeUpstream();
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'skin-backend-'));
  const servers: ServerProcess[] = [];

  async function stopServers() {
    await Promise.all(servers.splice(0).map((server) => server.stop('SIGKILL')));
  }

  return {
    database,
    upstream,
    stopServers,

    async startServer(environment: Environment = {}) {
      const server = await startServerProcess('server/main.ts', {
        DATABASE_URL: database.url,
        HOST: '127.0.0.1',
        PORT: '0',
        UPSTREAM_REQUESTS_PER_MINUTE: '10000',
        CLIENT_REQUESTS_PER_MINUTE: '10000',
        ...environment,
        PLAYER_NAME_ORIGIN: upstream.url,
        PLAYER_PROFILE_ORIGIN: upstream.url,
        PLAYER_TEXTURE_ORIGIN: upstream.url,
      });
      servers.push(server);
      return server;
    },

    runCli: (...cliArguments: string[]) =>
      runScript('server/cli/main.ts', cliArguments, { DATABASE_URL: database.url }),

    /** Writes `files`, keyed by relative path, to a new directory and returns its path. */
    async writeDirectory(files: Record<string, string | Uint8Array>) {
      const directory = await mkdtemp(path.join(rootDirectory, 'files-'));
      for (const [relativePath, content] of Object.entries(files)) {
        const filePath = path.join(directory, relativePath);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, content);
      }
      return directory;
    },

    async close() {
      await stopServers();
      upstream.close();
      await Promise.all([database.drop(), rm(rootDirectory, { recursive: true })]);
    },
  };
}
