import type { LibraryCharacter } from './character';
import { boltBot } from './characters/boltBot';
import { burgerBuddy } from './characters/burgerBuddy';
import { captainCoral } from './characters/captainCoral';
import { emberKnight } from './characters/emberKnight';
import { forestRanger } from './characters/forestRanger';
import { frogHoodie } from './characters/frogHoodie';
import { frostMage } from './characters/frostMage';
import { honeyBee } from './characters/honeyBee';
import { jadeDragon } from './characters/jadeDragon';
import { kickflip } from './characters/kickflip';
import { midnightNinja } from './characters/midnightNinja';
import { moonWitch } from './characters/moonWitch';
import { neonDj } from './characters/neonDj';
import { pumpkinJack } from './characters/pumpkinJack';
import { redPanda } from './characters/redPanda';
import { sharkSuit } from './characters/sharkSuit';
import { starPilot } from './characters/starPilot';
import { strawberryMilk } from './characters/strawberryMilk';
import { toadstoolSprite } from './characters/toadstoolSprite';

/** In display order. */
export const LIBRARY_CHARACTERS: LibraryCharacter[] = [
  emberKnight,
  moonWitch,
  frogHoodie,
  starPilot,
  redPanda,
  neonDj,
  toadstoolSprite,
  boltBot,
  captainCoral,
  pumpkinJack,
  frostMage,
  jadeDragon,
  sharkSuit,
  forestRanger,
  honeyBee,
  burgerBuddy,
  midnightNinja,
  kickflip,
  strawberryMilk,
];
