import type { SkinTexture } from './types';

/** A skin from any source, with the name that a copy or a file of it gets. */
export interface NamedTexture extends SkinTexture {
  name: string;
}
