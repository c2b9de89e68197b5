import type { Database } from '../database/openDatabase';

const MAX_PAUSE_SECONDS = 600;

/** The rate limit on upstream requests, which all replicas share. */
interface TokenBucketRepository {
  /** Returns false if the bucket is empty or paused. */
  takeToken(bucketName: string): Promise<boolean>;
  pauseBucket(bucketName: string, durationSeconds: number): Promise<void>;
}

/** `$2` is both the capacity and the tokens per minute. */
const AVAILABLE_TOKENS = `least($2, bucket.token_count +
  $2 * greatest(0, extract(epoch FROM now() - bucket.refilled_at)) / 60)`;

/** Each bucket starts full and holds one minute's tokens. */
export function createTokenBucketRepository(
  { query }: Database,
  tokensPerMinute: number,
): TokenBucketRepository {
  return {
    async takeToken(bucketName) {
      const rows = await query(
        `INSERT INTO upstream_token_buckets AS bucket (name, token_count, refilled_at)
         VALUES ($1, $2::double precision - 1, now())
         ON CONFLICT (name) DO UPDATE
         SET token_count = ${AVAILABLE_TOKENS} - 1,
           refilled_at = greatest(now(), bucket.refilled_at)
         WHERE ${AVAILABLE_TOKENS} >= 1 AND bucket.paused_until <= now() RETURNING 1`,
        [bucketName, tokensPerMinute],
      );
      return rows.length > 0;
    },

    async pauseBucket(bucketName, durationSeconds) {
      await query(
        `UPDATE upstream_token_buckets SET paused_until = now() + make_interval(secs => $2)
         WHERE name = $1`,
        [bucketName, Math.min(durationSeconds, MAX_PAUSE_SECONDS)],
      );
    },
  };
}
