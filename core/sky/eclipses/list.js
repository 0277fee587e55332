import { eclipseSeenFrom } from "./local.js";
import { eclipsesBetween } from "./table.js";

/**
 * A search for every eclipse in the table as `{ eclipse, seen }`, where `seen` is what
 * `eclipseSeenFrom` gives. With no place, nothing is seen.
 */
export function* surveyEclipses(place) {
    const rows = [];
    for (const eclipse of eclipsesBetween(-Infinity, Infinity)) {
        rows.push({ eclipse, seen: place && eclipseSeenFrom(eclipse, place) });
        yield;
    }
    return rows;
}

/** The survey's rows from a time on. One that is under way at the place counts as to come. */
export const eclipsesFrom = (rows, time, { visibleOnly = false } = {}) =>
    rows.filter(
        ({ eclipse, seen }) =>
            (seen || !visibleOnly) && Math.max(eclipse.greatestAt, seen?.end ?? 0) >= time
    );
