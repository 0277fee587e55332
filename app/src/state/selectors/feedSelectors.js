import { MINUTE } from "@aurora/core";

// The FeedClient's word for a request that reached nobody
const UNREACHABLE = "No connection";

/** Whether the phone seems offline: a feed was unreachable, and none answered around then or since. */
export const selectOffline = (state) => {
    const entries = Object.values(state.feeds);
    const answeredAt = Math.max(0, ...entries.map((entry) => entry.fetchedAt ?? 0));
    return entries.some(
        ({ failure }) =>
            failure?.message === UNREACHABLE && failure.at > answeredAt + MINUTE
    );
};
