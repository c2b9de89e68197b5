import {
  changeEntryModel,
  copyDetachedTexture,
  fillEntry,
  hasConvertedArms,
  keepOriginalPixels,
} from './entryEdits';
import { createSkinFixture } from '../../../test/skinFixtures';
import { listUnpaintedPixelIndices } from '../skin/exportedPixels';
import { getPixelIndex, setPixelAlpha } from '../skin/pixels';
import { convertArms } from '../skinEdits/convertArms';

function createEntry(artModel, model = artModel) {
  return {
    id: 'entry',
    localName: 'Knight',
    ...copyDetachedTexture({ ...createSkinFixture(artModel), model }),
  };
}

describe.each([
  ['classic', 'slim'],
  ['slim', 'classic'],
])('from %s to %s', (model, otherModel) => {
  test('art that does not fit is converted, and the earlier model restores it', () => {
    const entry = createEntry(model);
    const changedEntry = changeEntryModel(entry, otherModel);

    expect(changedEntry.pixels).toEqual(convertArms(entry, otherModel).pixels);
    expect(hasConvertedArms(changedEntry)).toBe(true);
    expect(changeEntryModel(changedEntry, otherModel)).toBe(changedEntry);
    expect(changeEntryModel(changedEntry, model)).toEqual(entry);
  });

  test('art that fits keeps its pixels, also on the way back', () => {
    const entry = createEntry(otherModel, model);
    const changedEntry = changeEntryModel(entry, otherModel);

    expect(hasConvertedArms(changedEntry)).toBe(false);
    expect(changeEntryModel(changedEntry, model)).toEqual(entry);
  });

  test('keeping the pixels undoes only the conversion', () => {
    const entry = createEntry(model);
    const keptEntry = keepOriginalPixels(changeEntryModel(entry, otherModel));

    expect(keptEntry.model).toBe(otherModel);
    expect(keptEntry.pixels).toEqual(entry.pixels);
    expect(changeEntryModel(keptEntry, model)).toEqual(entry);
  });

  test('a fill survives choosing the earlier model', () => {
    const entry = createEntry(model);
    setPixelAlpha(entry.pixels, getPixelIndex(8, 8), 0);
    const filledEntry = fillEntry(changeEntryModel(entry, otherModel));

    expect(listUnpaintedPixelIndices(filledEntry)).toEqual([]);
    expect(listUnpaintedPixelIndices(changeEntryModel(filledEntry, model))).toEqual([]);
  });
});
