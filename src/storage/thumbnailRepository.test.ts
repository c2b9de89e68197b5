import { updateSkinTexture } from './skinRows';
import { createSkinFixture } from '../../test/skinFixtures';
import { createStoredSkins } from '../../test/storedSkins';
import { openTestStorage } from '../../test/testStorage';

const RENDERING = Uint8Array.of(1);
const PICTURE = Uint8Array.of(2);

test('a picture is the thumbnail until the pixels change', async () => {
  const { connection, skinRepository, thumbnailRepository } = await openTestStorage();
  const [{ id, checksum }] = await createStoredSkins({ skinRepository }, ['Fox']);
  await thumbnailRepository.savePicture(id, checksum, PICTURE);
  await thumbnailRepository.saveRenderings([{ recordId: id, checksum, png: RENDERING }]);
  await skinRepository.renameSkin(id, 'Owl');
  expect(await thumbnailRepository.getThumbnail(id, checksum)).toMatchObject({ png: PICTURE });

  await updateSkinTexture(connection, id, createSkinFixture('slim'));
  const { checksum: newChecksum } = await skinRepository.getSkin(id);
  expect(await thumbnailRepository.getThumbnail(id, newChecksum)).toBeNull();

  await thumbnailRepository.saveRenderings([
    { recordId: id, checksum: newChecksum, png: RENDERING },
  ]);
  await thumbnailRepository.saveRenderings([{ recordId: id, checksum, png: Uint8Array.of(3) }]);
  expect(await thumbnailRepository.getThumbnail(id, newChecksum)).toMatchObject({ png: RENDERING });
});

test('a thumbnail is deleted with its skin or pack, and a late rendering is not stored', async () => {
  const { connection, skinRepository, packRepository, thumbnailRepository } =
    await openTestStorage();
  const [skin] = await createStoredSkins({ skinRepository }, ['Fox']);
  const packId = await packRepository.createPack([{ skinId: skin.id }]);
  const [entry] = (await packRepository.getPackOutline(packId)).entries;
  async function saveAndListRecordIds() {
    for (const { id, checksum } of [skin, entry])
      await thumbnailRepository.saveRenderings([{ recordId: id, checksum, png: RENDERING }]);
    return (await connection.execute('SELECT record_id FROM thumbnails')).map(
      (row) => row.record_id,
    );
  }

  expect(await saveAndListRecordIds()).toHaveLength(2);
  await skinRepository.deleteSkins([skin.id]);
  expect(await saveAndListRecordIds()).toEqual([entry.id]);
  await packRepository.deletePack(packId);
  expect(await saveAndListRecordIds()).toEqual([]);
});
