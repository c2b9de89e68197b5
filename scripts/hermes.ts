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

async function bundleForHermes(entryCode: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: { contents: entryCode, resolveDir: __dirname },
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
 * Calls an exported async function on hermes-engine-cli, with Expo's `TextDecoder`. `input` and the
 * result pass as JSON.
 */
export async function runOnHermes<Result>(
  modulePath: string,
  functionName: string,
  input?: unknown,
): Promise<Result> {
  const entryCode = `
    import './hermesGlobals';
    import { ${functionName} } from ${JSON.stringify(modulePath)};
    ${functionName}(${JSON.stringify(input)})
      .then((result) => ({ result }), (error) => ({ errorText: String(error?.stack ?? error) }))
      .then((outcome) => console.log(JSON.stringify(outcome)));`;
  const directory = await mkdtemp(path.join(tmpdir(), 'hermes-'));
  try {
    const bundlePath = path.join(directory, 'bundle.js');
    await writeFile(bundlePath, await bundleForHermes(entryCode));
    const packageDirectory = path.dirname(require.resolve('hermes-engine-cli/package.json'));
    const executablePath = path.join(
      packageDirectory,
      EXECUTABLE_PATHS[process.platform] ?? 'linux64-bin/hermes',
    );
    const { stdout } = await promisify(execFile)(executablePath, ['-O', '-w', bundlePath]);
    const { result, errorText } = JSON.parse(stdout.slice(stdout.trimEnd().lastIndexOf('\n') + 1));
    if (errorText) throw new Error(`${functionName} failed on Hermes: ${errorText}`);
    return result;
  } finally {
    await rm(directory, { recursive: true });
  }
}
