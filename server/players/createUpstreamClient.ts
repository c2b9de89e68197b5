import { fetchUpstreamBody } from './fetchUpstreamBody';
import { createTokenBucketRepository } from './tokenBucketRepository';
import { UpstreamError } from './UpstreamError';
import { type ResourceName, UPSTREAM_RESOURCES } from './upstreamResources';
import type { Database } from '../database/openDatabase';
import type { ServerSettings } from '../settings';

interface UpstreamClient {
  /** Returns the validated body, or null for "not found". Rejects with `UpstreamError`. */
  fetchResource(resourceName: ResourceName, id: string): Promise<Buffer | null>;
}

/** Calls the public player API within its rate limit. */
export function createUpstreamClient(database: Database, settings: ServerSettings): UpstreamClient {
  const buckets = createTokenBucketRepository(database, settings.UPSTREAM_REQUESTS_PER_MINUTE);

  return {
    async fetchResource(resourceName, id) {
      const { tokenBucket, getUrl, parseBody } = UPSTREAM_RESOURCES[resourceName];
      if (!(await buckets.takeToken(tokenBucket))) {
        throw new UpstreamError(`token bucket ${tokenBucket} is empty or paused`);
      }
      const url = getUrl(id, settings);
      const body = await fetchUpstreamBody(url, settings.UPSTREAM_TIMEOUT_MS).catch(
        async (error: UpstreamError) => {
          const { retryAfterSeconds } = error;
          if (retryAfterSeconds > 0) await buckets.pauseBucket(tokenBucket, retryAfterSeconds);
          throw error;
        },
      );
      try {
        return body && parseBody(body, id);
      } catch {
        // A parser's message may quote the body, which names the player.
        throw new UpstreamError('malformed body');
      }
    },
  };
}
