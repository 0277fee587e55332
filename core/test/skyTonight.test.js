import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";

import {
    DAY,
    SUN_LEVELS,
    spanTotal,
    tonightAt,
    tonightSky,
    tonightVerdict
} from "../index.js";
import { inOrbitPlane } from "../sky/comets/kepler.js";
import { anyPlace, anyTime, assertNear, assertProperty } from "./support/checks.js";

test("Sky's night is the verdict's, and a planet is best only after dusk", () =>
    assertProperty(
        fc.property(anyPlace, anyTime, (place, now) => {
            const sky = tonightSky(place, now);
            assert.equal(sky.date, tonightVerdict({ place, now }).night.date);
            assertNear(spanTotal(sky.bands.flatMap((band) => band.spans)), DAY, 1);
            const { sun } = tonightAt(place, now);
            for (const { best } of sky.planets.filter((planet) => planet.best)) {
                assert.ok(
                    best.altDeg > 0 && sun.altitudeAt(best.time) < SUN_LEVELS.civil + 0.01
                );
            }
        })
    ));

test("on every kind of orbit, a comet sweeps area at Kepler's rate", () => {
    const eccentricities = fc.constantFrom(0, 0.04, 0.7, 0.99999, 1, 1.00001, 1.2, 6.1);
    const perihelia = fc.constantFrom(0.05, 0.3, 1, 11);
    const days = fc.integer({ min: -40000, max: 40000 });
    assertProperty(
        fc.property(perihelia, eccentricities, days, (q, e, day) => {
            const [a, b] = [day, day + 0.001].map((time) => inOrbitPlane(q, e, time));
            const momentum = 0.01720209895 * Math.sqrt(q * (1 + e));
            assertNear((a.x * b.y - a.y * b.x) / 0.001 / momentum, 1, 0.001);
        }),
        1000
    );
});
