import type { SubmissionResult } from './addSkins';
import { normalizeLine } from '../../src/core/text/normalization';
import type { SkinRecord } from '../library/libraryRepository';

export function getStatus(skin: SkinRecord): 'approved' | 'pending' {
  return skin.approvedAt ? 'approved' : 'pending';
}

export function formatSkin(skin: SkinRecord): string {
  return [skin.id, getStatus(skin), skin.model, skin.title, skin.tags.join()].join('\t');
}

/** File names come from strangers, so `normalizeLine` removes their terminal control codes. */
export function printResult(result: SubmissionResult): void {
  if (result.outcome === 'added') {
    console.log(formatSkin(result.skin));
  } else if (result.outcome === 'failed') {
    console.error(normalizeLine(`${result.filePath}: ${result.reason}`));
  } else {
    const { id, title } = result.storedSkin;
    const status = getStatus(result.storedSkin);
    console.error(normalizeLine(`${result.filePath}: duplicate of ${id} ("${title}", ${status})`));
  }
}
