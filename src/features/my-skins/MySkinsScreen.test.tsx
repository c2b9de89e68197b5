import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createTestServices, renderApp } from '../../../test/renderApp';
import { createSkinFixture } from '../../../test/skinFixtures';
import { createStoredSkins } from '../../../test/storedSkins';
import { CodedError } from '../../core/CodedError';
import { encodeSkinPng } from '../../core/skin/skinPng';

const SKIN_PNG = encodeSkinPng(createSkinFixture().pixels, 'classic');

const createInputFiles = (...names) =>
  names.map((name) => ({ name, readBytes: async () => SKIN_PNG }));

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

async function createServicesWithSkins(...names) {
  const services = await createTestServices();
  await createStoredSkins(services, names);
  return services;
}

test('Share stays on offer after Photos permission is denied', async () => {
  const services = await createServicesWithSkins('Fox');
  services.fileExporter.saveFile.mockRejectedValue(new CodedError('PERMISSION_DENIED', 'denied'));
  renderApp(services, '/skins');

  await pressButton('Options for Fox');
  await pressButton('Export PNG');
  await pressButton('Save to device');
  expect(await screen.findByText('No access to Photos')).toBeOnTheScreen();

  await pressButton('Share');
  expect(services.fileExporter.shareFile).toHaveBeenCalledWith({
    name: 'Fox.png',
    bytes: SKIN_PNG,
  });
  expect(screen.queryByText('No access to Photos')).toBeNull();
});

test('an import from Photos reports a full database, and succeeds once there is space', async () => {
  const services = await createServicesWithSkins();
  services.filePicker.pickPngFiles.mockResolvedValue(createInputFiles('Fox.png', 'Owl.PNG'));
  await services.connection.execute('PRAGMA max_page_count = 1');
  renderApp(services, '/skins');

  await pressButton('Add skin');
  await pressButton('Import from Photos');
  expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
  expect(screen.getByText('No skins yet')).toBeOnTheScreen();

  await services.connection.execute('PRAGMA max_page_count = 100000');
  await pressButton('Add skin');
  await pressButton('Import from Photos');
  expect(await screen.findByRole('button', { name: 'Owl' })).toBeOnTheScreen();
  expect(services.filePicker.pickPngFiles).toHaveBeenLastCalledWith('photos');
});

test('files that arrive during an import are imported too', async () => {
  const services = await createServicesWithSkins();
  renderApp(services, '/skins');
  await screen.findByText('No skins yet');

  await act(async () => {
    services.incomingFiles.emit(createInputFiles('A.png', 'B.png'));
    services.incomingFiles.emit(createInputFiles('C.png', 'D.png'));
  });

  await waitFor(() => expect(screen.getAllByTestId('skin-card')).toHaveLength(4));
});

test('a damaged skin gets a notice, and the others stay listed', async () => {
  const services = await createServicesWithSkins('Fox', 'Owl');
  await services.connection.execute("UPDATE skins SET pixels = x'00' WHERE name = 'Fox'");
  renderApp(services, '/skins');

  expect(await screen.findByText('1 damaged skin hidden')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Owl' })).toBeOnTheScreen();
});
