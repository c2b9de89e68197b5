import { SourceError } from './SourceError';
import type { BackendClient } from './types';
import { normalizeBaseUrl } from '../core/contracts/normalizeBaseUrl';

/** Longer than the 8 s after which screens offer Retry, so that a slow reply still arrives. */
const REQUEST_TIMEOUT_MS = 30_000;

type BodyReader<Body> = (response: Response) => Promise<Body>;

async function fetchBody<Body>(
  url: string,
  readBody: BodyReader<Body>,
  signal: AbortSignal,
): Promise<Body> {
  let status: number;
  try {
    // A redirect could lead to another host, so it counts as a refusal.
    const response = await fetch(url, { credentials: 'omit', redirect: 'manual', signal });
    if (response.status === 200) return await readBody(response);
    status = response.status;
  } catch (cause) {
    throw new SourceError('OFFLINE', `GET ${url} failed`, { cause });
  }
  const code = status === 404 ? 'NOT_FOUND' : 'UNAVAILABLE';
  throw new SourceError(code, `GET ${url} returned status ${status}`);
}

/**
 * Returns the app's only network client. It sends anonymous GET requests under `configuredUrl`,
 * which may have a path prefix. Without a valid URL, every request fails with `UNAVAILABLE`.
 */
export function createHttpClient(
  configuredUrl: string | undefined,
  timeoutMs = REQUEST_TIMEOUT_MS,
): BackendClient {
  const baseUrl = normalizeBaseUrl(configuredUrl ?? '');

  function resolveUrl(location: string): string {
    if (baseUrl === null) {
      throw new SourceError('UNAVAILABLE', `base URL must be HTTP(S), received ${configuredUrl}`);
    }
    if (location.startsWith('/')) return baseUrl + location;
    if (location.startsWith(`${baseUrl}/`)) return location;
    throw new SourceError('UNAVAILABLE', `location must be under ${baseUrl}, received ${location}`);
  }

  async function sendRequest<Body>(location: string, readBody: BodyReader<Body>): Promise<Body> {
    const url = resolveUrl(location);
    const controller = new AbortController();
    return new Promise((resolve, reject) => {
      // The timer rejects by itself: on Android, expo/fetch never settles an aborted body read.
      const timer = setTimeout(() => {
        reject(new SourceError('TIMEOUT', `GET ${url} exceeded ${timeoutMs} ms`));
        controller.abort();
      }, timeoutMs);
      fetchBody(url, readBody, controller.signal)
        .finally(() => clearTimeout(timer))
        .then(resolve, reject);
    });
  }

  return {
    fetchText: (location) => sendRequest(location, (response) => response.text()),
    fetchBytes: async (location) =>
      new Uint8Array(await sendRequest(location, (response) => response.arrayBuffer())),
  };
}
