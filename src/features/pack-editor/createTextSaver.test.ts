import { setImmediate as waitForPendingPromises } from 'node:timers/promises';

import { createTextSaver } from './createTextSaver';

test('text typed during a failing write is stored with it, and the later value wins', async () => {
  const saveText = jest.fn().mockRejectedValueOnce(new Error('write failed'));
  const { autosaver, queueChanges } = createTextSaver(saveText);

  queueChanges({ fields: { name: 'Cas', creator: 'Fox' } });
  queueChanges({ fields: { name: 'Castle' } });
  queueChanges({ entryNames: { a: 'Knight' } });
  await waitForPendingPromises();

  expect(autosaver.getState()).toEqual({ status: 'saved' });
  expect(saveText.mock.calls.slice(1)).toEqual([
    [{ fields: { name: 'Castle', creator: 'Fox' }, entryNames: { a: 'Knight' } }],
  ]);
});

test('text typed during a successful write is stored next, and is not written again', async () => {
  const saveText = jest.fn();
  const { queueChanges, saveChanges } = createTextSaver(saveText);

  queueChanges({ fields: { name: 'A' } });
  queueChanges({ fields: { name: 'AB' } });
  await waitForPendingPromises();
  await saveChanges();

  expect(saveText.mock.calls.map(([{ fields }]) => fields.name)).toEqual(['A', 'AB']);
});
