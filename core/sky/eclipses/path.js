import range from "lodash/range.js";

import { groundPassage, shadowFrame } from "./ground.js";

// About 100 km a step along the longest path, which keeps a chord within a few km of the curve
const TRACK_STEPS = 160;
const END_STEPS = 16;

// How far inside the Earth's limb a clipped edge is drawn, in Earth radii (6 m)
const GRAZE = 1e-6;

/** Values from `from` to `to`, crowded at both ends, where the shadow races over the ground. */
const eased = (from, to, steps) =>
    range(steps + 1).map(
        (i) => from + ((to - from) * (1 - Math.cos((Math.PI * i) / steps))) / 2
    );

const positionOf = (eclipse, time, side, where) => {
    const frame = shadowFrame(eclipse, time);
    const { lat, lon } = frame.placeOf(frame[where](side));
    return [lon, lat];
};

/** The ground track of one side of the umbra, from sunrise to sunset. */
function* track(eclipse, side, { start, end }) {
    const line = [positionOf(eclipse, start, side, "level")];
    // A side that only grazes the Earth stays on the limb
    const steps = Number.isInteger(side) ? TRACK_STEPS : 1;
    for (const time of eased(start, end, steps).slice(1, -1)) {
        line.push(positionOf(eclipse, time, side, "surface"));
        yield;
    }
    return [...line, positionOf(eclipse, end, side, "level")];
}

/** The outermost side of the umbra, towards `edge` (1 or -1), that touches the Earth. */
const outermostSide = (eclipse, edge) => {
    const missOf = (side) => groundPassage(eclipse, side).miss + GRAZE;
    const outer = missOf(edge);
    if (outer < 0) return edge;
    // The miss is all but linear in the side, so each step gains several digits
    const slope = (outer - missOf(-edge)) / (2 * edge);
    return range(3).reduce((side) => side - missOf(side) / slope, edge);
};

/**
 * The ground from which a solar eclipse is total or annular at its maximum with the Sun up:
 * `{ path, centralLine }` in GeoJSON, or null for a partial eclipse. A non-central eclipse has
 * no line. The ring is clockwise on the sphere, so 180° and the poles need no cuts.
 * It is a generator, so that callers can pause.
 */
export function* findEclipsePath(eclipse) {
    if (eclipse.kind !== "solar" || eclipse.subtype === "partial") return null;

    const [south, north] = [-1, 1].map((edge) => outermostSide(eclipse, edge));
    const sides = [];
    for (const side of eased(south, north, END_STEPS)) {
        sides.push({ side, span: groundPassage(eclipse, side).span() });
        yield;
    }
    // The path's ends join the points at which each side meets the ground and leaves it
    const endOfPath = (moment) =>
        sides
            .slice(1, -1)
            .map(({ side, span }) => positionOf(eclipse, span[moment], side, "level"));

    const ring = [
        ...(yield* track(eclipse, north, sides[END_STEPS].span)),
        ...endOfPath("end").reverse(),
        ...(yield* track(eclipse, south, sides[0].span)).reverse(),
        ...endOfPath("start")
    ];
    const axisSpan = groundPassage(eclipse, 0).span();
    return {
        path: { type: "Polygon", coordinates: [[...ring, ring[0]]] },
        centralLine: axisSpan && {
            type: "LineString",
            coordinates: yield* track(eclipse, 0, axisSpan)
        }
    };
}
