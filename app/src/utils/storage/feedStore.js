import { withDatabase } from "./database";

/** The feed cache's rows. Records and their CacheMeta share a row, so they are written as one. */
export const feedStore = {
    get: async (feedKey) => {
        const row = await withDatabase((db) =>
            db.getFirstAsync(
                "SELECT meta, data FROM feedCache WHERE feedKey = ?",
                feedKey
            )
        );
        return row && { ...JSON.parse(row.meta), data: JSON.parse(row.data) };
    },

    put: (feedKey, { data, ...meta }) =>
        withDatabase((db) =>
            db.runAsync(
                "INSERT OR REPLACE INTO feedCache VALUES (?, ?, ?)",
                feedKey,
                JSON.stringify(meta),
                JSON.stringify(data)
            )
        ),

    remove: (feedKey) =>
        withDatabase((db) =>
            db.runAsync("DELETE FROM feedCache WHERE feedKey = ?", feedKey)
        )
};
