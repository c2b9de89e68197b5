import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';

import { PlatformError } from './PlatformError';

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
  try {
    // With `base64`, the browser reads each file in full before its size can be checked.
    const { assets } = await getDocumentAsync({ ...options, base64: false });
    return assets ?? [];
  } catch (cause) {
    throw new PlatformError('UNREADABLE_FILE', `getDocumentAsync failed: ${String(cause)}`, {
      cause,
    });
  }
}
