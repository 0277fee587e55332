import { DAY, REPEAT_GAP_MS } from "@aurora/core";
import { createHash, timingSafeEqual } from "node:crypto";

// A phone in use registers again every few hours, and one that is pruned simply comes back
const UNREACHABLE_LIFE_MS = 90 * DAY;

// The secrets are random, so a fast hash is as safe as a slow one
const hash = (text) => createHash("sha256").update(text).digest();

const fromRow = ({ installId, platform, pushToken, choices }) => ({
    installId,
    platform,
    pushToken,
    ...JSON.parse(choices)
});

/** The DeviceRegistrations. */
export const createRegistrationsModel = (database) => {
    const sql = (text) => database.prepare(text);
    const select = sql("SELECT * FROM registrations WHERE installId = ?");
    const upsert = sql(`
        INSERT INTO registrations (installId, secretHash, platform, pushToken, choices, updatedAt)
        VALUES (@installId, @secretHash, @platform, @pushToken, @choices, @now)
        ON CONFLICT (installId) DO UPDATE SET
            platform = @platform, choices = @choices, updatedAt = @now,
            pushToken = iif(deadTokenHash = @tokenHash, NULL, @pushToken)`);
    const setLocations = sql(`
        UPDATE registrations SET choices = json_set(choices, '$.locations', json(?))
        WHERE installId = ?`);
    const dropToken = sql(`
        UPDATE registrations SET pushToken = NULL, deadTokenHash = ?
        WHERE installId = ? AND pushToken = ?`);
    // In the order of the ledger's index, so that a page's alerts are written side by side
    const selectPage = sql(`
        SELECT installId, platform, pushToken, choices,
            (SELECT json_group_object(eventKey, firedAt) FROM alerts
                WHERE alerts.installId = registrations.installId) AS ledger
        FROM registrations WHERE installId > ? AND pushToken IS NOT NULL
        ORDER BY installId LIMIT ?`);

    const find = (installId) => {
        const row = select.get(installId);
        return row ? fromRow(row) : null;
    };

    return {
        find,

        belongsToAnother: (installId, secret) => {
            const row = select.get(installId);
            return Boolean(row) && !timingSafeEqual(row.secretHash, hash(secret));
        },

        /** Adds or replaces a registration. A token that is known to be dead is left out. */
        save: ({ installId, platform, pushToken, ...choices }, secret, now) =>
            upsert.run({
                installId,
                platform,
                pushToken,
                now,
                secretHash: hash(secret),
                tokenHash: pushToken && hash(pushToken),
                choices: JSON.stringify(choices)
            }),

        remove: (installId) =>
            sql("DELETE FROM registrations WHERE installId = ?").run(installId),

        removeLocation: (installId, locationId) => {
            const left = find(installId)?.locations.filter(({ id }) => id !== locationId);
            if (left) setLocations.run(JSON.stringify(left), installId);
        },

        /** Removes a token that its provider refused, unless the phone has replaced it. */
        dropToken: (installId, pushToken) =>
            dropToken.run(hash(pushToken), installId, pushToken),

        forgetDeadTokens: () =>
            database.exec(
                "UPDATE registrations SET deadTokenHash = NULL WHERE deadTokenHash IS NOT NULL"
            ),

        /** Deletes long-silent registrations that have no token, and spent ledger entries. */
        prune: (now) => {
            sql(
                "DELETE FROM registrations WHERE pushToken IS NULL AND updatedAt < ?"
            ).run(now - UNREACHABLE_LIFE_MS);
            sql("DELETE FROM alerts WHERE firedAt < ?").run(now - REPEAT_GAP_MS);
        },

        /** Every `{ registration, ledger }` with a token, read one page at a time. */
        *reachablePages(size) {
            let rows = selectPage.all("", size);
            while (rows.length > 0) {
                yield rows.map((row) => ({
                    registration: fromRow(row),
                    ledger: JSON.parse(row.ledger)
                }));
                rows = selectPage.all(rows.at(-1).installId, size);
            }
        }
    };
};
