import type { InvalidPackReason } from '../../core/pack/InvalidPackError';
import type { CopyReason } from '../../core/pack/packIdentity';
import type { OmittedFeature, ParsedMcpack, SkippedEntry } from '../../core/pack/parseMcpack';
import { truncateCodePoints } from '../../core/text/normalization';
import type { ErrorDescription } from '../../ui/describeError';
import { formatCount } from '../../ui/formatting';
import { describeAdjustments } from '../skin-import';

const MAX_EXCERPT_LENGTH = 60;

const FEATURE_DESCRIPTIONS: Record<OmittedFeature, string> = {
  customGeometry: 'Custom shapes (these skins become Classic or Slim)',
  capes: 'Capes',
  animations: 'Animations',
  lockedSkins: 'Marketplace settings',
  otherLanguages: 'Names in other languages',
  packIcon: 'The pack icon',
  otherPacks: 'Other packs in the same file',
};

const COPY_DESCRIPTIONS: Record<CopyReason, string> = {
  incomplete: 'This becomes a separate copy, so it never replaces the full pack in the game.',
  invalidIdentity: 'The pack’s ID or version is not valid, so this becomes a separate copy.',
  alreadyStored: 'You already have this pack, so this becomes a separate copy.',
};

export function describeInvalidPack(reason: InvalidPackReason): ErrorDescription {
  switch (reason.kind) {
    case 'invalidArchive':
      return {
        title: 'Not a skin pack',
        detail: 'The file is damaged, has a password, or is not a .mcpack or .zip.',
      };
    case 'notSkinPack':
      return {
        title: 'Not a skin pack',
        detail: 'It has no skins.json. It may be a resource pack, an add-on or a world.',
      };
    case 'backup':
      return { title: 'This is a backup', detail: 'Open About, then choose Restore a backup.' };
    case 'nestedArchive':
      return { title: 'The pack is inside this file', detail: 'Unzip it, then open the .mcpack.' };
    case 'missingSkinList':
      return { title: 'This pack is damaged', detail: 'skins.json has no list of skins.' };
    case 'invalidEncoding':
      return {
        title: 'Could not read this pack',
        detail: `${reason.fileName} must be saved as UTF-8.`,
      };
    case 'invalidJson':
      return {
        title: 'This pack is damaged',
        detail: `${reason.fileName} has a mistake on line ${reason.lineNumber}.`,
      };
  }
}

export function describeImportOutcome(copyReason: CopyReason | null): string {
  return copyReason
    ? COPY_DESCRIPTIONS[copyReason]
    : 'Exporting it later updates the same pack in the game.';
}

function describeSkipReason(entry: SkippedEntry): string {
  switch (entry.reason) {
    case 'missingTexture':
      return 'The picture is missing.';
    case 'invalidTexture':
      return 'Not a valid PNG.';
    case 'unsupportedSize':
      return `Must be 64×64 or 64×32, but is ${entry.width}×${entry.height}.`;
  }
}

function createExcerpt(text: string): string {
  const excerpt = truncateCodePoints(text, MAX_EXCERPT_LENGTH);
  return excerpt === text ? `“${text}”` : `“${excerpt}…”`;
}

/** Lists each difference between the file and what the app would store. */
export function listImportChanges(parsed: ParsedMcpack): { title: string; lines: string[] }[] {
  const { skippedEntries, omittedFeatures, changedTexts, adjustedEntries } = parsed;
  return [
    {
      title: `${formatCount(skippedEntries.length, 'skin')} skipped`,
      lines: skippedEntries.map((entry) => `${entry.localName}: ${describeSkipReason(entry)}`),
    },
    { title: 'Left out', lines: omittedFeatures.map((feature) => FEATURE_DESCRIPTIONS[feature]) },
    {
      title: 'Changed text',
      lines: changedTexts.map(({ before, after }) => `${createExcerpt(before)} becomes “${after}”`),
    },
    {
      title: 'Changed pixels',
      lines: adjustedEntries.map((entry) => `${entry.localName}: ${describeAdjustments([entry])}`),
    },
  ].filter(({ lines }) => lines.length > 0);
}
