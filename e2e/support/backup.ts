import type { Page } from '@playwright/test';

import { chooseFiles } from './files';
import { getSheetButton } from './locators';

/** From the About sheet, picks `bytes` as the backup to restore. */
export function chooseBackup(page: Page, bytes: Uint8Array) {
  return chooseFiles(getSheetButton(page, 'Restore a backup'), [
    { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) },
  ]);
}
