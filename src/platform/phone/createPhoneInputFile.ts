import { File } from 'expo-file-system';

import { discardPath } from './fileWriting';
import { createInputFile } from '../createInputFile';
import type { InputFile } from '../types';

interface FileLocation {
  name?: string;
  uri: string;
  /** Whether `uri` is a copy that was made for the app. Reading deletes such a copy. */
  isTemporary: boolean;
}

export function createPhoneInputFile({
  name = 'Skin.png',
  uri,
  isTemporary,
}: FileLocation): InputFile {
  const file = new File(uri);
  const inputFile = createInputFile(name, file);
  if (!isTemporary) return inputFile;
  return {
    name,
    readBytes: (limitName) => inputFile.readBytes(limitName).finally(() => discardPath(file)),
  };
}
