import path from 'node:path';

import { parseSkinMetadata } from './parseSkinMetadata';
import { computeContentHash, readSkinFile, renderSkinImages } from './skinFiles';
import { hasErrorCode } from '../../src/core/CodedError';
import { assertWithinLimit } from '../../src/core/limits';
import { encodePng } from '../../src/core/png/pngCodec';
import { createSkinName } from '../../src/core/skin/localSkin';
import { TEXTURE_SIZE } from '../../src/core/skin/pixels';
import type { LibraryRepository, NewSkinRecord, SkinRecord } from '../library/libraryRepository';
import { createSkinId } from '../library/skinId';

export interface Submission {
  filePath: string;
  /** Unvalidated fields; see `parseSkinMetadata`. */
  metadata: object;
  isApproved: boolean;
}

export type SubmissionResult = { filePath: string } & (
  | { outcome: 'added'; skin: SkinRecord }
  | {
      outcome: 'duplicate';
      skin: SkinRecord;
      storedSkin: SkinRecord;
      metadata: Partial<SkinRecord>;
    }
  | { outcome: 'failed'; reason: string }
);

interface Candidate {
  filePath: string;
  /** The fields that the curator gave, without defaults. */
  metadata: Partial<SkinRecord>;
  skin: SkinRecord;
  pixels: Uint8Array;
  contentHash: string;
}

async function readCandidate(submission: Submission, currentTime: string): Promise<Candidate> {
  const { filePath, isApproved } = submission;
  const metadata = parseSkinMetadata(submission.metadata);
  const texture = await readSkinFile(filePath);
  const contentHash = computeContentHash(texture);
  const skin = {
    id: metadata.id ?? createSkinId(contentHash),
    title: metadata.title ?? createSkinName(path.parse(filePath).name.replace(/[_-]+/g, ' ')),
    tags: metadata.tags ?? [],
    model: metadata.model ?? texture.model,
    approvedAt: isApproved ? (metadata.approvedAt ?? currentTime) : null,
  };
  return { filePath, metadata, skin, pixels: texture.pixels, contentHash };
}

function renderRecord({ skin, pixels, contentHash }: Candidate): NewSkinRecord {
  return {
    ...skin,
    ...renderSkinImages({ pixels, model: skin.model }),
    contentHash,
    sourcePng: encodePng({ width: TEXTURE_SIZE, height: TEXTURE_SIZE, pixels }),
  };
}

async function storeCandidates(
  repository: LibraryRepository,
  candidates: Candidate[],
): Promise<SubmissionResult[]> {
  const contentHashes = candidates.map(({ contentHash }) => contentHash);
  // Known skins are not rendered, so an interrupted import resumes quickly.
  const knownSkins = await repository.findSkinsByContentHash(contentHashes);
  const newCandidates = candidates.filter(
    ({ contentHash }, index) =>
      !knownSkins.has(contentHash) && contentHashes.indexOf(contentHash) === index,
  );
  const approvedCount = newCandidates.filter(({ skin }) => skin.approvedAt).length;
  assertWithinLimit('librarySkinCount', (await repository.countApprovedSkins()) + approvedCount);

  const insertedIds = await repository.insertSkins(newCandidates.map(renderRecord));
  const storedSkins = await repository.findSkinsByContentHash(contentHashes);
  return candidates.map((candidate) => {
    const { filePath, metadata, skin } = candidate;
    const storedSkin = storedSkins.get(candidate.contentHash);
    if (!storedSkin) {
      return { filePath, outcome: 'failed', reason: `id ${skin.id} belongs to another image` };
    }
    return insertedIds.has(skin.id) && newCandidates.includes(candidate)
      ? { filePath, outcome: 'added', skin }
      : { filePath, outcome: 'duplicate', skin, storedSkin, metadata };
  });
}

/** Stores one batch in one statement. An invalid submission does not stop the others. */
export async function addSkins(
  repository: LibraryRepository,
  submissions: Submission[],
  currentTime = new Date().toISOString(),
): Promise<SubmissionResult[]> {
  const candidates: Candidate[] = [];
  const failures: SubmissionResult[] = [];
  for (const submission of submissions) {
    try {
      candidates.push(await readCandidate(submission, currentTime));
    } catch (error) {
      const { message } = error as Error;
      const reason = hasErrorCode(error, 'INVALID_PNG') ? `not a valid PNG (${message})` : message;
      failures.push({ filePath: submission.filePath, outcome: 'failed', reason });
    }
  }
  return [...failures, ...(await storeCandidates(repository, candidates))];
}
