import {
    ALERT_LIFE_MS,
    MINUTE,
    SECOND,
    alertForRegistration,
    dueForRegistration
} from "@aurora/core";
import { setImmediate as breathe } from "node:timers/promises";

// How many pushes are in flight to a provider, and so the most that a crash can repeat
const BATCH_SIZE = 100;

// FCM asks senders to wait at least 10 s, and to spread their retries out
const FIRST_RETRY_MS = 10 * SECOND;
const LONGEST_RETRY_MS = 5 * MINUTE;

const retryDelay = (attempts, retryAfterMs = 0) =>
    Math.max(retryAfterMs, Math.min(FIRST_RETRY_MS * 2 ** attempts, LONGEST_RETRY_MS)) *
    (1 + Math.random() / 4);

/**
 * Sends the queued alerts. One leaves the queue only after its provider has taken it, so a
 * crash can repeat an alert, under the same key, but cannot lose it.
 */
export const createDelivery = (context) => {
    const { database, registrations, alerts, channels, settings, clock, log } = context;
    let [stopped, held] = [false, false];

    const attempt = async (queued) => {
        const now = clock();
        const registration = registrations.find(queued.installId);
        const expiresAt = queued.firedAt + ALERT_LIFE_MS;
        const ledger = alerts.delivered(queued.installId);
        // While it waited, a rule may have changed or quiet hours begun
        const isWanted =
            now < expiresAt &&
            registration.pushToken !== null &&
            dueForRegistration([queued.event], registration, ledger, now).length > 0;
        if (!isWanted) return { queued, outcome: "dropped" };

        const { platform, pushToken } = registration;
        const demo = Boolean(settings.FEEDS_URL);
        const alert = alertForRegistration(queued.event, registration, now, demo);
        const result = await channels[platform].send(pushToken, alert, expiresAt - now);
        return { queued, pushToken, sentAt: now, ...result };
    };

    const record = database.transaction((results) => {
        for (const { queued, outcome, pushToken, sentAt, retryAfterMs } of results) {
            if (outcome === "sent") alerts.markSent(queued, sentAt);
            else if (outcome === "failed") {
                const delay = Math.round(retryDelay(queued.attempts, retryAfterMs));
                alerts.postpone(queued, clock() + Math.min(delay, ALERT_LIFE_MS));
            } else alerts.withdraw(queued);
            if (outcome === "dead") registrations.dropToken(queued.installId, pushToken);
        }
    });

    return {
        /** Sends every alert that is due to one platform. */
        drain: async (platform) => {
            const tally = {};
            while (!stopped && !held) {
                const batch = alerts.due(platform, clock(), BATCH_SIZE);
                if (batch.length === 0) break;
                const results = await Promise.all(batch.map(attempt));
                record(results);
                for (const { outcome, reason } of results) {
                    const name = reason ? `${outcome}: ${reason}` : outcome;
                    tally[name] = (tally[name] ?? 0) + 1;
                }
                await breathe();
            }
            if (Object.keys(tally).length > 0) log.info({ platform, tally }, "Delivered");
        },

        /** Starts no batch while `work` runs. There is one thread, so sharing it gains nothing. */
        holdDuring: (work) => {
            held = true;
            return work().finally(() => (held = false));
        },

        /** Lets the batches in flight finish, and starts no more. */
        stop: () => {
            stopped = true;
        }
    };
};
