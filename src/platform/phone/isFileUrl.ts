/** "Open with" delivers a `content:` URL on Android and a `file:` URL on iOS. */
export function isFileUrl(url: string): boolean {
  return /^(content|file):\/\//.test(url);
}
