import fc from 'fast-check';

import {
  BRUSH_SIZES,
  FILL_SCOPES,
  MAX_RECENT_COLOR_COUNT,
  NOISE_VARIATIONS,
  SHADE_DIRECTIONS,
  TOOL_IDS,
} from './editorSettings';
import { createGridTexture, EditorDriver } from '../../../test/EditorDriver';
import { createSkinFixture } from '../../../test/skinFixtures';
import { computeTextureChecksum } from '../skin/pixels';
import { BODY_PARTS, LAYERS, SKIN_MODELS } from '../skin/types';
import { getFaceAtPixel, listFaces } from '../skin/uvLayout';
import { clearBodyParts, copyLimbMirrored, takeBodyParts } from '../skinEdits/bodyPartEdits';
import { convertArms } from '../skinEdits/convertArms';
import { fillUnpaintedPixels } from '../skinEdits/fillUnpaintedPixels';

const createBlankDriver = (settings = {}) =>
  new EditorDriver(createGridTexture('classic'), settings);

describe('strokes', () => {
  test('a stroke notifies the views of changed pixels and dispatches nothing until it ends', () => {
    const driver = createBlankDriver();
    const [textureListener, storeListener] = [jest.fn(), jest.fn()];
    driver.editor.subscribe(textureListener);
    driver.store.subscribe(storeListener);

    driver.beginStroke('head.front', 0, 0).extendStroke('head.front', 1, 0);
    driver.extendStroke('head.front', 0, 0);
    expect(textureListener).toHaveBeenCalledTimes(2);
    expect(storeListener).not.toHaveBeenCalled();
    expect(driver.editor.createSnapshot()).toEqual(createGridTexture('classic'));

    expect(driver.commitStroke().getUndoStepCount()).toBe(1);
    expect(driver.listeners.onCommit).toHaveBeenCalledTimes(1);
  });

  test.each(TOOL_IDS)('a cancelled %s stroke changes nothing', (tool) => {
    const driver = new EditorDriver(createSkinFixture(), { tool });
    const expectedState = driver.store.getState();
    driver.beginStroke('head.front', 0, 0).editor.cancelStroke();
    driver.extendStroke('head.front', 1, 0).commitStroke();

    expect(driver.listChangedPixels()).toEqual([]);
    expect(driver.store.getState()).toBe(expectedState);
  });

  test('the footprint includes mirror pixels, except for the color picker', () => {
    const driver = createBlankDriver({ symmetry: true, brushSize: 2 });
    const hit = driver.createHit('rightLeg.front', 0, 0);
    const footprint = driver.editor.getFootprint(hit);

    driver.tapPixel('rightLeg.front', 0, 0).updateSettings({ tool: 'picker' });
    expect(new Set(footprint)).toEqual(new Set(driver.listChangedPixels()));
    expect(driver.editor.getFootprint(hit)).toEqual([hit.pixelIndex]);
  });

  test('a reused recent color moves to the front only from outside the palette row', () => {
    const driver = createBlankDriver();
    const colors = Array.from(
      { length: MAX_RECENT_COLOR_COUNT + 1 },
      (_, index) => index * 256 + 255,
    );
    for (const color of [...colors, colors[1], colors.at(-2)]) {
      driver.updateSettings({ color }).tapPixel('head.front', 0, 0);
    }

    expect(driver.getSettings().recentColors).toEqual([colors[1], ...colors.slice(2).reverse()]);
  });
});

describe('history', () => {
  test('an edit clears the redo stack only if it changes a pixel', () => {
    const driver = createBlankDriver().tapPixel('head.front', 0, 0).tapPixel('head.front', 1, 0);
    driver.editor.undoEdit();

    expect(driver.tapPixel('head.front', 0, 0).getUndoStepCount()).toBe(1);
    expect(driver.editor.getHistory().redoStack).toHaveLength(1);
    expect(driver.tapPixel('head.front', 2, 0).editor.redoEdit()).toBe(false);
    expect(driver.readGrid('head.front', 3, 1)).toEqual(['R.R']);
  });

  test('the oldest of 101 patches is dropped', () => {
    const driver = createBlankDriver();
    for (let index = 0; index < 101; index++) {
      driver.tapPixel(index < 64 ? 'head.top' : 'head.back', index % 8, Math.floor(index / 8) % 8);
    }
    expect(driver.getUndoStepCount()).toBe(100);
    while (driver.editor.undoEdit());

    expect(driver.listChangedPixels()).toEqual([driver.createHit('head.top', 0, 0).pixelIndex]);
  });

  test('undo during a stroke undoes that stroke and ends it', () => {
    const driver = createBlankDriver().tapPixel('head.front', 0, 0).beginStroke('head.front', 1, 0);
    driver.editor.undoEdit();
    driver.extendStroke('head.front', 2, 0).commitStroke();
    expect(driver.readGrid('head.front', 3, 1)).toEqual(['R..']);

    driver.editor.redoEdit();
    expect(driver.readGrid('head.front', 3, 1)).toEqual(['RR.']);
  });
});

describe.each([
  ['classic', 'slim'],
  ['slim', 'classic'],
])('switching from %s to %s', (model, otherModel) => {
  const original = createSkinFixture(model);
  const converted = convertArms(original, otherModel);
  let editor;
  beforeEach(() => {
    editor = new EditorDriver(original).editor;
    editor.switchModel(otherModel);
  });

  test('converts the arms as one undo step', () => {
    expect(editor.getTexture()).toEqual(converted);
    editor.undoEdit();
    expect(editor.getTexture()).toEqual(original);
  });

  test('switching straight back restores the original bytes, and can be undone', () => {
    editor.switchModel(model);
    expect(editor.getTexture()).toEqual(original);
    editor.undoEdit();
    expect(editor.getTexture()).toEqual(converted);
  });

  test('keeping the pixels replaces the conversion, and a later switch converts again', () => {
    editor.revertArmConversion();
    expect(editor.getTexture()).toEqual({ pixels: original.pixels, model: otherModel });
    expect(editor.getHistory().undoStack).toHaveLength(1);

    editor.switchModel(model);
    expect(editor.getTexture()).toEqual(original);
    editor.switchModel(otherModel);
    expect(editor.getTexture()).toEqual(converted);
  });
});

