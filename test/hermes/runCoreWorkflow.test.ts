import { ENTRY_NAMES, runCoreWorkflow } from './runCoreWorkflow';
import { runOnHermes } from '../../scripts/hermes';
import { createSkinFixture } from '../skinFixtures';

test('the core gives the same results on Hermes as on Node', async () => {
  const actual = JSON.parse(await runOnHermes(require.resolve('./main')));

  expect(actual).toEqual(await runCoreWorkflow());
  expect(actual).toMatchObject({
    parsedNames: ENTRY_NAMES,
    parsedPixels: actual.paintedPixels,
    isTruncationReported: true,
  });
  expect(actual.paintedPixels).not.toBe(Buffer.from(createSkinFixture().pixels).toString('base64'));
});
