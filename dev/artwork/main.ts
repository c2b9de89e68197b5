import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { format } from 'prettier';

import { createIconFiles } from './createIconFiles';
import { createMediaFiles } from './createMediaFiles';

async function writeFiles(
  outputDirectory: string,
  files: Record<string, Uint8Array | string>,
): Promise<void> {
  for (const [relativePath, content] of Object.entries(files)) {
    const filepath = path.join(outputDirectory, relativePath);
    await mkdir(path.dirname(filepath), { recursive: true });
    await writeFile(
      filepath,
      typeof content === 'string' ? await format(content, { filepath }) : content,
    );
  }
  console.log(`Wrote ${Object.keys(files).length} files to ${outputDirectory}`);
}

async function generateArtwork(): Promise<void> {
  await writeFiles(path.join(__dirname, '../media'), createMediaFiles());
  await writeFiles(path.join(__dirname, '../../assets'), createIconFiles());
}

void generateArtwork();
