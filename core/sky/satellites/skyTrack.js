import { HOUR, MINUTE } from "../../units.js";
import { satelliteName } from "./names.js";
import { orbitOf } from "./orbit.js";
import { PASS_SPAN_MS, passesOver } from "./passes.js";
import { siteFor } from "./site.js";
import { hasStaleElements } from "./staleness.js";
import { fixAt, pointOf } from "./view.js";

// Newer elements move a pass by seconds, and a manoeuvre by minutes
const SHIFT_MS = 10 * MINUTE;

// Long enough for a low satellite to come up from the horizon
const LEAD_MS = 15 * MINUTE;
const STEPS = 60;

/**
 * The satellite's pass at about `time`, or null, with its path as `{ elDeg, azDeg }` points:
 * `track` while it is visible, and `arc` from horizon to horizon.
 */
export const passNear = (satellite, place, time) => {
    // A pass is listed up to two days ahead, so that is when its elements had to be fresh
    const usable = [time, time - PASS_SPAN_MS].some(
        (at) => !hasStaleElements(satellite, at)
    );
    if (!usable) return null;

    const site = siteFor(place, time - 12 * HOUR, time + 12 * HOUR);
    const pass = passesOver(satellite, site).find(
        ({ start, end }) => time > start.time - SHIFT_MS && time < end.time + SHIFT_MS
    );
    if (!pass) return null;

    const orbit = orbitOf(satellite, site.start, site.end);
    const path = (from, to) =>
        Array.from({ length: STEPS + 1 }, (_, step) =>
            fixAt(orbit, site, from + ((to - from) * step) / STEPS)
        )
            .filter(Boolean)
            .map((fix) => pointOf(fix, site));
    const [start, max, end] = [pass.start.time, pass.max.time, pass.end.time];
    const track = [...path(start, max), ...path(max, end)];
    const arc = [...path(start - LEAD_MS, start), ...track, ...path(end, end + LEAD_MS)];
    return {
        ...pass,
        name: satelliteName(satellite),
        epoch: satellite.epoch,
        track,
        arc: arc.filter((point) => point.elDeg >= 0)
    };
};
