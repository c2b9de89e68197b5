import type { SkinModel, SkinTexture } from '../skin/types';

export type PackVersion = [major: number, minor: number, patch: number];

export interface PackFields {
  name: string;
  creator: string;
  description: string;
}

export interface McpackEntry extends SkinTexture {
  id: string;
  localName: string;
}

/** What a .mcpack file holds. `entries` are in game order. */
export interface Mcpack extends PackFields {
  packUuid: string;
  skinsUuid: string;
  version: PackVersion;
  entries: McpackEntry[];
}

/** A stored entry. It owns its pixels, so it outlives its source skin. */
export interface PackEntry extends McpackEntry {
  /** The local skin that the texture was copied from. That skin may no longer exist. */
  sourceSkinId: string | null;
  /** The checksum that the source skin had when it was copied. */
  sourceChecksum: number | null;
  /** After a model change, the pixels that the entry had with the other model. */
  originalPixels: Uint8Array | null;
}

/** What the game uses to decide whether an import updates an installed pack. */
export interface PackIdentity {
  packUuid: string;
  skinsUuid: string;
  /** The version of the last export or of the imported file. */
  lastExportedVersion: PackVersion | null;
}

/** A stored pack. Its text is kept as typed, so it may be empty or too long to export. */
export interface SkinPack extends PackFields, PackIdentity {
  id: string;
  updatedAt: string;
  entries: PackEntry[];
}

/** A stored entry without its pixels. */
export interface EntryOutline {
  id: string;
  localName: string;
  model: SkinModel;
  /** `computeTextureChecksum` of the entry's own texture. */
  checksum: number;
  unpaintedCount: number;
  hasSourceChanged: boolean;
}

/** A stored pack without pixels, as the Pack Editor needs it. */
export interface PackOutline extends Omit<SkinPack, 'entries'> {
  /** Increases with every change to the pack's content. */
  revision: number;
  entries: EntryOutline[];
  damagedEntryCount: number;
}

export const COVER_ENTRY_COUNT = 4;

/** A stored pack, as lists need it. */
export interface PackSummary extends Pick<SkinPack, 'id' | 'name' | 'updatedAt'> {
  entryCount: number;
  /** The first entries, whose thumbnails represent the pack. */
  coverEntries: Pick<EntryOutline, 'id' | 'checksum'>[];
}

/** A local skin, which becomes the entry's source, or a texture that is not in My Skins. */
export type EntryInput = { skinId: string } | { name: string; texture: SkinTexture };

/** Typed text. `entryNames` is keyed by entry id. */
export interface PackTextChanges {
  fields?: Partial<PackFields>;
  entryNames?: Record<string, string>;
}
