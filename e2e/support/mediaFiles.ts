import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PNG } from 'pngjs';

import { REPOSITORY_ROOT } from '../../scripts/webBuild';

/** Returns the RGBA pixels of a PNG under `dev/media`. */
export function readMediaPixels(mediaPath: string) {
  return PNG.sync.read(readFileSync(path.join(REPOSITORY_ROOT, 'dev/media', mediaPath))).data;
}
