import maxBy from "lodash/maxBy.js";

import { DAY } from "../units.js";

/** The current solar cycle. Its end is known only afterwards, so the usual length stands in. */
export const CYCLE = { number: 25, firstMonth: "2019-12", years: 11 };

const YEAR = 365.25 * DAY;
const START = Date.parse(`${CYCLE.firstMonth}-01T00:00Z`);

// Activity can dip for months between two peaks, so a maximum must stand this long
const PEAK_SETTLED_MS = YEAR / 2;

/**
 * How far the cycle has run: `{ start, end, fraction, peak, outlook }`. `peak` is the SolarIndex
 * of its maximum once that has passed, and `outlook` the prediction for a year from now. Each
 * is null if the months, `observed` and `predicted`, do not show it.
 */
export const cycleProgress = (observed, predicted, now) => {
    const end = START + CYCLE.years * YEAR;
    const smoothed = (observed ?? []).filter((month) => month.smoothedNo !== null);
    const highest = maxBy(smoothed, "smoothedNo");
    const hasPeaked =
        highest !== smoothed[0] && smoothed.at(-1).time - highest.time >= PEAK_SETTLED_MS;
    return {
        start: START,
        end,
        fraction: Math.max(0, Math.min(1, (now - START) / (end - START))),
        peak: hasPeaked ? highest : null,
        outlook: predicted?.find((month) => month.time > now + YEAR - 31 * DAY) ?? null
    };
};
