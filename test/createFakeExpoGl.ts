import { readFileSync } from 'node:fs';

function listTableNames(fileName: string) {
  const table = readFileSync(require.resolve(`expo-gl/common/${fileName}`), 'utf8');
  return Array.from(table.matchAll(/^\w+\((\w+)\)/gm), ([, name]) => name);
}

/**
 * Returns a context with exactly the methods and constants of expo-gl. It compiles and draws
 * nothing, and each of its programs has one uniform, the `skin` sampler.
 */
export function createFakeExpoGl() {
  const gl = { drawingBufferWidth: 1170, drawingBufferHeight: 1800 };
  listTableNames('EXWebGLConstants.def').forEach((name, index) => (gl[name] = index));

  const queries = {
    getContextAttributes: () => ({ alpha: true }),
    getParameter: (name) => (name === gl.VERSION ? 'OpenGL ES 3.0' : 4096),
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    getProgramParameter: () => 1,
    getActiveUniform: () => ({ name: 'skin', type: 0x8b5e, size: 1 }),
    getActiveAttrib: () => ({ name: 'position' }),
    getAttribLocation: () => 0,
  };
  let isDestroyed = false;
  for (const name of listTableNames('EXWebGLMethods.def')) {
    gl[name] = jest.fn((...args) => {
      if (isDestroyed) return undefined;
      if (args.includes(undefined)) throw new Error(`${name} received an undefined argument`);
      return name.startsWith('create') ? {} : (queries[name]?.(...args) ?? null);
    });
  }
  return { gl, destroyContext: () => (isDestroyed = true) };
}
