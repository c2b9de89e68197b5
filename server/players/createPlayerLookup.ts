import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';

import { createCoalescer } from '../createCoalescer';
import { createUpstreamClient } from './createUpstreamClient';
import { createLeaseRepository } from './leaseRepository';
import { createLookupCacheRepository, type LookupCacheEntry } from './lookupCacheRepository';
import { UpstreamError } from './UpstreamError';
import { type CachedProfile, type ResourceName, UPSTREAM_RESOURCES } from './upstreamResources';
import type { PlayerIdentity } from '../../src/core/contracts/playerProfile';
import type { Database } from '../database/openDatabase';
import type { ServerSettings } from '../settings';

const NOT_FOUND_TTL_SECONDS = 60;
const LEASE_POLL_INTERVAL_MS = 100;
/** Time for the queries around an upstream request. */
const LEASE_MARGIN_MS = 2000;

/**
 * Methods take validated, lowercase ids and return null for "not found". They reject with
 * `UpstreamError` if neither upstream nor the cache has an answer.
 */
interface PlayerLookup {
  getIdentity(name: string): Promise<PlayerIdentity | null>;
  getProfile(uuid: string): Promise<CachedProfile | null>;
  getTexture(hash: string): Promise<Buffer | null>;
}

interface LookupRequest {
  resourceName: ResourceName;
  id: string;
  key: string;
}

function parseCachedJson<Value>(body: Buffer | null): Value | null {
  return body && JSON.parse(body.toString());
}

export function createPlayerLookup(
  database: Database,
  settings: ServerSettings,
  logger: FastifyBaseLogger,
): PlayerLookup {
  const upstream = createUpstreamClient(database, settings);
  const cache = createLookupCacheRepository(database, settings.LOOKUP_CACHE_MAX_ROWS);
  const leases = createLeaseRepository(database);
  const leaseDurationMs = settings.UPSTREAM_TIMEOUT_MS + LEASE_MARGIN_MS;
  const coalesceLookup = createCoalescer<Buffer | null>();

  async function fetchIntoCache({ resourceName, id, key }: LookupRequest): Promise<void> {
    try {
      const body = await upstream.fetchResource(resourceName, id);
      const ttlSeconds = body ? UPSTREAM_RESOURCES[resourceName].ttlSeconds : NOT_FOUND_TTL_SECONDS;
      await cache.putEntry(key, body, ttlSeconds);
    } catch (error) {
      if (!(error instanceof UpstreamError)) throw error;
      logger.warn({ resourceName, reason: error.message }, 'upstream request failed');
    }
  }

  async function waitForRelease(key: string): Promise<void> {
    const deadlineMs = performance.now() + leaseDurationMs;
    do await sleep(LEASE_POLL_INTERVAL_MS);
    while (performance.now() < deadlineMs && (await leases.isLeased(key)));
  }

  /** One replica calls upstream; the others wait and then read its result. */
  async function refreshEntry(request: LookupRequest): Promise<LookupCacheEntry | undefined> {
    const { key } = request;
    if (await leases.acquireLease(key, leaseDurationMs)) {
      try {
        // The previous holder may have stored the entry since the caller read it.
        if (!(await cache.getEntry(key))?.isFresh) await fetchIntoCache(request);
      } finally {
        await leases.releaseLease(key);
      }
    } else {
      await waitForRelease(key);
    }
    return cache.getEntry(key);
  }

  function getBody(resourceName: ResourceName, id: string): Promise<Buffer | null> {
    const key = `${resourceName}/${id}`;
    return coalesceLookup(key, async () => {
      let entry = await cache.getEntry(key);
      if (!entry?.isFresh) entry = await refreshEntry({ resourceName, id, key });
      // An expired "not found" is no fallback: the name may have been registered since.
      if (entry && (entry.isFresh || entry.body)) return entry.body;
      throw new UpstreamError(`no ${resourceName} from upstream or the cache`);
    });
  }

  return {
    getIdentity: async (name) => parseCachedJson(await getBody('identity', name)),
    getProfile: async (uuid) => parseCachedJson(await getBody('profile', uuid)),
    getTexture: (hash) => getBody('texture', hash),
  };
}
