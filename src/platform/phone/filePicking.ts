import { File } from 'expo-file-system';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { createPhoneInputFile } from './createPhoneInputFile';
import { discardPath } from './fileWriting';
import { DOCUMENT_TYPES, pickDocuments } from '../pickDocuments';
import { throwUnreadableFileError } from '../PlatformError';
import { scaleImage } from '../scaleImage';
import type { ImageOrigin, InputFile } from '../types';

async function pickPhotos(allowsMultipleSelection: boolean): Promise<ImagePickerAsset[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection,
    orderedSelection: true,
    // Any other value of these three re-encodes the file, which changes its pixels.
    allowsEditing: false,
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  }).catch(throwUnreadableFileError);
  return assets ?? [];
}

async function pickFiles(type: string[], multiple: boolean): Promise<InputFile[]> {
  // Android reads in place, so a huge file is never copied and an unreadable one fails alone.
  const isTemporary = Platform.OS !== 'android';
  const assets = await pickDocuments({ type, multiple, copyToCacheDirectory: isTemporary });
  return assets.map(({ name, uri }) => createPhoneInputFile({ name, uri, isTemporary }));
}

export async function pickPngFiles(origin: ImageOrigin): Promise<InputFile[]> {
  if (origin === 'files') return pickFiles(DOCUMENT_TYPES.png, true);
  const assets = await pickPhotos(true);
  return assets.map(({ fileName, uri }) =>
    createPhoneInputFile({
      name: fileName ?? undefined,
      uri,
      isTemporary: uri.startsWith('file:'),
    }),
  );
}

export async function pickArchive(): Promise<InputFile | null> {
  const [file = null] = await pickFiles(DOCUMENT_TYPES.archive, false);
  return file;
}

export async function pickScaledImage(
  origin: ImageOrigin,
  maxSidePx: number,
): Promise<Uint8Array | null> {
  const [asset] =
    origin === 'photos'
      ? await pickPhotos(false)
      : await pickDocuments({ type: DOCUMENT_TYPES.image, copyToCacheDirectory: true });
  if (!asset) return null;
  try {
    const scaledFile = new File(await scaleImage(asset.uri, maxSidePx));
    return await scaledFile.bytes().finally(() => discardPath(scaledFile));
  } finally {
    if (asset.uri.startsWith('file:')) discardPath(new File(asset.uri));
  }
}
