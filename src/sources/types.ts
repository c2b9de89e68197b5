import type { LibrarySkin } from '../core/contracts/librarySkin';
import type { SkinModel } from '../core/skin/types';

/**
 * Reads from the backend. A location is a path from its base URL, starting with `/`, or a full URL
 * under the base URL. Methods reject with `SourceError`.
 */
export interface BackendClient {
  fetchText(location: string): Promise<string>;
  fetchBytes(location: string): Promise<Uint8Array>;
}

/** Read-only access to the public library. Methods reject with `SourceError`. */
export interface LibrarySource {
  /** Returns the approved skins. Malformed items are omitted; too many are `LIMIT_EXCEEDED`. */
  fetchIndex(): Promise<LibrarySkin[]>;
  /** Returns the PNG at a skin's `imagePath` or `thumbPath`. */
  fetchImage(path: string): Promise<Uint8Array>;
}

export interface PlayerSkinResult {
  /** 32 lowercase hex digits. */
  uuid: string;
  name: string;
  textureUrl: string;
  model: SkinModel;
}

/** Read-only access to players' skins. Methods reject with `SourceError`. */
export interface PlayerSkinSource {
  /** Returns the UUID, as 32 lowercase hex digits, of the player called `name` in any case. */
  fetchUuid(name: string): Promise<string>;
  fetchPlayerSkin(uuid: string): Promise<PlayerSkinResult>;
  fetchTexture(textureUrl: string): Promise<Uint8Array>;
}

/** What an entry point hands to the app. */
export interface Sources {
  librarySource: LibrarySource;
  playerSkinSource: PlayerSkinSource;
  /** Names that Player Lookup offers as examples. */
  examplePlayerNames?: readonly string[];
}
