import { GeoVector, Spherical, VectorFromSphere } from "astronomy-engine";

import { DAY, RAD } from "../../units.js";
import { nightStart } from "../night.js";
import { skyOver } from "../track.js";

// Days between computed positions, short enough to hold each body within 0.002 degrees
const STEP_DAYS = { Moon: 1, Mercury: 3, Venus: 6, Mars: 8, Sun: 8 };
const OUTER_STEP_DAYS = 12;

// Lagrange's denominators for six evenly spaced points
const DENOMINATORS = [-120, 24, -12, 12, -24, 120];

// Far enough away to have no parallax
const STAR_AU = 1e6;

const interpolated = (name) => {
    const stepMs = (STEP_DAYS[name] ?? OUTER_STEP_DAYS) * DAY;
    const samples = new Map();
    const sampleAt = (index) => {
        if (!samples.has(index)) {
            samples.set(index, GeoVector(name, new Date(index * stepMs), true));
        }
        return samples.get(index);
    };

    return (time) => {
        const first = Math.floor(time / stepMs) - 2;
        const u = time / stepMs - first;
        if (u === 2) return sampleAt(first + 2);
        const product = u * (u - 1) * (u - 2) * (u - 3) * (u - 4) * (u - 5);
        const vector = { x: 0, y: 0, z: 0 };
        for (let i = 0; i < 6; i++) {
            const weight = product / ((u - i) * DENOMINATORS[i]);
            const sample = sampleAt(first + i);
            vector.x += weight * sample.x;
            vector.y += weight * sample.y;
            vector.z += weight * sample.z;
        }
        return vector;
    };
};

/**
 * Positions for a search over months. `pathOf(name)` is a function from a time to the body's
 * geocentric J2000 vector in AU, interpolated between positions that are computed once.
 */
export const createEphemeris = () => {
    const paths = {};
    return (name) => (paths[name] ??= interpolated(name));
};

/** The same, with a pause after the first positions of each of `bodies`, which cost the most. */
export function* loadEphemeris(bodies, time) {
    const pathOf = createEphemeris();
    for (const name of bodies) {
        pathOf(name)(time);
        yield;
    }
    return pathOf;
}

/** The night that holds `time`, as `nightAt` gives it but for `dark`, from interpolated positions. */
export const searchedNight = (place, time, pathOf) => {
    const start = nightStart(place, time);
    const sky = skyOver(place, start, start + DAY);
    const body = (name) => sky.track(pathOf(name), name === "Moon" ? 5 : 3);
    const sun = body("Sun");
    return { ...sky, midnight: start + DAY / 2, body, sun, sunCurve: sun.altitudes() };
};

/** The track across a night's sky of a J2000 point among the stars. */
export const fixedTrack = (night, raDeg, decDeg) => {
    const point = new Spherical(decDeg, raDeg, STAR_AU);
    return night.track((time) => VectorFromSphere(point, new Date(time)), 1);
};

/** One minus the cosine of the angle between two vectors. Unlike the angle, it has no cusp at 0. */
export const gapBetween = (a, b) =>
    1 -
    (a.x * b.x + a.y * b.y + a.z * b.z) /
        Math.sqrt(
            (a.x * a.x + a.y * a.y + a.z * a.z) * (b.x * b.x + b.y * b.y + b.z * b.z)
        );

export const gapOfDegrees = (deg) => 1 - Math.cos(deg * RAD);
export const degreesOfGap = (gap) => Math.acos(Math.min(1, 1 - gap)) / RAD;
