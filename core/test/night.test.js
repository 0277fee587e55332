import * as Astronomy from "astronomy-engine";
import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, HOUR, nightAt, nightSky, nightStart } from "../index.js";
import { sampleCurve } from "../sky/crossings.js";
import { anyPlace, anyTime, assertNear, assertProperty } from "./support/checks.js";

const exactAltitude = (body, place, time) => {
    const observer = new Astronomy.Observer(place.lat, place.lon, 0);
    const { ra, dec } = Astronomy.Equator(body, new Date(time), observer, true, true);
    return Astronomy.Horizon(new Date(time), observer, ra, dec).altitude;
};

test("a graze between two samples is found", () => {
    const curve = sampleCurve(
        (time) => Math.cos(((time - 4.4 * HOUR) / DAY) * 2 * Math.PI),
        0,
        DAY,
        3 * HOUR
    );
    const [span] = curve.above(0.9999);
    assertNear((span.start + span.end) / 2, 4.4 * HOUR, 1000, "middle");
    assert.deepEqual(curve.above(1.0001), []);
    assert.deepEqual(curve.below(2), [{ start: 0, end: DAY }]);
});

test("a night holds its time, and is the same on both sides of the date line", () => {
    assertProperty(
        fc.property(anyPlace, anyTime, (place, time) => {
            const start = nightStart(place, time);
            assert.ok(start <= time && time < start + DAY);
            assert.equal(nightStart({ lon: 180 }, time), nightStart({ lon: -180 }, time));
        })
    );
});

test("an interpolated track stays within 0.005° of the full theory", () => {
    assertProperty(
        fc.property(
            anyPlace,
            anyTime,
            fc.constantFrom("Sun", "Moon", "Mercury"),
            (place, time, body) =>
                assertNear(
                    nightAt(place, time).body(body).altitudeAt(time),
                    exactAltitude(body, place, time),
                    0.005,
                    body
                )
        )
    );
});

test("every twilight happens at its altitude, or not at all", () => {
    assertProperty(
        fc.property(anyPlace, anyTime, (place, time) => {
            const { sun } = nightSky(place, time);
            const crosses = sun.minAltDeg < -12 && sun.maxAltDeg > -12;
            const times = [sun.nauticalDusk, sun.nauticalDawn].filter(
                (event) => event !== null
            );
            assert.equal(times.length > 0, crosses);
            for (const event of times)
                assertNear(exactAltitude("Sun", place, event), -12, 0.005, "Sun");
        })
    );
});
