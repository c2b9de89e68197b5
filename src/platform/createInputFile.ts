import { throwUnreadableFileError } from './PlatformError';
import type { InputFile } from './types';
import { assertWithinLimit } from '../core/limits';

/** A DOM `File`, or a `File` from expo-file-system. */
type FileContent = Pick<Blob, 'size' | 'arrayBuffer'>;

export function createInputFile(name: string, content: FileContent): InputFile {
  return {
    name,
    async readBytes(limitName) {
      assertWithinLimit(limitName, content.size);
      const bytes = new Uint8Array(await content.arrayBuffer().catch(throwUnreadableFileError));
      // An Android content provider need not report a size.
      assertWithinLimit(limitName, bytes.length);
      return bytes;
    },
  };
}
