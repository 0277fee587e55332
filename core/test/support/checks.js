import fc from "fast-check";
import assert from "node:assert/strict";

/** Asserts that `actual` is a number within `tolerance` of `expected`. */
export const assertNear = (actual, expected, tolerance, what = "value") =>
    assert.ok(
        typeof actual === "number" && Math.abs(actual - expected) <= tolerance,
        `${what}: ${actual} is not within ${tolerance} of ${expected}`
    );

/** Checks a fast-check property on the same inputs every run. */
export const assertProperty = (property, numRuns = 100) =>
    fc.assert(property, { seed: 20270106, numRuns });

/** Any place on Earth, the poles and the date line included. */
export const anyPlace = fc.record({
    lat: fc.integer({ min: -9000, max: 9000 }).map((value) => value / 100),
    lon: fc.integer({ min: -18000, max: 18000 }).map((value) => value / 100)
});

/** Any minute from 2024 to 2035. */
export const anyTime = fc
    .noBias(fc.integer({ min: 0, max: 12 * 365 * 1440 }))
    .map((minutes) => Date.UTC(2024, 0, 1) + minutes * 60000);
