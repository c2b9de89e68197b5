/** A pack is an octet stream, because systems append `.zip` to the name of an `application/zip`. */
export function getMimeType(fileName: string): string {
  if (fileName.endsWith('.png')) return 'image/png';
  return fileName.endsWith('.zip') ? 'application/zip' : 'application/octet-stream';
}
