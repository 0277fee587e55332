import { ALERT_FEEDS, createFeedCache, isLive, liveEvents } from "@aurora/core";

/** The Kp and flare feeds, through the same cache and readers as the phone's. */
export const createFeedsModel = ({ client, clock, log, origin }) => {
    const cache = createFeedCache({
        client,
        clock,
        origin,
        log: (line) => log.warn(line)
    });
    const entries = {};

    const refresh = async (key) => {
        entries[key] = await cache.refresh(key, undefined, { force: true });
        const reason = entries[key].failure?.message;
        if (reason) log.warn({ feed: key, reason }, "A feed failed");
    };

    return {
        /** Fetches every feed, and resolves to the live events. */
        poll: async () => {
            await Promise.all(Object.values(ALERT_FEEDS).flat().map(refresh));
            return liveEvents(entries, clock());
        },

        /** Whether each kind of alert has fresh data: `{ kp, flare }`. */
        freshKinds: () =>
            Object.fromEntries(
                Object.entries(ALERT_FEEDS).map(([kind, [key]]) => [
                    kind,
                    isLive(key, entries[key], clock())
                ])
            )
    };
};
