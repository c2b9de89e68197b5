import { StorageError } from '../StorageError';

/** A file of this size cannot hold a table. */
const SQLITE_PAGE_BYTES = 4096;

interface StoredFile {
  directory: FileSystemDirectoryHandle;
  handle: FileSystemFileHandle;
}

async function openRootDirectory(): Promise<FileSystemDirectoryHandle> {
  try {
    return await navigator.storage.getDirectory();
  } catch (cause) {
    // It is missing on a plain HTTP origin, and in some browsers' private windows.
    throw new StorageError('STORAGE_UNAVAILABLE', 'the origin has no private file system', {
      cause,
    });
  }
}

async function listFiles(directory: FileSystemDirectoryHandle): Promise<StoredFile[]> {
  const files: StoredFile[] = [];
  for await (const handle of directory.values()) {
    if (handle.kind === 'file') files.push({ directory, handle });
    else files.push(...(await listFiles(handle)));
  }
  return files;
}

/**
 * expo-sqlite creates its pool of files only when it finds none. If the first launch is closed after
 * one file, no file is left for the journal, and no transaction can ever begin.
 */
async function deleteIncompletePool(root: FileSystemDirectoryHandle): Promise<void> {
  const files = await listFiles(root);
  if (files.length !== 1) return;
  const [{ directory, handle }] = files;
  if ((await handle.getFile()).size <= SQLITE_PAGE_BYTES) await directory.removeEntry(handle.name);
}

/** Rejects with `STORAGE_UNAVAILABLE`. */
export async function prepareOriginStorage(): Promise<void> {
  // Deletion fails, as it should, while another tab has the file open.
  await deleteIncompletePool(await openRootDirectory()).catch(() => undefined);
}
