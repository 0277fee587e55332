import { bestView } from "../bestView.js";
import { tonightAt } from "../night.js";
import { overlapSpans } from "../spans.js";
import { cometPosition, cometVector } from "./position.js";

export const FAINTEST_COMET = 12;

/**
 * A sliced search for the comets brighter than magnitude 12 that are up in tonight's dark
 * window, brightest first: `{ name, magnitude, time, altDeg, azDeg, up, raDeg, decDeg }`.
 * The time and direction are those of its highest, and `up` is its dark spans above the horizon.
 */
export function* searchComets(comets, place, now) {
    const night = tonightAt(place, now);
    const found = [];
    for (const comet of comets) {
        yield;
        const { mag, raDeg, decDeg } = cometPosition(comet, night.midnight);
        if (mag >= FAINTEST_COMET) continue;
        const track = night.track((time) => cometVector(comet, time));
        const best = bestView(track, night.dark);
        if (!best) continue;
        const up = overlapSpans(track.altitudes().above(0), night.dark);
        found.push({
            name: comet.designation,
            magnitude: mag,
            ...best,
            up,
            raDeg,
            decDeg
        });
    }
    return found.sort((a, b) => a.magnitude - b.magnitude);
}
