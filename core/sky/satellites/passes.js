import { DAY, HOUR, MINUTE } from "../../units.js";
import { magnitudeAt, standardMagnitude } from "./brightness.js";
import { visibleParts } from "./leg.js";
import { orbitOf } from "./orbit.js";
import { safeWaitFor } from "./safeWait.js";
import { siteFor } from "./site.js";
import { hasStaleElements } from "./staleness.js";
import { fixAt, pointOf, viewOf } from "./view.js";

export const PASS_SPAN_MS = 48 * HOUR;

// A leg is a twentieth of a lap at the orbit's fastest, about five minutes in low orbit
const LEG_TURN = (2 * Math.PI) / 20;
const LONGEST_LEG_MS = 10 * MINUTE;

/** The visible parts of one dark span, in order. Legs are examined only where no wait is safe. */
const partsIn = (dark, orbit, site, safeWait) => {
    const legMs = Math.min(Math.floor(LEG_TURN / orbit.fastestTurn), LONGEST_LEG_MS);
    const parts = [];
    let fix = fixAt(orbit, site, Math.ceil(dark.start));
    while (fix) {
        const wait = Math.max(0, Math.floor(safeWait(fix)) || 0);
        if (fix.time + wait >= dark.end) break;
        const skip = wait > legMs / 2;
        const next = fixAt(
            orbit,
            site,
            skip ? fix.time + wait : Math.min(fix.time + legMs, dark.end)
        );
        if (next && !skip)
            parts.push(...visibleParts(viewOf(fix, site), viewOf(next, site)));
        fix = next;
    }
    return parts;
};

/** Joins the parts that belong to one crossing of the sky, which a shadow may interrupt. */
const joinParts = (parts, staysUp) => {
    const joined = [];
    let pass = null;
    for (const part of parts) {
        if (pass && (part.start === pass.end || staysUp(pass.end, part.start))) {
            pass.end = part.end;
            if (part.highestSine > pass.highestSine) {
                pass.highestSine = part.highestSine;
                pass.highestAt = part.highestAt;
            }
        } else {
            pass = part;
            joined.push(pass);
        }
    }
    return joined;
};

const direction = ({ time, elDeg, azDeg, rangeKm }) => ({ time, elDeg, azDeg, rangeKm });

/** One satellite's visible passes over a site from `siteFor`, in order. */
export const passesOver = (satellite, site) => {
    if (site.dark.length === 0) return [];
    const orbit = orbitOf(satellite, site.start, site.end);
    if (!orbit) return [];

    const safeWait = safeWaitFor(orbit, site);
    const standard = standardMagnitude(satellite);
    const pointAt = (time) => {
        const fix = fixAt(orbit, site, time);
        return fix && pointOf(fix, site);
    };
    const staysUp = (from, to) =>
        to - from < DAY / satellite.meanMotion / 4 && pointAt((from + to) / 2)?.elDeg > 0;

    const passes = [];
    for (const dark of site.dark) {
        for (const span of joinParts(partsIn(dark, orbit, site, safeWait), staysUp)) {
            const start = pointAt(span.start);
            const max = pointAt(span.highestAt);
            const end = pointAt(span.end);
            if (!start || !max || !end) continue;
            passes.push({
                noradId: satellite.noradId,
                start: direction(start),
                max: direction(max),
                end: direction(end),
                magnitude: Math.min(
                    magnitudeAt(standard, start),
                    magnitudeAt(standard, max),
                    magnitudeAt(standard, end)
                )
            });
        }
    }
    return passes;
};

/**
 * Yields each satellite's visible passes in the 48 hours from `now`. A pass runs from the first
 * to the last instant at which the satellite is sunlit and 10 degrees up with the Sun 6 degrees
 * down. Its `magnitude` is an estimate. Stale elements give none.
 */
export function* findPasses(satellites, place, now) {
    const site = siteFor(place, now, now + PASS_SPAN_MS);
    for (const satellite of satellites) {
        yield hasStaleElements(satellite, now) ? [] : passesOver(satellite, site);
    }
}
