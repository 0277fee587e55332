import { HOUR, MINUTE, SECOND } from "../units.js";
import { PROVIDERS } from "./providers.js";

const FIRST_BACKOFF_MS = 30 * SECOND;
const LONGEST_BACKOFF_MS = 30 * MINUTE;

// Callers ask on the minute and a reply takes seconds, so without this a 5-minute feed
// would just miss its turn and be fetched every 6
const EARLY_MS = 15 * SECOND;

// Leeway for a cache that is merely between refreshes, and for small clock errors
const GRACE_MS = 10 * MINUTE;

/** The record of one more failure in a row, with the wait that the provider demands. */
export const nextFailure = (feed, previous, error, now) => {
    const rateLimited = error.status === 429 ? MINUTE : 0;
    const refused = error.status ? (PROVIDERS[feed.provider].refusedMs ?? 0) : 0;
    return {
        at: now,
        count: (previous?.count ?? 0) + 1,
        message: error.message,
        holdMs: Math.min(
            Math.max(
                rateLimited,
                refused,
                feed.failedGapMs ?? 0,
                error.retryAfterMs ?? 0
            ),
            24 * HOUR
        )
    };
};

/** The earliest time at which a cached feed may be asked for again, even on Retry. */
export const retryTime = (feed, { fetchedAt, failure }) => {
    const provider = PROVIDERS[feed.provider];
    return failure
        ? failure.at + Math.max(provider.retryGapMs, failure.holdMs)
        : fetchedAt + (feed.retryGapMs ?? provider.retryGapMs);
};

/** Whether to request a feed now: at its cadence, backing off after failures. */
export const isDue = (feed, entry, now, force) => {
    const lastTry = entry.failure?.at ?? entry.fetchedAt;
    // A try in the future means that the clock has been put back
    if (lastTry === null || lastTry > now) return true;
    if (now < retryTime(feed, entry)) return false;
    if (force) return true;
    const wait = entry.failure
        ? Math.min(FIRST_BACKOFF_MS * 2 ** (entry.failure.count - 1), LONGEST_BACKOFF_MS)
        : feed.refreshMs;
    return now >= lastTry + wait - EARLY_MS;
};

/**
 * Whether cached data can pass as current: `{ stale, frozen, asOf }`. A feed is frozen when
 * the times inside it have stopped or disagree with the clock, and `asOf` is then the last of them.
 */
export const freshness = (feed, { fetchedAt, dataTime, failure }, now) => {
    if (fetchedAt === null) return { stale: false, frozen: false, asOf: null };
    const outOfStep = (time) =>
        dataTime !== null && Math.abs(time - dataTime) > feed.frozenMs;
    const frozen = outOfStep(now);
    const frozenWhenFetched = frozen && outOfStep(fetchedAt);
    return {
        stale: frozen || failure !== null || now - fetchedAt > feed.refreshMs + GRACE_MS,
        frozen: frozenWhenFetched,
        asOf: frozenWhenFetched && dataTime > 0 ? dataTime : fetchedAt
    };
};
