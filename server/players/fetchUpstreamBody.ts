import { UpstreamError } from './UpstreamError';

/** Applies after decompression. Skins and profiles are a few kilobytes. */
const MAX_BODY_BYTES = 128 * 1024;

async function readBoundedBody(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteLength = 0;
  for await (const chunk of response.body ?? []) {
    byteLength += chunk.length;
    if (byteLength > MAX_BODY_BYTES)
      throw new UpstreamError(`body exceeds ${MAX_BODY_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/**
 * Returns the body at `url`, or null for "not found". `timeoutMs` covers the body, and redirects
 * are not followed. Rejects with `UpstreamError`.
 */
export async function fetchUpstreamBody(url: string, timeoutMs: number): Promise<Buffer | null> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, { redirect: 'manual', signal });
    if (response.status === 200) return await readBoundedBody(response);
    await response.body?.cancel();
    if (response.status === 404 || response.status === 204) return null;
    const retryAfterSeconds = Number(response.headers.get('retry-after')) || 0;
    throw new UpstreamError(`status ${response.status}`, retryAfterSeconds);
  } catch (error) {
    if (error instanceof UpstreamError) throw error;
    if (signal.aborted) throw new UpstreamError(`no complete reply in ${timeoutMs} ms`);
    const { cause } = error as { cause?: NodeJS.ErrnoException };
    throw new UpstreamError(`connection failed with code ${cause?.code}`);
  }
}
