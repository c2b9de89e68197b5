import { SourceError } from './SourceError';
import type { BackendClient } from './types';
import { MalformedReplyError } from '../core/contracts/MalformedReplyError';
import { InvalidPngError, readPngDimensions, scanPngChunks } from '../core/png/pngChunks';

const MALFORMED_BODY_ERRORS = [SyntaxError, MalformedReplyError, InvalidPngError];

function parseReply<Value>(location: string, parseBody: () => Value): Value {
  try {
    return parseBody();
  } catch (cause) {
    if (!MALFORMED_BODY_ERRORS.some((errorClass) => cause instanceof errorClass)) throw cause;
    throw new SourceError('UNAVAILABLE', `GET ${location} returned a malformed body`, { cause });
  }
}

export async function fetchJson<Value>(
  client: BackendClient,
  location: string,
  parseBody: (body: unknown) => Value,
): Promise<Value> {
  const text = await client.fetchText(location);
  return parseReply(location, () => parseBody(JSON.parse(text)));
}

/** Checks the chunk structure, so that a Wi-Fi sign-in page is never cached as an image. */
export async function fetchPng(client: BackendClient, location: string): Promise<Uint8Array> {
  const bytes = await client.fetchBytes(location);
  return parseReply(location, () => {
    readPngDimensions(bytes);
    scanPngChunks(bytes);
    return bytes;
  });
}
