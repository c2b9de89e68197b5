import { formatCount } from './formatting';
import { CodedError } from '../core/CodedError';
import { BYTES_PER_MEGABYTE, LimitExceededError, type LimitName, LIMITS } from '../core/limits';
import { InvalidDimensionsError } from '../core/skin/skinPng';

export interface ErrorDescription {
  title: string;
  detail?: string;
}

const DESCRIPTIONS: Record<string, ErrorDescription | undefined> = {
  INVALID_PNG: {
    title: 'Not a valid PNG',
    detail: 'The file is damaged or is another kind of picture.',
  },
  UNEXPECTED_ARCHIVE: {
    title: 'Not a single skin',
    detail: 'Open a pack from Packs, or restore a backup from About.',
  },
  UNREADABLE_FILE: {
    title: 'Could not open the file',
    detail: 'It may have been moved, or may still be downloading.',
  },
  INVALID_IMAGE: { title: 'Could not open the picture', detail: 'Choose a PNG or JPEG.' },
  IMAGE_TOO_LARGE: { title: 'Picture is too large', detail: 'The limit is 52 megapixels.' },
  STORAGE_UNAVAILABLE: {
    title: 'This browser cannot keep your skins',
    detail: 'Use an https address or localhost, outside private browsing.',
  },
  STORAGE_FULL: {
    title: 'Not enough space',
    detail: 'Free some space on this device, then try again.',
  },
  DAMAGED_RECORD: {
    title: 'This item is damaged',
    detail: 'It was left as it is. A backup may have a good copy.',
  },
  RECORD_NOT_FOUND: { title: 'Not on this device', detail: 'It may have been deleted.' },
  NEWER_SCHEMA: {
    title: 'Update the app',
    detail: 'A newer version saved your skins. They are safe, and will open after the update.',
  },
  DATABASE_IN_USE: {
    title: 'Already open in another tab',
    detail: 'Close the other tab, then reload this one.',
  },
  PERMISSION_DENIED: {
    title: 'No access to Photos',
    detail: 'Allow it in Settings, or use Share instead.',
  },
  NO_HANDLER_APP: {
    title: 'Minecraft did not open',
    detail: 'Check that it is installed, or use Save to device.',
  },
  BLANK_CAPTURE: {
    title: 'The picture came out empty',
    detail: 'Try again, or take a screenshot.',
  },
};

const FALLBACK_DESCRIPTION: ErrorDescription = {
  title: 'Something went wrong',
  detail: 'Please try again.',
};

function describeLimit(limitName: LimitName): ErrorDescription {
  const limit = LIMITS[limitName];
  if (limitName.endsWith('Count')) {
    return { title: 'Too many skins', detail: `The limit is ${formatCount(limit, 'skin')}.` };
  }
  const qualifiers: Partial<Record<LimitName, string>> = {
    inflatedFileBytes: ' for each file inside it',
    packTextFileBytes: ' for each text file inside it',
    backupFileBytes: ' for each file inside it',
    inflatedTotalBytes: ' when unpacked',
  };
  return {
    title: 'File is too large',
    detail: `The limit is ${limit / BYTES_PER_MEGABYTE} MB${qualifiers[limitName] ?? ''}.`,
  };
}

/** Returns the user's text for the error codes that several features share. */
export function describeError(error: unknown): ErrorDescription {
  if (error instanceof InvalidDimensionsError) {
    return {
      title: 'Must be 64×64 or 64×32',
      detail: `This file is ${error.width}×${error.height}.`,
    };
  }
  if (error instanceof LimitExceededError) return describeLimit(error.limitName);
  return (error instanceof CodedError && DESCRIPTIONS[error.code]) || FALLBACK_DESCRIPTION;
}
