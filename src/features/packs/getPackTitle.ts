import { createName } from '../../core/pack/packText';

/** A stored name is kept as typed, so it may be empty or very long. */
export function getPackTitle({ name }: { name: string }): string {
  return createName(name) || 'Untitled pack';
}
