import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { TEST_API_URL } from './testApiUrl';
import { REPOSITORY_ROOT } from './webBuild';
import { FAKE_PLAYERS } from '../dev/fakePlayerSkinSource';
import { LIBRARY_INDEX_PATH, parseLibraryIndex } from '../src/core/contracts/librarySkin';

const PLATFORMS = ['android', 'ios', 'web'];
const MEDIA_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/media');

function readFiles(directory: string): { filePath: string; content: Buffer }[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((relativePath) => path.join(directory, relativePath))
    .filter((filePath) => statSync(filePath).isFile())
    .map((filePath) => ({ filePath, content: readFileSync(filePath) }));
}

/** Minified bundles have no module paths, so `dev/` is recognized by its data. */
function listForbiddenStrings(): string[] {
  const indexText = readFileSync(path.join(MEDIA_DIRECTORY, LIBRARY_INDEX_PATH), 'utf8');
  return [
    ...parseLibraryIndex(JSON.parse(indexText)).map(({ imagePath }) => imagePath),
    ...FAKE_PLAYERS.map(({ id }) => id),
    TEST_API_URL,
    // Marks three's CommonJS entry, which uses Node APIs that a phone lacks.
    'THREE_CJS_DEPRECATED',
  ];
}

function listViolations(outputDirectory: string): string[] {
  const violations = PLATFORMS.filter(
    (platform) => readFiles(path.join(outputDirectory, '_expo/static/js', platform)).length === 0,
  ).map((platform) => `${outputDirectory} has no ${platform} bundle`);

  const forbiddenStrings = listForbiddenStrings();
  const mediaFiles = readFiles(MEDIA_DIRECTORY);
  for (const { filePath, content } of readFiles(outputDirectory)) {
    const match =
      forbiddenStrings.find((text) => content.includes(text)) ??
      mediaFiles.find((mediaFile) => mediaFile.content.equals(content))?.filePath;
    if (match) violations.push(`${filePath} contains ${match}`);
  }
  return violations;
}

const violations = listViolations(process.argv[2] ?? path.join(REPOSITORY_ROOT, 'dist/app'));
console.log(violations.join('\n') || 'The production bundles contain no development or test data.');
process.exitCode = violations.length > 0 ? 1 : 0;
