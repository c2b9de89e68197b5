import { addSkins, type SubmissionResult } from './addSkins';
import { CurationError } from './CurationError';
import { listSubmissions } from './listSubmissions';
import { parseSkinMetadata } from './parseSkinMetadata';
import { renderSkinImages } from './skinFiles';
import { assertWithinLimit } from '../../src/core/limits';
import { decodePng } from '../../src/core/png/pngCodec';
import { normalizeLine } from '../../src/core/text/normalization';
import type { LibraryRepository, SkinRecord } from '../library/libraryRepository';

const IMPORT_BATCH_SIZE = 100;

interface MetadataOptions {
  title?: string;
  tags?: string;
  model?: string;
}

function formatSkin({ id, approvedAt, model, title, tags }: SkinRecord): string {
  return [id, approvedAt ? 'approved' : 'pending', model, title, tags.join()].join('\t');
}

/** File names come from strangers, so `normalizeLine` removes their terminal control codes. */
function printResult(result: SubmissionResult): void {
  if (result.outcome === 'added') {
    console.log(formatSkin(result.skin));
  } else if (result.outcome === 'failed') {
    console.error(normalizeLine(`${result.filePath}: ${result.reason}`));
  } else {
    const { id, title, approvedAt } = result.skin;
    const status = approvedAt ? 'approved' : 'pending';
    console.error(normalizeLine(`${result.filePath}: duplicate of ${id} ("${title}", ${status})`));
  }
}

/** Throws unless every id exists, so that a mistyped id changes nothing. */
async function getSkins(repository: LibraryRepository, ids: string[]): Promise<SkinRecord[]> {
  const skins = await repository.findSkinsById(ids);
  const foundIds = new Set(skins.map(({ id }) => id));
  const missingIds = ids.filter((id) => !foundIds.has(id));
  if (missingIds.length > 0) throw new CurationError(`no skin has id ${missingIds.join(', ')}`);
  return skins;
}

async function printSkins(repository: LibraryRepository, ids: string[]): Promise<void> {
  for (const skin of await repository.findSkinsById(ids)) console.log(formatSkin(skin));
}

export async function runAddCommand(
  repository: LibraryRepository,
  filePath: string,
  { pending, ...metadata }: MetadataOptions & { pending?: boolean },
): Promise<void> {
  const [result] = await addSkins(repository, [{ filePath, metadata, isApproved: !pending }]);
  printResult(result);
  if (result.outcome !== 'added') process.exitCode = 1;
}

export async function runImportCommand(
  repository: LibraryRepository,
  directory: string,
): Promise<void> {
  const { submissions, failures } = await listSubmissions(directory);
  if (submissions.length + failures.length === 0) {
    throw new CurationError(`${directory} contains no PNG file`);
  }
  const counts = { approved: 0, pending: 0, duplicate: 0, failed: failures.length };
  failures.forEach(printResult);

  // One approval time for the whole import keeps the index's order in the library.
  const startTime = new Date().toISOString();
  for (let offset = 0; offset < submissions.length; offset += IMPORT_BATCH_SIZE) {
    const batch = submissions.slice(offset, offset + IMPORT_BATCH_SIZE);
    for (const result of await addSkins(repository, batch, startTime)) {
      printResult(result);
      if (result.outcome === 'added') counts[result.skin.approvedAt ? 'approved' : 'pending']++;
      else counts[result.outcome]++;
    }
    console.error(`Processed ${offset + batch.length}/${submissions.length} files`);
  }
  const summary = Object.entries(counts).map(([label, count]) => `${count} ${label}`);
  console.error(`Import finished: ${summary.join(', ')}`);
  if (counts.failed > 0) process.exitCode = 1;
}

export async function runListCommand(
  repository: LibraryRepository,
  { pending }: { pending?: boolean },
): Promise<void> {
  const skins = await repository.listSkins(pending ? { isApproved: false } : {});
  if (skins.length === 0) console.error('No skins');
  else console.log(skins.map(formatSkin).join('\n'));
}

export async function runApproveCommand(
  repository: LibraryRepository,
  ids: string[],
): Promise<void> {
  const pendingCount = (await getSkins(repository, ids)).filter((skin) => !skin.approvedAt).length;
  assertWithinLimit('librarySkinCount', (await repository.countApprovedSkins()) + pendingCount);
  await repository.approveSkins(ids);
  await printSkins(repository, ids);
}

export async function runUpdateCommand(
  repository: LibraryRepository,
  id: string,
  options: MetadataOptions,
): Promise<void> {
  const { title, tags, model } = parseSkinMetadata(options);
  if (!title && !tags && !model) throw new CurationError('pass --title, --tags or --model');
  await getSkins(repository, [id]);
  const sourcePng = model && (await repository.getSourcePng(id));
  const images = sourcePng && renderSkinImages({ pixels: decodePng(sourcePng).pixels, model });
  await repository.updateSkin(id, { title, tags, model, ...images });
  await printSkins(repository, [id]);
}

export async function runRemoveCommand(
  repository: LibraryRepository,
  ids: string[],
): Promise<void> {
  const skins = await getSkins(repository, ids);
  await repository.deleteSkins(ids);
  for (const { id, title } of skins) console.log(`Removed ${id} ("${title}")`);
}
