import { HOUR } from "../units.js";

// A ledger maps each event's key to the time at which its alert last fired

export const REPEAT_GAP_MS = 6 * HOUR;

// Either way round, so that putting the clock back cannot silence alerts for longer
const withinGap = (first, second) => Math.abs(first - second) < REPEAT_GAP_MS;

/** Whether the alert with this key fired within 6 hours of `time`. */
export const hasFired = (ledger, key, time) => withinGap(ledger[key] ?? Infinity, time);

/** What is still in force of several ledgers. Of two firings for one event, the first counts. */
export const mergeLedgers = (ledgers, now) => {
    const merged = {};
    for (const [key, time] of ledgers.flatMap((ledger) => Object.entries(ledger ?? {}))) {
        if (withinGap(time, now)) merged[key] = Math.min(time, merged[key] ?? time);
    }
    return merged;
};

/** The kind of rule behind a key such as "kp-g4" or "flare-1799254800000". */
export const kindOfKey = (key) => key.split("-")[0];
