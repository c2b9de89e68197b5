import { nanoid, type UnknownAction } from '@reduxjs/toolkit';

import {
  type EditHistory,
  editorActions,
  type EditorStore,
  selectSession,
  selectSettings,
} from './editSessionSlice';
import type { PaintTarget, PixelHit } from './paintTarget';
import { applyPatch, isModelChange, type Patch } from './patch';
import { PixelBuffer } from './PixelBuffer';
import { TOOLS } from './tools/toolRegistry';
import type { Stroke, Tool, ToolContext } from './tools/types';
import { getMirrorPixelIndex } from '../skin/symmetry';
import type { SkinModel, SkinTexture } from '../skin/types';
import { convertArms } from '../skinEdits/convertArms';

interface SkinEditorListeners {
  /** Called after each committed edit, undo and redo. */
  onCommit(): void;
  onColorPick(): void;
}

function applySymmetry(
  { settings, texture }: ToolContext,
  pixelIndices: readonly number[],
): readonly number[] {
  if (!settings.symmetry) return pixelIndices;
  return pixelIndices.concat(
    pixelIndices.map((index) => getMirrorPixelIndex(index, texture.model)),
  );
}

/**
 * Edits one skin whose session is in `store`. The pixels and the stroke in progress stay here, so
 * a pointer move dispatches nothing.
 */
export class SkinEditor implements PaintTarget {
  readonly skinId: string;
  private readonly store: EditorStore;
  private readonly listeners: SkinEditorListeners;
  private readonly buffer: PixelBuffer;
  private readonly textureListeners = new Set<() => void>();
  private notifiedRevision = 0;
  private active: { tool: Tool; stroke: Stroke; lastHit: PixelHit } | null = null;

  constructor(
    skinId: string,
    texture: SkinTexture,
    store: EditorStore,
    listeners: SkinEditorListeners,
  ) {
    this.skinId = skinId;
    this.store = store;
    this.listeners = listeners;
    this.buffer = new PixelBuffer(texture);
  }

  getTexture(): SkinTexture {
    return this.buffer.current;
  }

  /** Returns a copy of the texture without the stroke in progress. */
  createSnapshot(): SkinTexture {
    return this.buffer.createSnapshot();
  }

  getHistory(): EditHistory {
    const { undoStack, redoStack } = selectSession(this.store.getState(), this.skinId);
    return { undoStack, redoStack };
  }

  subscribe(listener: () => void): () => void {
    this.textureListeners.add(listener);
    return () => void this.textureListeners.delete(listener);
  }

  getFootprint(hit: PixelHit): readonly number[] {
    const context = this.active?.stroke ?? this.createToolContext();
    if (!context.isFaceEditable(hit.face)) return [];
    const tool = TOOLS[context.settings.tool];
    const footprint = tool.getFootprint(context, hit);
    return tool.isReadOnly ? footprint : applySymmetry(context, footprint);
  }

  beginStroke(hit: PixelHit): void {
    this.interruptStroke();
    const context = this.createToolContext();
    if (!context.isFaceEditable(hit.face)) return;
    const stroke = this.createStroke(context, hit);
    this.active = { tool: TOOLS[context.settings.tool], stroke, lastHit: hit };
    this.extendStroke(hit);
  }

  extendStroke(hit: PixelHit): void {
    if (!this.active?.stroke.isFaceEditable(hit.face)) return;
    this.active.lastHit = hit;
    this.active.tool.onMove?.(this.active.stroke, hit);
    this.notifyTextureListeners();
  }

  commitStroke(): void {
    this.active?.tool.onRelease?.(this.active.stroke, this.active.lastHit);
    this.interruptStroke();
  }

  cancelStroke(): void {
    this.active = null;
    this.buffer.revertPending();
    this.notifyTextureListeners();
  }

  /** Commits what the stroke in progress has painted, without the tool's release action. */
  interruptStroke(): void {
    if (!this.active) return;
    const { tool, stroke } = this.active;
    this.active = null;
    const patch = this.buffer.commitPending();
    if (!patch) return;
    this.recordPatch(patch);
    if (tool.usesColor) this.store.dispatch(editorActions.addRecentColor(stroke.settings.color));
  }

