import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

const EXECUTABLE_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

async function bundleForHermes(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: {
      contents: `import './hermesGlobals'; import ${JSON.stringify(path.resolve(entryPath))};`,
      resolveDir: __dirname,
    },
    bundle: true,
    write: false,
    platform: 'browser',
    target: 'es2016',
    supported: {
      'regexp-unicode-property-escapes': true,
      'regexp-lookbehind-assertions': true,
      'regexp-named-capture-groups': true,
    },
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  const result = await transformAsync(outputFiles[0].text, {
    filename: 'bundle.js',
    configFile: false,
    compact: false,
    presets: [
      [
        require.resolve('@react-native/babel-preset'),
        { dev: false, enableBabelRuntime: false, disableImportExportTransform: true },
      ],
    ],
  });
  return result?.code ?? '';
}

/**
 * Bundles a TypeScript entry and runs it on hermes-engine-cli, with Expo's `TextDecoder`. Returns
 * what the entry wrote with `console.log`.
 */
export async function runOnHermes(entryPath: string): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'hermes-'));
  try {
    const bundlePath = path.join(directory, 'bundle.js');
    await writeFile(bundlePath, await bundleForHermes(entryPath));
    const packageDirectory = path.dirname(require.resolve('hermes-engine-cli/package.json'));
    const executablePath = path.join(
      packageDirectory,
      EXECUTABLE_PATHS[process.platform] ?? 'linux64-bin/hermes',
    );
    const { stdout } = await promisify(execFile)(executablePath, ['-O', '-w', bundlePath]);
    return stdout;
  } finally {
    await rm(directory, { recursive: true });
  }
}
