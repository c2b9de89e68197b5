import { Buffer } from 'buffer';

import { configureStore } from '@reduxjs/toolkit';

import { hasErrorCode } from '../../src/core/CodedError';
import { editorActions, editorReducer } from '../../src/core/editor/editSessionSlice';
import { SkinEditor } from '../../src/core/editor/SkinEditor';
import { buildMcpack } from '../../src/core/pack/buildMcpack';
import { parseMcpack } from '../../src/core/pack/parseMcpack';
import { validatePack } from '../../src/core/pack/validatePack';
import { decodeSkinPng, encodeSkinPng } from '../../src/core/skin/skinPng';
import type { SkinTexture } from '../../src/core/skin/types';
import { renderThumbnailPng } from '../../src/core/thumbnail/renderThumbnailPng';
import { createHit } from '../EditorDriver';
import { createMcpackFixture } from '../packFixtures';

export const ENTRY_NAMES = ['騎士 🛡', 'Héros فارس'];

function encodeBase64(bytes: Uint8Array) {
  return Buffer.from(bytes).toString('base64');
}

function paintTexture(texture: SkinTexture) {
  const skinId = 'skin';
  const store = configureStore({ reducer: { editor: editorReducer }, middleware: () => [] });
  store.dispatch(editorActions.addSession({ skinId, history: { undoStack: [], redoStack: [] } }));
  store.dispatch(editorActions.updateSettings({ color: 0x3578e5ff, symmetry: true }));
  const editor = new SkinEditor(skinId, texture, store, { onCommit() {}, onColorPick() {} });
  (['fill', 'shade', 'brush', 'eraser'] as const).forEach((toolId, row) => {
    store.dispatch(editorActions.setTool(toolId));
    editor.beginStroke(createHit(texture.model, 'body.front', 0, row));
    editor.extendStroke(createHit(texture.model, 'body.front', 2, row));
    editor.commitStroke();
  });
  editor.undoEdit();
  return editor.createSnapshot();
}

/** Decodes, paints, renders a thumbnail, then builds and parses a pack. Bytes are in Base64. */
export async function runCoreWorkflow() {
  const pack = createMcpackFixture(ENTRY_NAMES);
  const [entry] = pack.entries;
  const texture = paintTexture(decodeSkinPng(encodeSkinPng(entry.pixels, entry.model)));
  entry.pixels = texture.pixels;
  const archive = await buildMcpack(pack);
  const { entries } = (await parseMcpack(archive)).pack;
  return {
    paintedPixels: encodeBase64(texture.pixels),
    thumbnail: encodeBase64(renderThumbnailPng(texture)),
    validationErrors: validatePack({ ...pack, name: '' }),
    parsedNames: entries.map(({ localName }) => localName),
    parsedPixels: encodeBase64(entries[0].pixels),
    isTruncationReported: await parseMcpack(archive.slice(0, -30)).catch((error: unknown) =>
      hasErrorCode(error, 'INVALID_PACK'),
    ),
  };
}
