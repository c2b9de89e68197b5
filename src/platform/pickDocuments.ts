import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';

import { throwUnreadableFileError } from './PlatformError';

export const DOCUMENT_TYPES = {
  png: ['image/png'],
  image: ['image/png', 'image/jpeg'],
  /** No system has a dependable MIME type for `.mcpack`. */
  archive: ['*/*'],
};

interface PickOptions {
  type: string[];
  multiple?: boolean;
  copyToCacheDirectory?: boolean;
}

/** Opens the system's file picker. Cancellation gives an empty list. */
export async function pickDocuments(options: PickOptions): Promise<DocumentPickerAsset[]> {
  // With `base64`, the browser reads each file in full before its size can be checked.
  const result = await getDocumentAsync({ ...options, base64: false }).catch(
    throwUnreadableFileError,
  );
  return result.assets ?? [];
}
