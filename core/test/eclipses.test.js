import * as Astronomy from "astronomy-engine";
import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";

import {
    HOUR,
    MINUTE,
    SECOND,
    eclipseById,
    eclipseSeenFrom,
    eclipseSummary,
    eclipseTimeDoubt,
    eclipseTimeline,
    eclipsesBetween,
    eclipsesFrom,
    obscurationText,
    parseEclipseYear,
    solarEclipseAt,
    surveyEclipses,
    wrap180
} from "../index.js";
import { resultOf } from "../resultOf.js";
import { circumstances } from "../sky/eclipses/local.js";
import { anyPlace, assertNear, assertProperty } from "./support/checks.js";

const ALL = eclipsesBetween(-Infinity, Infinity);
const anyEclipse = fc
    .noBias(fc.constantFrom(...ALL.map(({ id }) => id)))
    .map(eclipseById);

const LUXOR = { lat: 25.69, lon: 32.64 };
const LONDON = { lat: 51.51, lon: -0.13 };
const FAIRBANKS = { lat: 64.8, lon: -147.7 };
const ROME = { lat: 41.9, lon: 12.5 };

const summaryAt = (id, place) =>
    eclipseSummary(eclipseById(id), eclipseSeenFrom(eclipseById(id), place));
const stepsAt = (id, place) =>
    eclipseTimeline(eclipseById(id), place).steps.map(({ label, up }) =>
        up ? label : `(${label})`
    );

/** A body's place in the sky and its radius in degrees, straight from the ephemeris. */
const observe = (body, radiusKm, place, time) => {
    const observer = new Astronomy.Observer(place.lat, place.lon, 0);
    const { ra, dec, dist, vec } = Astronomy.Equator(
        body,
        new Date(time),
        observer,
        true,
        true
    );
    const radius = Math.asin(radiusKm / Astronomy.KM_PER_AU / dist) * Astronomy.RAD2DEG;
    return { ...Astronomy.Horizon(new Date(time), observer, ra, dec), radius, vec };
};
const sunFrom = (place, time) => observe("Sun", 696000, place, time);
const moonFrom = (place, time) => observe("Moon", 1738, place, time);

test("the table runs in order from 2017 to the end of 2100, dated alike in TT and UT", () => {
    assert.equal(ALL[0].id, "lunar-2017-02-11");
    assert.equal(ALL.at(-1).id, "solar-2100-09-04");
    ALL.forEach(({ id, kind, greatestAt }, i) => {
        assert.equal(id, `${kind}-${new Date(greatestAt).toISOString().slice(0, 10)}`);
        assert.ok(i === 0 || greatestAt > ALL[i - 1].greatestAt);
    });
    assert.deepEqual(eclipsesBetween(Date.UTC(2101, 0), Infinity), []);
    assert.deepEqual(
        eclipsesBetween(Date.UTC(2027, 7), Date.UTC(2027, 8)).map(({ id }) => id),
        ["solar-2027-08-02", "lunar-2027-08-17"]
    );
});

test("a date with no solar eclipse in the table is an error that says so", () => {
    for (const date of [
        "2027-08-03",
        "2027-02-20",
        "2101-02-28",
        "2/8/2027",
        undefined
    ]) {
        assert.throws(
            () => solarEclipseAt(date, LUXOR),
            /no solar eclipse on .* to 2100/
        );
    }
    assert.equal(eclipseById("constructor"), null);
    assert.equal(eclipseById("Solar-2027-08-02").subtype, "total");
});

test("a typed year is read or refused with its cause", () => {
    assert.equal(parseEclipseYear(" 2100 "), 2100);
    assert.throws(() => parseEclipseYear("2101"), /must be from 2017 to 2100/);
    assert.throws(() => parseEclipseYear("2030,5"), /whole number/);
    assert.throws(() => parseEclipseYear("soon"), /must be a number/);
});

test("Luxor has 6 min 20 s of totality in 2027, London a partial eclipse and Fairbanks none", () => {
    const { kind, c2, c3 } = solarEclipseAt("2027-08-02", LUXOR);
    assert.equal(kind, "total");
    assertNear(c3.time - c2.time, 380 * SECOND, 2 * SECOND);
    assert.equal(summaryAt("solar-2027-08-02", LONDON), "42% covered here");
    assert.equal(summaryAt("solar-2027-08-02", FAIRBANKS), "Not visible here");
    assert.equal(solarEclipseAt("2027-08-02", FAIRBANKS).max, null);
});

test("a totality that comes after sunset is seen as a partial eclipse", () => {
    const tunis = { lat: 36.8, lon: 10.2 };
    const offTunisia = { lat: 37.2, lon: 9 };
    assert.match(summaryAt("solar-2026-08-12", tunis), /^\d+% covered here, at sunset$/);

    const almanac = solarEclipseAt("2026-08-12", offTunisia);
    const seen = eclipseSeenFrom(eclipseById("solar-2026-08-12"), offTunisia);
    assert.equal(almanac.kind, "total");
    assert.equal(seen.title, "Partial solar eclipse");
    assert.equal(seen.peak, seen.end);
    assert.equal(seen.centralMs, null);
    assertNear(seen.altDeg, -50 / 60, 0.01);
    assert.deepEqual(stepsAt("solar-2026-08-12", ROME), [
        "Partial eclipse begins",
        "Sunset",
        "(Maximum)",
        "(Partial eclipse ends)"
    ]);
});

