import { openTestStorage } from '../../test/testStorage';

test('returns the last saved value, and undefined for a missing or malformed one', async () => {
  const { settingsRepository, connection } = await openTestStorage();
  await settingsRepository.saveSetting('editor', { tool: 'fill' });
  await settingsRepository.saveSetting('editor', { tool: '筆', colors: [0xffffffff] });
  await connection.execute("INSERT INTO settings VALUES ('malformed', '{')");

  expect(await settingsRepository.getSetting('editor')).toEqual({
    tool: '筆',
    colors: [0xffffffff],
  });
  expect(await settingsRepository.getSetting('missing')).toBeUndefined();
  expect(await settingsRepository.getSetting('malformed')).toBeUndefined();
});
