import { addSkins, type SubmissionResult } from './addSkins';
import { runApproveCommand, updateSkinMetadata } from './commands';
import { CurationError } from './CurationError';
import { listSubmissions } from './listSubmissions';
import { getStatus, printResult } from './output';
import type { LibraryRepository } from '../library/libraryRepository';

const BATCH_SIZE = 100;

export async function runImportCommand(
  repository: LibraryRepository,
  directory: string,
): Promise<void> {
  const { submissions, failures } = await listSubmissions(directory);
  if (submissions.length + failures.length === 0) {
    throw new CurationError(`${directory} contains no PNG file`);
  }
  const counts = { approved: 0, pending: 0, duplicate: 0, failed: 0 };

  async function processResults(results: SubmissionResult[]): Promise<void> {
    const idsToApprove = new Set<string>();
    for (const result of results) {
      if (
        result.outcome === 'duplicate' &&
        result.skin.approvedAt &&
        !result.storedSkin.approvedAt
      ) {
        // The index now lists a file that an earlier import left pending.
        await updateSkinMetadata(repository, result.storedSkin.id, result.metadata);
        idsToApprove.add(result.storedSkin.id);
      } else {
        printResult(result);
        counts[result.outcome === 'added' ? getStatus(result.skin) : result.outcome]++;
      }
    }
    if (idsToApprove.size > 0) await runApproveCommand(repository, [...idsToApprove]);
    counts.approved += idsToApprove.size;
  }

  await processResults(failures);
  // One approval time for the whole import keeps the index's order in the library.
  const startTime = new Date().toISOString();
  for (let offset = 0; offset < submissions.length; offset += BATCH_SIZE) {
    const batch = submissions.slice(offset, offset + BATCH_SIZE);
    await processResults(await addSkins(repository, batch, startTime));
    console.error(`Processed ${offset + batch.length}/${submissions.length} files`);
  }
  const summary = Object.entries(counts).map(([label, count]) => `${count} ${label}`);
  console.error(`Import finished: ${summary.join(', ')}`);
  if (counts.failed > 0) process.exitCode = 1;
}
