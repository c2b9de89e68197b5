import { PlatformError } from './PlatformError';
import type { InputFile } from './types';
import { CodedError } from '../core/CodedError';
import { assertWithinLimit } from '../core/limits';

/** A DOM `File`, or a `File` from expo-file-system. */
type FileContent = Pick<Blob, 'size' | 'arrayBuffer'>;

export function createInputFile(name: string, content: FileContent): InputFile {
  return {
    name,
    async readBytes(limitName) {
      try {
        assertWithinLimit(limitName, content.size);
        const bytes = new Uint8Array(await content.arrayBuffer());
        // An Android content provider need not report a size.
        assertWithinLimit(limitName, bytes.length);
        return bytes;
      } catch (cause) {
        if (cause instanceof CodedError) throw cause;
        throw new PlatformError('UNREADABLE_FILE', `reading ${name} failed: ${String(cause)}`, {
          cause,
        });
      }
    },
  };
}
