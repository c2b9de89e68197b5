import { router, useLocalSearchParams } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';

import { SkinThumbnail } from './SkinThumbnail';
import { ThumbnailProvider } from './ThumbnailProvider';
import { createTestServices } from '../../../test/renderApp';
import { createStoredSkins } from '../../../test/storedSkins';
import { createPngDataUri } from '../../core/png/createPngDataUri';
import { renderThumbnailPng } from '../../core/thumbnail/renderThumbnailPng';
import { ServicesContext } from '../../services/useServices';

/** Renders one cell, whose skin the `skinIndex` route parameter selects. */
async function renderCell() {
  const services = await createTestServices();
  const skins = await createStoredSkins(services, ['Fox', 'Owl']);
  function Cell() {
    const skin = skins[useLocalSearchParams().skinIndex ?? 0];
    return (
      <ServicesContext value={services}>
        <ThumbnailProvider>
          <SkinThumbnail
            recordId={skin.id}
            checksum={skin.checksum}
            loadTexture={async () => skin}
            style={{}}
          />
        </ThumbnailProvider>
      </ServicesContext>
    );
  }
  renderRouter({ index: Cell });
  await screen.findByTestId('thumbnail', { includeHiddenElements: true });
  return { ...services, skins };
}

const getImageUri = () =>
  screen.queryByTestId('thumbnail', { includeHiddenElements: true })?.props.source.uri;

test('a recycled cell never shows the image of its previous skin', async () => {
  const { skins } = await renderCell();
  expect(getImageUri()).toBe(createPngDataUri(renderThumbnailPng(skins[0])));

  act(() => router.setParams({ skinIndex: 1 }));
  expect(getImageUri()).toBeUndefined();

  await act(() => jest.runAllTimersAsync());
  expect(getImageUri()).toBe(createPngDataUri(renderThumbnailPng(skins[1])));
});

test('a saved picture replaces a visible thumbnail at once', async () => {
  const { skins, thumbnailRepository } = await renderCell();
  const png = Uint8Array.of(1, 2, 3);

  await act(() => thumbnailRepository.savePicture(skins[0].id, skins[0].checksum, png));

  expect(getImageUri()).toBe(createPngDataUri(png));
});
