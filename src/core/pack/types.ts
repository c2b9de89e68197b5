import type { SkinTexture } from '../skin/types';

export type PackVersion = [major: number, minor: number, patch: number];

export interface McpackEntry extends SkinTexture {
  id: string;
  localName: string;
}

/** What a .mcpack file holds. `entries` are in game order. */
export interface Mcpack {
  packUuid: string;
  skinsUuid: string;
  version: PackVersion;
  name: string;
  creator: string;
  description: string;
  entries: McpackEntry[];
}
