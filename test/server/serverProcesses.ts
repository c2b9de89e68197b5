import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

export type Environment = Record<string, string>;

/** Starts a TypeScript file with only `environment`, so that no setting of the shell leaks in. */
function spawnScript(scriptPath: string, scriptArguments: string[], environment: Environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath, ...scriptArguments], {
    cwd: REPOSITORY_ROOT,
    env: { PATH: process.env.PATH, NODE_ENV: 'production', ...environment },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const completion = once(child, 'close').then(([exitCode]) => ({ ...output, exitCode }));
  return { child, output, completion };
}

export function runScript(scriptPath: string, scriptArguments: string[], environment: Environment) {
  return spawnScript(scriptPath, scriptArguments, environment).completion;
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Starts a script and waits until it prints the address that it listens on. */
export async function startServerProcess(scriptPath: string, environment: Environment) {
  const { child, output, completion } = spawnScript(scriptPath, [], environment);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const match = /listening at (http:[\w/.:]+)/.exec(output.stdout);
      if (match) resolve(match[1]);
    });
    completion.then(() => reject(new Error(`${scriptPath} exited: ${output.stderr}`)));
  });
  return {
    url,
    getLog: () => output.stdout + output.stderr,
    fetchPath: (urlPath: string, init?: RequestInit) => fetch(url + urlPath, init),
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return completion;
    },
  };
}
