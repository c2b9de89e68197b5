import { addSkins } from './addSkins';
import { CurationError } from './CurationError';
import { formatSkin, printResult } from './output';
import { parseSkinMetadata } from './parseSkinMetadata';
import { renderSkinImages } from './skinFiles';
import { assertWithinLimit } from '../../src/core/limits';
import { decodePng } from '../../src/core/png/pngCodec';
import type { LibraryRepository, SkinRecord } from '../library/libraryRepository';

interface MetadataOptions {
  title?: string;
  tags?: string;
  model?: string;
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

/** Changes only the given fields. The served images depend on `model`, so they are rendered again. */
export async function updateSkinMetadata(
  repository: LibraryRepository,
  id: string,
  { title, tags, model }: Partial<SkinRecord>,
): Promise<void> {
  const sourcePng = model && (await repository.getSourcePng(id));
  const images = sourcePng && renderSkinImages({ pixels: decodePng(sourcePng).pixels, model });
  await repository.updateSkin(id, { title, tags, model, ...images });
}

export async function runUpdateCommand(
  repository: LibraryRepository,
  id: string,
  options: MetadataOptions,
): Promise<void> {
  const { title, tags, model } = parseSkinMetadata(options);
  if (!title && !tags && !model) throw new CurationError('pass --title, --tags or --model');
  await getSkins(repository, [id]);
  await updateSkinMetadata(repository, id, { title, tags, model });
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
