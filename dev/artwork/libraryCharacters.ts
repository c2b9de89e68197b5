import type { LibraryCharacter } from './character';
import { boltBot } from './characters/boltBot';
import { burgerBuddy } from './characters/burgerBuddy';
import { calicoCat } from './characters/calicoCat';
import { captainCoral } from './characters/captainCoral';
import { cosmicTourist } from './characters/cosmicTourist';
import { deepDiver } from './characters/deepDiver';
import { doctorNoor } from './characters/doctorNoor';
import { emberKnight } from './characters/emberKnight';
import { fireChief } from './characters/fireChief';
import { forestRanger } from './characters/forestRanger';
import { frogHoodie } from './characters/frogHoodie';
import { frostMage } from './characters/frostMage';
import { galaxyDream } from './characters/galaxyDream';
import { honeyBee } from './characters/honeyBee';
import { jadeDragon } from './characters/jadeDragon';
import { kickflip } from './characters/kickflip';
import { midnightNinja } from './characters/midnightNinja';
import { moonWitch } from './characters/moonWitch';
import { neonDj } from './characters/neonDj';
import { paintSplash } from './characters/paintSplash';
import { pumpkinPatch } from './characters/pumpkinPatch';
import { redPanda } from './characters/redPanda';
import { sharkSuit } from './characters/sharkSuit';
import { snowPenguin } from './characters/snowPenguin';
import { sprinkleCone } from './characters/sprinkleCone';
import { starPilot } from './characters/starPilot';
import { stormViking } from './characters/stormViking';
import { strawberryMilk } from './characters/strawberryMilk';
import { sunMummy } from './characters/sunMummy';
import { toadstoolSprite } from './characters/toadstoolSprite';
import { topStriker } from './characters/topStriker';
import { turboTiger } from './characters/turboTiger';
import { velvetVampire } from './characters/velvetVampire';

/** In display order. */
export const LIBRARY_CHARACTERS: LibraryCharacter[] = [
  emberKnight,
  frogHoodie,
  moonWitch,
  boltBot,
  redPanda,
  neonDj,
  starPilot,
  toadstoolSprite,
  snowPenguin,
  galaxyDream,
  jadeDragon,
  strawberryMilk,
  midnightNinja,
  captainCoral,
  sharkSuit,
  pumpkinPatch,
  paintSplash,
  deepDiver,
  calicoCat,
  stormViking,
  frostMage,
  kickflip,
  burgerBuddy,
  forestRanger,
  sunMummy,
  honeyBee,
  fireChief,
  velvetVampire,
  turboTiger,
  doctorNoor,
  sprinkleCone,
  topStriker,
  cosmicTourist,
];