describe('properties', () => {
  const PARAMETERS = { seed: 20270107, numRuns: 300 };
  const modelArbitrary = fc.constantFrom(...SKIN_MODELS);
  const strokeArbitrary = fc.record({
    settings: fc.record({
      tool: fc.constantFrom(...TOOL_IDS),
      color: fc.nat(0xffffff).map((rgb) => rgb * 256 + 255),
      brushSize: fc.constantFrom(...BRUSH_SIZES),
      fillScope: fc.constantFrom(...FILL_SCOPES),
      shadeDirection: fc.constantFrom(...SHADE_DIRECTIONS),
      noiseVariation: fc.constantFrom(...NOISE_VARIATIONS),
      symmetry: fc.boolean(),
      mode: fc.constantFrom('3d', '2d'),
    }),
    layer: fc.constantFrom(...LAYERS),
    hiddenParts: fc.subarray([...BODY_PARTS], { maxLength: 2 }),
    segments: fc.array(
      fc.record({ faceIndex: fc.nat(35), offsets: fc.array(fc.nat(95), { minLength: 1 }) }),
      { minLength: 1, maxLength: 4 },
    ),
  });

  const bodyPartsArbitrary = fc.subarray([...BODY_PARTS]);
  const skinEditArbitrary = fc.oneof(
    fc.constant(fillUnpaintedPixels),
    fc
      .constantFrom('rightArm', 'leftArm', 'rightLeg', 'leftLeg')
      .map((limb) => (texture) => copyLimbMirrored(texture, limb)),
    fc.tuple(modelArbitrary, bodyPartsArbitrary).map(
      ([model, parts]) =>
        (texture) =>
          takeBodyParts(texture, createSkinFixture(model, 1), parts),
    ),
    fc.tuple(bodyPartsArbitrary, fc.constantFrom(...LAYERS)).map(
      ([parts, layer]) =>
        (texture) =>
          clearBodyParts(texture, parts, layer),
    ),
  );

  function performStroke(driver, { settings, layer, hiddenParts, segments }) {
    const { editor } = driver.updateSettings(settings).updatePaintScope({ layer, hiddenParts });
    const [firstHit, ...otherHits] = segments.flatMap(({ faceIndex, offsets }) => {
      const face = listFaces(editor.getTexture().model, layer)[faceIndex];
      const { pixelIndices } = face;
      return offsets.map((offset) => ({
        face,
        pixelIndex: pixelIndices[offset % pixelIndices.length],
      }));
    });
    editor.beginStroke(firstHit);
    otherHits.forEach((hit) => editor.extendStroke(hit));
    editor.commitStroke();
  }

  test('a stroke is at most one undo step, within the active layer, with alpha 0 or 255', () => {
    fc.assert(
      fc.property(modelArbitrary, fc.boolean(), strokeArbitrary, (model, isBlank, stroke) => {
        const driver = new EditorDriver(
          isBlank ? createGridTexture(model) : createSkinFixture(model),
        );
        performStroke(driver, stroke);

        const protectedParts = stroke.settings.symmetry ? [] : stroke.hiddenParts;
        const invalidIndices = driver.listChangedPixels().filter((pixelIndex) => {
          const face = getFaceAtPixel(pixelIndex, model);
          const alpha = driver.editor.getTexture().pixels[pixelIndex * 4 + 3];
          return (
            face?.layer !== stroke.layer ||
            protectedParts.includes(face.bodyPart) ||
            alpha % 255 !== 0
          );
        });
        expect(invalidIndices).toEqual([]);
        expect(driver.getUndoStepCount()).toBeLessThanOrEqual(1);
      }),
      PARAMETERS,
    );
  });

  test('undoing everything restores the bytes, and redoing restores the result', () => {
    const commandArbitrary = fc.oneof(
      {
        weight: 4,
        arbitrary: strokeArbitrary.map((stroke) => (driver) => performStroke(driver, stroke)),
      },
      modelArbitrary.map(
        (model) =>
          ({ editor }) =>
            editor.switchModel(model),
      ),
      skinEditArbitrary.map(
        (editTexture) =>
          ({ editor }) =>
            editor.replaceTexture(editTexture(editor.createSnapshot())),
      ),
      fc.constantFrom('undoEdit', 'redoEdit', 'revertArmConversion').map(
        (method) =>
          ({ editor }) =>
            editor[method](),
      ),
    );
    fc.assert(
      fc.property(
        modelArbitrary,
        fc.array(commandArbitrary, { maxLength: 30, size: 'max' }),
        (model, commands) => {
          const driver = new EditorDriver(createSkinFixture(model));
          const { editor } = driver;
          commands.forEach((runCommand) => runCommand(driver));
          const expectedChecksum = computeTextureChecksum(editor.getTexture());

          let undoCount = 0;
          while (editor.undoEdit()) undoCount++;
          expect(driver.listChangedPixels()).toEqual([]);
          expect(editor.getTexture().model).toBe(model);

          while (undoCount-- > 0) editor.redoEdit();
          expect(computeTextureChecksum(editor.getTexture())).toBe(expectedChecksum);
        },
      ),
      { ...PARAMETERS, numRuns: 100 },
    );
  });
});
