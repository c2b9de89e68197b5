import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createMcpackFixture, PACK_UUID, SKINS_UUID } from '../../../test/packFixtures';
import { createTestServices, renderApp } from '../../../test/renderApp';
import { CodedError } from '../../core/CodedError';

const STORAGE_FULL_ERROR = new CodedError('STORAGE_FULL', 'the test database is full');

async function renderPackEditor(prepareServices = async (_services) => undefined) {
  const services = await createTestServices();
  const packId = await services.packRepository.importPack(createMcpackFixture(), {
    packUuid: PACK_UUID,
    skinsUuid: SKINS_UUID,
    lastExportedVersion: null,
  });
  await prepareServices(services);
  renderApp(services, '/packs');
  await pressButton('Castle Guard');
  await screen.findByLabelText('Name of skin 1');
  return { ...services, getStoredPack: () => services.packRepository.getPackOutline(packId) };
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

test('the result card offers the exported file until the pack changes', async () => {
  const { fileExporter, getStoredPack } = await renderPackEditor(async (services) => {
    services.fileExporter.openFile = jest
      .fn()
      .mockRejectedValue(new CodedError('NO_HANDLER_APP', 'no activity'));
  });
  let versionAtShare;
  fileExporter.shareFile.mockImplementationOnce(async () => {
    versionAtShare = (await getStoredPack()).lastExportedVersion;
  });

  await typeText('Name of skin 2', '射手');
  await pressButton('Export .mcpack');
  await pressButton('Open in Minecraft');
  expect(await screen.findByText('Minecraft did not open')).toBeOnTheScreen();
  expect(screen.getByText(/Only Allow Trusted Skins/)).toBeOnTheScreen();
  await pressButton('Save to device');

  const [[file]] = fileExporter.shareFile.mock.calls;
  expect(Buffer.from(file.bytes).includes('=射手\n')).toBe(true);
  expect(versionAtShare).toEqual([1, 0, 0]);
  expect(fileExporter.openFile).toHaveBeenCalledWith(file);
  expect(fileExporter.saveFile).toHaveBeenCalledWith(file);

  await typeText('Description', 'Off duty');
  expect(screen.queryByTestId('export-result')).toBeNull();

  await pressButton('Export .mcpack');
  await screen.findByText('Version 1.0.1 is ready');
  await pressButton('Options for Knight');
  await pressButton('Move down');
  await waitFor(() => expect(screen.queryByTestId('export-result')).toBeNull());
  expect(screen.getByLabelText('Name of skin 2')).toHaveDisplayValue('Knight');
});

test('no file leaves the app if its version cannot be stored', async () => {
  const { packRepository, fileExporter } = await renderPackEditor();
  jest.spyOn(packRepository, 'saveExportedVersion').mockRejectedValue(STORAGE_FULL_ERROR);

  await pressButton('Export .mcpack');

  expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
  expect(fileExporter.shareFile).not.toHaveBeenCalled();
  expect(screen.queryByTestId('export-result')).toBeNull();
});

test('text that cannot be saved stays, leaving asks first, and the save is retried', async () => {
  const { packRepository, getStoredPack } = await renderPackEditor();
  const saveText = jest.spyOn(packRepository, 'saveText').mockRejectedValue(STORAGE_FULL_ERROR);

  await typeText('Pack name', 'Night Watch');
  await typeText('Name of skin 1', 'Captain');
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByText('Not enough space')).toBeOnTheScreen();
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Pack name')).toHaveDisplayValue('Night Watch');

  saveText.mockRestore();
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(await getStoredPack()).toMatchObject({
    name: 'Night Watch',
    entries: [{ localName: 'Captain' }, {}],
  });
});

test('a move that cannot be saved is reverted, and a failed Undo is offered again', async () => {
  const { packRepository, getStoredPack } = await renderPackEditor();
  jest.spyOn(packRepository, 'saveEntryOrder').mockRejectedValueOnce(STORAGE_FULL_ERROR);
  jest.spyOn(packRepository, 'restoreEntry').mockRejectedValueOnce(STORAGE_FULL_ERROR);

  await pressButton('Options for Knight');
  await pressButton('Move to bottom');
  expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name of skin 1')).toHaveDisplayValue('Knight');

  await pressButton('Options for Knight');
  await pressButton('Remove');
  await pressButton('Undo');
  expect((await getStoredPack()).entries).toHaveLength(1);
  await pressButton('Undo');
  await waitFor(() => expect(screen.getByLabelText('Name of skin 1')).toHaveDisplayValue('Knight'));
});

test('a pack with a damaged entry is exported only after the user removes that entry', async () => {
  const { fileExporter } = await renderPackEditor(({ connection }) =>
    connection.execute("UPDATE pack_entries SET model = 'wide' WHERE local_name = 'Knight'"),
  );
  expect(screen.getByText('1 damaged skin hidden')).toBeOnTheScreen();

  await pressButton('Export .mcpack');
  expect(await screen.findByText('This item is damaged')).toBeOnTheScreen();
  expect(fileExporter.shareFile).not.toHaveBeenCalled();

  await pressButton('Remove');
  await screen.findByText('Remove 1 damaged skin?');
  await pressButton('Remove');
  await pressButton('Export .mcpack');
  await waitFor(() => expect(fileExporter.shareFile).toHaveBeenCalledTimes(1));
});