test("a Moon that rises eclipsed is seen from moonrise", () => {
    assert.equal(summaryAt("lunar-2025-09-07", LONDON), "Total here, at moonrise");
    assert.deepEqual(stepsAt("lunar-2025-09-07", LONDON), [
        "(Faint shading begins)",
        "(Partial eclipse begins)",
        "(Totality begins)",
        "(Maximum)",
        "Moonrise",
        "Totality ends",
        "Partial eclipse ends",
        "Faint shading ends"
    ]);
    assert.equal(summaryAt("lunar-2027-08-17", FAIRBANKS), "Too faint to notice here");
});

test("contacts and cover agree with the discs of the Sun and Moon, anywhere", () => {
    const solar = anyEclipse.filter(({ kind }) => kind === "solar");
    const property = fc.property(solar, fc.noBias(anyPlace), (eclipse, place) => {
        const magnitudeAt = (time) => {
            const [sun, moon] = [sunFrom(place, time), moonFrom(place, time)];
            const apart = Astronomy.AngleBetween(sun.vec, moon.vec);
            const magnitude = (sun.radius + moon.radius - apart) / (2 * sun.radius);
            return { magnitude, sunUp: sun.altitude > -0.8 };
        };
        const local = solarEclipseAt(eclipse.id.slice("solar-".length), place);
        const deepest = eclipseSeenFrom(eclipse, place)?.magnitude ?? 0;
        for (let hours = -3.5; hours <= 3.5; hours += 0.25) {
            const { magnitude, sunUp } = magnitudeAt(eclipse.greatestAt + hours * HOUR);
            assert.ok(!sunUp || magnitude < deepest + 0.002);
        }
        if (local.kind === "none") return;
        assertNear(magnitudeAt(local.c1.time).magnitude, 0, 0.002);
        assertNear(magnitudeAt(local.c4.time).magnitude, 0, 0.002);
        assertNear(magnitudeAt(local.max.time).magnitude, local.magnitude, 0.002);
    });
    assertProperty(property, 300);
});

test("what is seen is above the horizon, in order, and where the ephemeris puts it", () => {
    const property = fc.property(anyEclipse, anyPlace, (eclipse, place) => {
        const seen = eclipseSeenFrom(eclipse, place);
        assert.equal(seen === null, eclipseTimeline(eclipse, place).steps.length === 0);
        if (!seen) return;
        assert.ok(seen.start <= seen.peak && seen.peak <= seen.end);
        assert.ok(seen.obscuration >= 0 && seen.obscuration <= 1);
        assert.equal(seen.obscuration === 1, seen.subtype === "total");

        const from = eclipse.kind === "solar" ? sunFrom : moonFrom;
        for (const time of [seen.start, seen.end]) {
            assert.ok(from(place, time).altitude > -0.88);
        }
        const { altitude, azimuth } = from(place, seen.peak);
        assertNear(seen.altDeg, altitude, 0.03);
        if (altitude < 80) assertNear(wrap180(seen.azDeg - azimuth), 0, 0.1);
    });
    assertProperty(property, 2000);
});

test("a body that dips below a polar horizon is seen in the span with its deepest moment", () => {
    const dips = ALL.flatMap((eclipse) =>
        [-150, -90, -30, 30, 90, 150]
            .map((lon) => ({ eclipse, place: { lat: 67, lon } }))
            .filter(({ place }) => circumstances(eclipse, place).up.length === 2)
    );
    assert.ok(dips.length > 0);
    for (const { eclipse, place } of dips) {
        const { up, max } = circumstances(eclipse, place);
        const { start, end, peak } = eclipseSeenFrom(eclipse, place);
        assert.ok(end <= up[0].end || start >= up[1].start);
        for (const edge of [up[0].end, up[1].start]) {
            assert.ok(Math.abs(peak - max) <= Math.abs(edge - max));
        }
    }
});

test("doubt is owned up to at the path's edge and late in the century", () => {
    const eclipse = eclipseById("solar-2026-08-12");
    assert.equal(eclipseTimeline(eclipse, { lat: 40.42, lon: -3.7 }).nearEdge, true);
    assert.equal(eclipseTimeline(eclipse, { lat: 42.34, lon: -3.7 }).nearEdge, false);
    assertNear(eclipseTimeDoubt(eclipse), 15 * SECOND, 2 * SECOND);
    assert.ok(eclipseTimeDoubt(ALL.at(-1)) > 2 * MINUTE);
});

test("an obscuration is never rounded to all or nothing", () => {
    assert.deepEqual([0, 0.004, 0.419, 0.996, 0.9998, 1].map(obscurationText), [
        "0%",
        "under 1%",
        "42%",
        "99.6%",
        "over 99.9%",
        "100%"
    ]);
});

test("the list keeps an eclipse that is under way, and can leave out the unseen", () => {
    const rows = resultOf(surveyEclipses(LUXOR));
    const first = (time, options) =>
        eclipsesFrom(rows, Date.parse(time), options)[0].eclipse.id;
    assert.equal(first("2027-08-02T11:00Z"), "solar-2027-08-02");
    assert.equal(first("2027-08-02T11:30Z"), "lunar-2027-08-17");
    assert.equal(first("2027-03-01T00:00Z", { visibleOnly: true }), "solar-2027-08-02");
    assert.ok(resultOf(surveyEclipses(null)).every(({ seen }) => seen === null));
});
