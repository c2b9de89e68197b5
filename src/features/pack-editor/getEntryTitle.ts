import { createName } from '../../core/pack/packText';

/** A stored name is kept as typed, so it may be empty or very long. */
export function getEntryTitle({ localName }: { localName: string }): string {
  return createName(localName) || 'Unnamed skin';
}
