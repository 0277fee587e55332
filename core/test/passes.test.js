import { Equator, Observer } from "astronomy-engine";
import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { ecfToLookAngles, eciToEcf, gstime } from "satellite.js";

import { DAY, FEEDS, HOUR, PASS_SPAN_MS, RAD, SECOND, findPasses } from "../index.js";
import { EARTH_KM, orbitOf } from "../sky/satellites/orbit.js";
import { anyPlace, anyTime, assertProperty } from "./support/checks.js";

const NOW = Date.UTC(2027, 0, 6, 12);
const STEP = 15 * SECOND;

const between = (min, max) =>
    fc.noBias(fc.integer({ min: 0, max: 1e6 })).map((n) => min + ((max - min) * n) / 1e6);
const orbits = (meanMotion, e, i, bstar = [0, 1e-4]) =>
    fc.record({
        meanMotion: between(...meanMotion),
        e: between(...e),
        i: between(...i),
        bstar: between(...bstar),
        node: between(0, 360),
        peri: between(0, 360),
        anomaly: between(0, 360)
    });

const ORBITS = {
    low: orbits([14, 15.8], [0, 0.005], [0, 180]),
    polar: orbits([12, 15.5], [0, 0.01], [85, 100]),
    eccentric: orbits([6, 11], [0.1, 0.18], [0, 120]),
    Molniya: orbits([2, 2.3], [0.6, 0.72], [0, 70]),
    high: orbits([1.5, 5], [0, 0.05], [0, 120]),
    geostationary: orbits([1, 1.005], [0, 0.001], [0, 10]),
    decaying: orbits([15.9, 16.35], [0, 0.002], [30, 100], [3e-4, 4e-3])
};

const places = fc.oneof(
    { arbitrary: fc.noBias(anyPlace), weight: 3 },
    fc.record({ lat: fc.constantFrom(90, -90, 0, 52), lon: fc.constantFrom(180, -180) })
);

const dot = (a, b) => a.x * b.x + a.y * b.y + a.z * b.z;

/** How well an instant meets the worst of the three conditions, in degrees. Positive is visible. */
const marginFor = (satellite, place, now) => {
    const orbit = orbitOf(satellite, now, now + PASS_SPAN_MS);
    const site = { latitude: place.lat * RAD, longitude: place.lon * RAD, height: 0 };
    const observer = new Observer(place.lat, place.lon, 0);
    return (time) => {
        const r = orbit?.stateAt(time)?.position;
        if (!r) return -Infinity;
        const date = new Date(time);
        const elevation = (vector) =>
            ecfToLookAngles(site, eciToEcf(vector, gstime(date))).elevation / RAD;
        const high = elevation(r) - 10;
        if (high < -1) return high;
        const { vec } = Equator("Sun", date, observer, true, true);
        const sun = { x: vec.x * 1.5e8, y: vec.y * 1.5e8, z: vec.z * 1.5e8 };
        const radius = Math.sqrt(dot(r, r));
        const offAxis = Math.acos(-dot(r, sun) / radius / Math.sqrt(dot(sun, sun)));
        const lit = (offAxis - Math.asin(EARTH_KM / radius)) / RAD;
        return Math.min(high, lit, -6 - elevation(sun));
    };
};

for (const [kind, elements] of Object.entries(ORBITS)) {
    test(`on ${kind} orbits, a scan finds no pass missed and none invented`, () => {
        let seen = 0;
        const property = fc.property(elements, places, anyTime, (orbit, place, now) => {
            const satellite = { noradId: 1, name: "TEST", epoch: now - DAY, ...orbit };
            const [passes] = findPasses([satellite], place, now);
            const marginAt = marginFor(satellite, place, now);
            for (let time = now; time < now + PASS_SPAN_MS; time += STEP) {
                if (marginAt(time) < 0.03) continue;
                assert.ok(
                    passes.some(
                        ({ start, end }) => time >= start.time && time <= end.time
                    ),
                    `missed at ${new Date(time).toISOString()}`
                );
            }
            for (const { start, max, end } of passes) {
                for (const { time } of [start, max, end])
                    assert.ok(marginAt(time) > -0.05);
            }
            seen += passes.length;
        });
        assertProperty(property, 25);
        assert.ok(seen > 5);
    });
}

const STATION = {
    noradId: 25544,
    name: "ISS (ZARYA)",
    epoch: NOW,
    meanMotion: 15.49,
    e: 0.0005,
    i: 51.6,
    node: 330,
    peri: 90,
    anomaly: 40,
    bstar: 1e-4
};
const countPasses = (satellite) =>
    [-45, -20, 0, 20, 45].flatMap((lat) =>
        [...findPasses([satellite], { lat, lon: 0 }, NOW)].flat()
    ).length;

test("elements give passes until they are 14 days old", () => {
    assert.ok(countPasses({ ...STATION, epoch: NOW - 14 * DAY + HOUR }) > 0);
    assert.equal(countPasses({ ...STATION, epoch: NOW - 14 * DAY }), 0);
});

test("a satellite that has re-entered does not come back", () => {
    for (let days = 2; days < 14; days++) {
        const falling = {
            ...STATION,
            meanMotion: 16.2,
            bstar: 0.02,
            epoch: NOW - days * DAY
        };
        assert.equal(countPasses(falling), 0);
    }
});

test("a reply never replaces newer elements, and long-missing objects drop out", () => {
    const at = (noradId, daysOld) => ({ noradId, epoch: NOW - daysOld * DAY });
    assert.deepEqual(
        FEEDS.satellites.merge(
            [at(1, 1), at(2, 5), at(3, 2), at(4, 9)],
            [at(1, 20), at(2, 0)],
            NOW
        ),
        [at(3, 2), at(1, 1), at(2, 0)]
    );
});
