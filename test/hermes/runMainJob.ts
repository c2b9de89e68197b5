import { Buffer } from 'buffer';

import { createStore } from '../../src/bootstrap/createStore';
import { hasErrorCode } from '../../src/core/CodedError';
import { editorActions } from '../../src/core/editor/editSessionSlice';
import { SkinEditor } from '../../src/core/editor/SkinEditor';
import { buildMcpack } from '../../src/core/pack/buildMcpack';
import { parseMcpack } from '../../src/core/pack/parseMcpack';
import { validatePack } from '../../src/core/pack/validatePack';
import { decodeSkinPng } from '../../src/core/skin/skinPng';
import { renderThumbnailPng } from '../../src/core/thumbnail/renderThumbnailPng';
import { createHit } from '../EditorDriver';

/** Files are Base64, because they pass between the engines as JSON. */
export interface MainJobInput {
  skinPng: string;
  entryName: string;
  mcpack: string;
}

const decodeBase64 = (text) => new Uint8Array(Buffer.from(text, 'base64'));
const encodeBase64 = (bytes) => Buffer.from(bytes).toString('base64');

function paintSkin(texture) {
  const store = createStore();
  const history = { undoStack: [], redoStack: [] };
  store.dispatch(editorActions.addSession({ skinId: 'skin', history }));
  store.dispatch(editorActions.updateSettings({ brushSize: 2, symmetry: true }));
  const editor = new SkinEditor('skin', texture, store, { onCommit() {}, onColorPick() {} });
  // The noise tool is random.
  ['brush', 'fill', 'shade', 'picker', 'line', 'eraser'].forEach((tool, index) => {
    store.dispatch(editorActions.setTool(tool));
    editor.beginStroke(createHit(texture.model, 'body.front', 0, 2 * index));
    editor.extendStroke(createHit(texture.model, 'body.front', 1, 2 * index));
    editor.commitStroke();
  });
  editor.switchModel('slim');
  editor.undoEdit();
  editor.redoEdit();
  return editor.createSnapshot();
}

/** Imports and paints a skin, adds it to an imported pack, exports that and reads it back. */
export async function runMainJob({ skinPng, entryName, mcpack }: MainJobInput) {
  const texture = paintSkin(decodeSkinPng(decodeBase64(skinPng)));
  const { pack } = await parseMcpack(decodeBase64(mcpack));
  pack.entries.push({ ...texture, id: 'painted', localName: entryName });
  const exportedBytes = await buildMcpack(pack);
  const { entries, ...fields } = (await parseMcpack(exportedBytes)).pack;
  return {
    thumbnail: encodeBase64(renderThumbnailPng(texture)),
    validationErrors: validatePack({ ...pack, name: '' }),
    isTruncationReported: await parseMcpack(exportedBytes.slice(0, -30)).catch((error) =>
      hasErrorCode(error, 'INVALID_PACK'),
    ),
    mcpack: encodeBase64(exportedBytes),
    pack: {
      ...fields,
      entries: entries.map((entry) => ({ ...entry, pixels: encodeBase64(entry.pixels) })),
    },
  };
}
