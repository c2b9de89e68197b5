import { createTextSaver } from './createTextSaver';

test('text typed during a failing write is stored with it, and the later value wins', async () => {
  const statuses = [];
  const saveText = jest.fn().mockImplementationOnce(async () => {
    saver.queueChanges({ fields: { name: 'Castle' } });
    saver.queueChanges({ entryNames: { a: 'Knight' } });
    throw new Error('write failed');
  });
  const saver = createTextSaver(saveText, ({ status }) => statuses.push(status));

  saver.queueChanges({ fields: { name: 'Cas', creator: 'Fox' } });

  expect(await saver.flushChanges()).toBe(true);
  expect(saveText).toHaveBeenCalledTimes(2);
  expect(saveText).toHaveBeenLastCalledWith({
    fields: { name: 'Castle', creator: 'Fox' },
    entryNames: { a: 'Knight' },
  });
  expect(statuses.slice(-2)).toEqual(['failed', 'saved']);
});

test('the state becomes saved only after the last change is stored', async () => {
  const events = [];
  const saver = createTextSaver(
    async ({ fields }) => {
      if (fields.name === 'A') saver.queueChanges({ fields: { name: 'AB' } });
      events.push(fields.name);
    },
    ({ status }) => events.push(status),
  );

  saver.queueChanges({ fields: { name: 'A' } });
  await saver.flushChanges();

  expect(events).toEqual(['saving', 'saving', 'A', 'AB', 'saved']);
});
