import type { LibraryCharacter } from './character';
import { emberKnight } from './characters/emberKnight';
import { frogHoodie } from './characters/frogHoodie';
import { moonWitch } from './characters/moonWitch';
import { neonDj } from './characters/neonDj';
import { redPanda } from './characters/redPanda';
import { starPilot } from './characters/starPilot';

/** In display order. */
export const LIBRARY_CHARACTERS: LibraryCharacter[] = [
  emberKnight,
  moonWitch,
  frogHoodie,
  starPilot,
  redPanda,
  neonDj,
];
