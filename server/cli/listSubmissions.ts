import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { Submission, SubmissionResult } from './addSkins';
import { readImportIndex } from './readImportIndex';

/** Hidden files, macOS metadata, and the thumbnails of a copied media directory. */
const IGNORED_PATH_PATTERN = /\/(\.|__macosx\/|thumbs\/)/;
const INDEX_PATHS = ['/index.json', '/library/index.json'];

interface DirectoryListing {
  submissions: Submission[];
  /** Index items whose image is not in the directory. */
  failures: SubmissionResult[];
}

/** Returns a rooted path in which letter case, Unicode form and slash direction do not matter. */
function normalizePath(filePath: string): string {
  return path.posix.join('/', filePath.replaceAll('\\', '/')).normalize('NFC').toLowerCase();
}

/** The image may be under the backend's path, beside the index, or in a flat directory. */
function listImagePathCandidates(imagePath: string): string[] {
  const key = normalizePath(imagePath);
  return [key, `/library${key}`, key.replace(/^\/library\//, '/'), `/${path.posix.basename(key)}`];
}

/** Lists the index's items, in order, then every other PNG under `directory` as pending. */
export async function listSubmissions(directory: string): Promise<DirectoryListing> {
  const relativePaths = (await readdir(directory, { recursive: true }))
    .filter((relativePath) => !IGNORED_PATH_PATTERN.test(normalizePath(relativePath)))
    .sort();
  // Only listed files are ever opened, so an index cannot name one outside the directory.
  const filePaths = new Map<string, string[]>();
  for (const relativePath of relativePaths) {
    const key = normalizePath(relativePath);
    filePaths.set(key, [...(filePaths.get(key) ?? []), path.join(directory, relativePath)]);
  }
  const findFiles = (keys: string[]): string[] => keys.flatMap((key) => filePaths.get(key) ?? []);

  const [indexPath] = findFiles(INDEX_PATHS);
  const items = indexPath ? await readImportIndex(indexPath) : [];
  const submissions: Submission[] = [];
  const failures: SubmissionResult[] = [];
  for (const [itemIndex, item] of items.entries()) {
    const imagePath = String(item.imagePath ?? `skins/${item.id}.png`);
    const matches = findFiles(listImagePathCandidates(imagePath));
    // Where names differ only in case, the exact one wins.
    const filePath =
      matches.find((match) => path.basename(match) === path.win32.basename(imagePath)) ??
      matches.at(0);
    if (filePath) {
      const isApproved = /^\s*approved\s*$/i.test(String(item.status ?? 'approved'));
      submissions.push({ filePath, metadata: item, isApproved });
    } else {
      const reason = `item ${itemIndex + 1} has no file at imagePath ${imagePath}`;
      failures.push({ filePath: indexPath, outcome: 'failed', reason });
    }
  }

  const listedPaths = new Set(submissions.map(({ filePath }) => filePath));
  for (const filePath of [...filePaths.values()].flat()) {
    if (!/\.png$/i.test(filePath) || listedPaths.has(filePath)) continue;
    submissions.push({ filePath, metadata: {}, isApproved: false });
  }
  return { submissions, failures };
}
