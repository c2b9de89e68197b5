import fc from 'fast-check';

import { CodedError } from '../src/core/CodedError';

const FUZZ_CASE_COUNT = Number(process.env.FUZZ_CASE_COUNT ?? 300);

/** Pass it as a fuzz test's timeout; a case that hangs exceeds it. */
export const FUZZ_TIMEOUT_MS = 120_000 + FUZZ_CASE_COUNT * 50;

const MAX_MEMORY_GROWTH_BYTES = 512 * 1024 * 1024;

const mutationArbitrary = fc.record({
  kind: fc.constantFrom(
    'overwrite',
    'overwrite',
    'flipBit',
    'flipBit',
    'insert',
    'delete',
    'repeat',
    'truncate',
  ),
  position: fc.noBias(fc.nat()),
  values: fc.array(
    fc.oneof(fc.nat(255), fc.constantFrom(0, 255, ...Buffer.from('"{}[],:\\/#=\n-09'))),
    { minLength: 1, maxLength: 8 },
  ),
});

function applyMutation(bytes: Uint8Array, { kind, position, values }) {
  const offset = position % Math.max(1, bytes.length);
  const [replacement, replacedLength] = {
    overwrite: [values, values.length],
    flipBit: [[bytes[offset] ^ (1 << (values[0] % 8))], 1],
    insert: [values, 0],
    delete: [[], values.length],
    repeat: [bytes.subarray(offset, offset + values[0]), 0],
    truncate: [[], bytes.length],
  }[kind];
  return new Uint8Array(
    Buffer.concat([
      bytes.subarray(0, offset),
      Buffer.from(replacement),
      bytes.subarray(offset + replacedLength),
    ]),
  );
}

/** Generates one of `samples` with one to three byte-level mutations. */
export function createMutatedBytesArbitrary(samples: Uint8Array[]) {
  return fc
    .tuple(fc.constantFrom(...samples), fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }))
    .map(([sample, mutations]) => mutations.reduce(applyMutation, sample));
}

/**
 * Asserts that `parseInput` ends each seeded case with a result or one of `errorCodes`, in bounded
 * memory. `parseInput` should assert what holds for a result.
 */
export async function assertParserIsTotal<Input>(
  arbitrary: fc.Arbitrary<Input>,
  errorCodes: string[],
  parseInput: (input: Input) => unknown,
) {
  await fc.assert(
    fc.asyncProperty(arbitrary, async (input) => {
      const memoryBefore = process.memoryUsage.rss();
      try {
        await parseInput(input);
      } catch (error) {
        if (!(error instanceof CodedError && errorCodes.includes(error.code))) throw error;
      }
      expect(process.memoryUsage.rss() - memoryBefore).toBeLessThan(MAX_MEMORY_GROWTH_BYTES);
    }),
    { seed: 1, numRuns: FUZZ_CASE_COUNT },
  );
}
