import { fireEvent, screen } from 'expo-router/testing-library';

import { createTestServices, renderApp } from '../../test/renderApp';
import { createSkinFixture } from '../../test/skinFixtures';

test('a launch with no local skin opens the Library, and the tab bar switches screens', async () => {
  renderApp(await createTestServices(), '/');

  expect(await screen.findByRole('tab', { name: 'Library' })).toBeSelected();
  fireEvent.press(screen.getByRole('tab', { name: 'Packs' }));
  expect(await screen.findByRole('heading', { name: 'Packs' })).toBeOnTheScreen();
});

test('a launch with a local skin opens My Skins', async () => {
  const services = await createTestServices();
  await services.skinRepository.createSkins([
    { ...createSkinFixture(), name: 'Knight', source: 'import', sourceRef: null },
  ]);
  renderApp(services, '/');

  expect(await screen.findByRole('tab', { name: 'My Skins' })).toBeSelected();
});
