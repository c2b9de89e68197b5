import type { SkinModel } from '../skin/types';

/** One item of `/library/index.json`. */
export interface LibrarySkin {
  id: string;
  title: string;
  tags: string[];
  model: SkinModel;
  imagePath: string;
  thumbPath: string;
  status: 'approved';
  approvedAt: string;
}
