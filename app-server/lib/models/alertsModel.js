const ONE = "installId = @installId AND eventKey = @eventKey";
const QUEUED = "nextTryAt IS NOT NULL";

/**
 * The ledger and the send queue. They share a table, so that an alert is recorded and queued
 * in one write: a row is queued while it has a `nextTryAt`, and delivered after that.
 */
export const createAlertsModel = (database) => {
    const sql = (text) => database.prepare(text);
    const queue = sql("INSERT OR REPLACE INTO alerts VALUES (?, ?, ?, ?, ?, 0, ?)");
    const recordFired = sql(`
        INSERT INTO alerts (installId, eventKey, platform, firedAt) VALUES (?, ?, ?, ?)
        ON CONFLICT DO UPDATE SET firedAt = excluded.firedAt, event = NULL, nextTryAt = NULL
            WHERE ${QUEUED} OR firedAt < excluded.firedAt`);
    const delivered = sql(
        `SELECT eventKey, firedAt FROM alerts WHERE installId = ? AND NOT ${QUEUED}`
    ).raw();
    const stuck = sql(
        `SELECT 1 FROM alerts WHERE installId = ? AND ${QUEUED} AND attempts > 0`
    );
    const due = sql(
        "SELECT * FROM alerts WHERE platform = ? AND nextTryAt <= ? ORDER BY nextTryAt LIMIT ?"
    );
    const markSent = sql(
        `UPDATE alerts SET firedAt = @time, event = NULL, nextTryAt = NULL WHERE ${ONE}`
    );
    const postpone = sql(
        `UPDATE alerts SET attempts = attempts + 1, nextTryAt = @time WHERE ${ONE} AND ${QUEUED}`
    );
    const withdraw = sql(`DELETE FROM alerts WHERE ${ONE} AND ${QUEUED}`);

    return {
        queue: ({ installId, platform }, event, now) =>
            queue.run(installId, event.key, platform, now, JSON.stringify(event), now),

        /** Takes in a phone's ledger, which also cancels the same alerts in the queue. */
        recordFired: (installId, platform, ledger) => {
            for (const [key, time] of Object.entries(ledger)) {
                recordFired.run(installId, key, platform, time);
            }
        },

        /** An install's ledger, without what is still queued. */
        delivered: (installId) => Object.fromEntries(delivered.all(installId)),

        /** Whether an alert for this install has failed and is waiting for another try. */
        isStuck: (installId) => stuck.get(installId) !== undefined,

        due: (platform, now, limit) =>
            due
                .all(platform, now, limit)
                .map((row) => ({ ...row, event: JSON.parse(row.event) })),

        markSent: (queued, time) => markSent.run({ ...queued, time }),

        postpone: (queued, time) => postpone.run({ ...queued, time }),

        /** Takes an alert out of the queue and the ledger, so that it may be due again. */
        withdraw: (queued) => withdraw.run(queued)
    };
};
