import { readFile } from 'node:fs/promises';

import type { Locator } from '@playwright/test';
import { PNG } from 'pngjs';

export interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createPngFile(name: string, pixels: Uint8Array, width = 64): FilePayload {
  const png = new PNG({ width, height: pixels.length / 4 / width });
  png.data.set(pixels);
  return { name, mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

/** Taps `trigger` and answers the file picker that it opens. */
export async function chooseFiles(trigger: Locator, files: FilePayload[]) {
  const [chooser] = await Promise.all([trigger.page().waitForEvent('filechooser'), trigger.tap()]);
  await chooser.setFiles(files);
}

/** Taps `trigger` and returns the file that it downloads. */
export async function downloadFile(trigger: Locator): Promise<FilePayload> {
  const [download] = await Promise.all([trigger.page().waitForEvent('download'), trigger.tap()]);
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
}
