import { getOnlyRow, type Queryable } from '../database/pool';
import { ApiError } from '../http/apiError';

/** A fixed window that opens with its first hit. */
export interface RateLimit {
  key: Buffer;
  maxHitCount: number;
  windowSeconds: number;
}

/** Counts one hit atomically, and throws `rate_limited` if it exceeds `limit`. */
export async function consumeRateLimit(database: Queryable, limit: RateLimit): Promise<void> {
  const { rows } = await database.query<{ hit_count: number; remaining_seconds: number }>(
    `INSERT INTO rate_limits AS stored (key, hit_count, expires_at)
     VALUES ($1, 1, now() + make_interval(secs => $2))
     ON CONFLICT (key) DO UPDATE SET
       hit_count = CASE WHEN stored.expires_at > now() THEN stored.hit_count + 1 ELSE 1 END,
       expires_at =
         CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
     RETURNING hit_count, ceil(extract(epoch FROM expires_at - now()))::int AS remaining_seconds`,
    [limit.key, limit.windowSeconds],
  );
  const counter = getOnlyRow(rows);
  if (counter.hit_count > limit.maxHitCount) {
    throw new ApiError('rate_limited', { retryAfterSeconds: counter.remaining_seconds });
  }
}

/** Undoes one accepted hit. Refused hits, which count past `maxHitCount`, are dropped with it. */
export async function refundRateLimit(database: Queryable, limit: RateLimit): Promise<void> {
  await database.query(
    'UPDATE rate_limits SET hit_count = least(hit_count, $2) - 1 WHERE key = $1 AND hit_count > 0',
    [limit.key, limit.maxHitCount],
  );
}

export async function resetRateLimit(database: Queryable, limit: RateLimit): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE key = $1', [limit.key]);
}
