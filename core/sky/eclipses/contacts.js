import { HOUR } from "../../units.js";
import { findCrossing } from "../crossings.js";

// No eclipse runs more than 3.3 hours from its greatest moment
const REACH_MS = 5 * HOUR;
const SLOPE_STEP_MS = 1000;

const crossZero = (f, start, end, precisionMs) =>
    findCrossing(
        f,
        0,
        { time: start, value: f(start) },
        { time: end, value: f(end) },
        precisionMs
    );

/** The time near `around` at which a distance, which falls and then grows, is least. */
export const closestTime = (distanceAt, around) =>
    crossZero(
        (time) =>
            distanceAt(time + SLOPE_STEP_MS) ** 2 - distanceAt(time - SLOPE_STEP_MS) ** 2,
        around - REACH_MS,
        around + REACH_MS
    );

/** The `{ start, end }` around `closest` in which `gapAt` is below zero, or null. */
export const phaseAround = (gapAt, closest, precisionMs) =>
    gapAt(closest) < 0
        ? {
              start: crossZero(gapAt, closest - REACH_MS, closest, precisionMs),
              end: crossZero(gapAt, closest + REACH_MS, closest, precisionMs)
          }
        : null;

/**
 * How much of a disc of radius 1 is behind one of `radius`, with centres `apart`: the
 * `magnitude` is the part of its diameter, and the `obscuration` the part of its area.
 */
export const coverOf = (radius, apart) => {
    const magnitude = (1 + radius - apart) / 2;
    if (magnitude <= 0) return { magnitude, obscuration: 0 };
    if (apart <= Math.abs(1 - radius)) {
        return { magnitude, obscuration: Math.min(1, radius * radius) };
    }
    // The overlap is a segment of each disc
    const segment = (own, other) => {
        const cos = (apart * apart + own * own - other * other) / (2 * apart * own);
        const half = Math.acos(Math.max(-1, Math.min(1, cos)));
        return own * own * (half - Math.sin(2 * half) / 2);
    };
    return {
        magnitude,
        obscuration: (segment(1, radius) + segment(radius, 1)) / Math.PI
    };
};
