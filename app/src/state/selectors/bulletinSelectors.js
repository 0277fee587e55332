import { createSelector } from "@reduxjs/toolkit";

/** The cached Bulletins, newest first, each marked as `read` or not. */
export const selectBulletins = createSelector(
    [(state) => state.feeds.bulletins?.data, (state) => state.bulletins],
    (bulletins, { readUntil, readIds }) =>
        (bulletins ?? [])
            .map((bulletin) => ({
                ...bulletin,
                read:
                    bulletin.issuedAt <= (readUntil ?? Infinity) ||
                    readIds.includes(bulletin.id)
            }))
            .reverse()
);