  /** Returns false if there is nothing to undo. */
  undoEdit(): boolean {
    this.interruptStroke();
    const patch = this.getHistory().undoStack.at(-1);
    if (!patch) return false;
    this.buffer.applyPatch(patch, 'before');
    this.commitHistoryAction(editorActions.recordUndo({ skinId: this.skinId }));
    return true;
  }

  /** Returns false if there is nothing to redo. */
  redoEdit(): boolean {
    this.interruptStroke();
    const patch = this.getHistory().redoStack.at(-1);
    if (!patch) return false;
    this.buffer.applyPatch(patch, 'after');
    this.commitHistoryAction(editorActions.recordRedo({ skinId: this.skinId }));
    return true;
  }

  /** Records a whole-skin edit as one patch. */
  replaceTexture(texture: SkinTexture): void {
    this.interruptStroke();
    const patch = this.buffer.replaceTexture(texture);
    if (patch) this.recordPatch(patch);
  }

  /** Converts the arms to `model`, or restores the earlier pixels when switching straight back. */
  switchModel(model: SkinModel): void {
    this.interruptStroke();
    const texture = this.createSnapshot();
    if (model === texture.model) return;
    const { undoStack } = this.getHistory();
    let firstSwitchIndex = undoStack.length;
    while (firstSwitchIndex > 0 && isModelChange(undoStack[firstSwitchIndex - 1])) {
      firstSwitchIndex--;
    }
    // After an even number of consecutive switches, the texture is already the original one.
    const isSwitchingBack = (undoStack.length - firstSwitchIndex) % 2 === 1;
    if (isSwitchingBack) applyPatch(texture, undoStack[undoStack.length - 1], 'before');
    this.replaceTexture(isSwitchingBack ? texture : convertArms(texture, model));
  }

  /** Returns the last edit if it is a model switch that changed pixels. */
  findArmConversion(): Patch | null {
    const patch = this.getHistory().undoStack.at(-1);
    return patch && isModelChange(patch) && patch.entries.length > 0 ? patch : null;
  }

  /** If the last edit is a model switch, replaces it with one that changes no pixel. */
  revertArmConversion(): void {
    this.interruptStroke();
    const patch = this.findArmConversion();
    if (!patch) return;
    this.undoEdit();
    this.replaceTexture({ pixels: this.createSnapshot().pixels, model: patch.modelAfter });
  }

  private createToolContext(): ToolContext {
    const state = this.store.getState();
    const { layer, hiddenParts } = selectSession(state, this.skinId);
    return {
      settings: selectSettings(state),
      texture: this.buffer.committed,
      isFaceEditable: (face) => face.layer === layer && !hiddenParts.includes(face.bodyPart),
    };
  }

  private createStroke(context: ToolContext, startHit: PixelHit): Stroke {
    return {
      ...context,
      startHit,
      paintPixels: (pixelIndices, mapColor) => {
        for (const pixelIndex of applySymmetry(context, pixelIndices)) {
          this.buffer.writePixel(pixelIndex, mapColor);
        }
      },
      revertPixels: () => this.buffer.revertPending(),
      pickColor: (color) => {
        this.store.dispatch(editorActions.setColor(color));
        this.listeners.onColorPick();
      },
    };
  }

  private recordPatch(patch: Patch): void {
    const recordedPatch = { ...patch, id: nanoid() };
    this.commitHistoryAction(
      editorActions.recordPatch({ skinId: this.skinId, patch: recordedPatch }),
    );
  }

  private commitHistoryAction(action: UnknownAction): void {
    this.store.dispatch(action);
    // The save is requested first, so that a failure in a view cannot prevent it.
    this.listeners.onCommit();
    this.notifyTextureListeners();
  }

  private notifyTextureListeners(): void {
    if (this.notifiedRevision === this.buffer.revision) return;
    this.notifiedRevision = this.buffer.revision;
    this.textureListeners.forEach((listener) => listener());
  }
}
