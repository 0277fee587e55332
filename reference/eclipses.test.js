import assert from "node:assert/strict";
import { test } from "node:test";

import {
    HOUR,
    MINUTE,
    SECOND,
    eclipseById,
    eclipsesBetween,
    greatestEclipse,
    solarEclipseAt,
    wrap180
} from "../core/index.js";
import { resultOf } from "../core/resultOf.js";
import { valueAt } from "../core/sky/eclipses/elements.js";
import { groundPassage } from "../core/sky/eclipses/ground.js";
import { lunarCover, lunarPhases } from "../core/sky/eclipses/lunarPhases.js";
import { findEclipsePath } from "../core/sky/eclipses/path.js";
import { assertNear } from "../core/test/support/checks.js";
import { kmBetween, kmFromLine, withDeltaT } from "../core/test/support/eclipses.js";
import { sharedJson } from "./shared.js";

const read = (name) => sharedJson(`reference/${name}.json`);
const SOLAR = read("nasa-solar-eclipses").eclipses;
const LUNAR = read("nasa-lunar-eclipses").eclipses;
const SUBTYPES = { P: "partial", A: "annular", T: "total", H: "hybrid", N: "penumbral" };
const KM_PER_DEGREE = 111.3;

/** A test whose `near` is `assertNear`, and which prints each quantity's worst error. */
const measuring = (name, body) =>
    test(name, (t) => {
        const worst = {};
        body((what, actual, expected, tolerance, where) => {
            if (expected === null) return assert.equal(actual, null, `${where} ${what}`);
            assertNear(actual, expected, tolerance, `${where} ${what}`);
            worst[what] = Math.max(worst[what] ?? 0, Math.abs(actual - expected));
        });
        for (const [what, error] of Object.entries(worst)) {
            t.diagnostic(`worst ${what}: ${error.toPrecision(2)}`);
        }
    });

const secondsTT = (eclipse) => eclipse.greatestAt / SECOND + eclipse.deltaT;
const listedSecondsTT = (row) => Date.parse(`${row.date}T${row.greatestTT}Z`) / SECOND;

test("the table has NASA's 349 eclipses from 2024, with their types, and no others", () => {
    const listed = Object.entries({ solar: SOLAR, lunar: LUNAR }).flatMap(
        ([kind, rows]) =>
            rows.map(({ date, type }) => `${kind}-${date} ${SUBTYPES[type[0]]}`)
    );
    const ours = eclipsesBetween(Date.UTC(2024, 0), Infinity).map(
        ({ id, subtype }) => `${id} ${subtype}`
    );
    assert.equal(listed.length, 349);
    assert.deepEqual(ours.sort(), listed.sort());
});

measuring("solar eclipses agree with NASA's catalogue", (near) => {
    for (const row of SOLAR) {
        const { date } = row;
        const eclipse = eclipseById(`solar-${date}`);
        const { x, y } = eclipse.besselian;
        const { lat, lon, magnitude, centralMs, widthKm } = greatestEclipse(eclipse);
        const offDeg = kmBetween([lon, lat], [row.lon, row.lat]) / KM_PER_DEGREE;
        const widthTolerance = Math.max(3, 0.02 * row.pathWidthKm);

        near("time, s", secondsTT(eclipse), listedSecondsTT(row), 15, date);
        near("gamma", Math.sign(y[0]) * Math.hypot(x[0], y[0]), row.gamma, 0.002, date);
        near("magnitude", magnitude, row.magnitude, 0.002, date);
        near("place, degrees", offDeg, 0, 0.3, date);
        near(
            "duration, s",
            centralMs && centralMs / SECOND,
            row.centralDurationS,
            3,
            date
        );
        near("width, km", widthKm, row.pathWidthKm, widthTolerance, date);
        assert.equal(groundPassage(eclipse, 0).miss > 0, /^P|[+-]/.test(row.type), date);
    }
});

measuring("lunar eclipses agree with NASA's catalogue", (near) => {
    for (const row of LUNAR) {
        const { date } = row;
        const eclipse = eclipseById(`lunar-${date}`);
        const { lat, lon } = greatestEclipse(eclipse);
        near("time, s", secondsTT(eclipse), listedSecondsTT(row), 15, date);
        // The catalogue gives the point under the Moon in whole degrees
        near("zenith, degrees", lat, row.zenithLat, 1, date);
        near("zenith, degrees", wrap180(lon - row.zenithLon), 0, 1, date);
        for (const shadow of ["penumbra", "umbra"]) {
            const { magnitude } = lunarCover(eclipse, shadow, eclipse.greatestAt);
            near("magnitude", magnitude, row[`${shadow}lMagnitude`], 0.02, date);
        }
        const barelyHappens = row.penumbralMagnitude < 0.005;
        for (const { subtype, start, end } of lunarPhases(eclipse).phases) {
            const [what, tolerance] = barelyHappens ? ["graze", 3] : ["duration", 2];
            const minutes = (end - start) / MINUTE;
            near(`${what}, min`, minutes, row[`${subtype}Min`], tolerance, date);
        }
    }
});

measuring("the Besselian elements agree with NASA's for five hours", (near) => {
    const tolerances = { x: 0.0015, y: 0.0015, l1: 2e-5, l2: 2e-5, d: 0.001, mu: 0.001 };
    for (const row of read("nasa-besselian").eclipses) {
        const eclipse = eclipseById(`solar-${row.date}`);
        const { besselian } = eclipse;
        const ahead =
            (secondsTT(eclipse) * SECOND - Date.parse(row.date)) / HOUR - row.t0;
        for (const [name, tolerance] of Object.entries(tolerances)) {
            for (const hours of [-2.5, -1, 0, 1, 2.5]) {
                const error =
                    valueAt(besselian[name], hours - ahead) - valueAt(row[name], hours);
                near(name, wrap180(error), 0, tolerance, row.date);
            }
        }
        near("tan f", besselian.tanF1[0], row.tanF1, 1e-6, row.date);
        near("tan f", besselian.tanF2[0], row.tanF2, 1e-6, row.date);
        near("delta T, s", eclipse.deltaT, row.deltaT, 0.5, row.date);
    }
});

measuring("paths are within 10 km of NASA's", (near) => {
    for (const { date, deltaT, rows } of read("nasa-eclipse-paths").eclipses) {
        const stored = eclipseById(`solar-${date}`);
        const versions = {
            "as stored": stored,
            "same delta T": withDeltaT(stored, deltaT)
        };
        for (const [version, eclipse] of Object.entries(versions)) {
            const { path, centralLine } = resultOf(findEclipsePath(eclipse));
            const [edge] = path.coordinates;
            const lines = { north: edge, south: edge, central: centralLine.coordinates };
            for (const row of rows) {
                for (const [name, line] of Object.entries(lines)) {
                    if (!row[name]) continue;
                    const km = kmFromLine([row[name][1], row[name][0]], line);
                    near(`km, ${version}`, km, 0, 10, `${row.time} ${name}`);
                }
            }
        }
    }
});

for (const file of ["eclipse-local", "espenak-local-circumstances"]) {
    measuring(`local circumstances agree with ${file}.json`, (near) => {
        for (const row of read(file).cases) {
            const where = `${row.date} at ${row.lat}, ${row.lon}`;
            const local = solarEclipseAt(row.date, row);
            assert.equal(local.kind, row.kind, where);
            for (const name of ["c1", "c2", "max", "c3", "c4"]) {
                assert.equal(local[name] === null, !row[name], `${where} ${name}`);
                if (!row[name]) continue;
                const late = (local[name].time - Date.parse(row[name].time)) / SECOND;
                // One of Espenak's cases gives its altitudes in whole degrees
                const tolerance = row.date < "2018" ? 0.6 : 0.1;
                near("contact, s", late, 0, 15, `${where} ${name}`);
                near(
                    "altitude",
                    local[name].sunAltDeg,
                    row[name].sunAltDeg,
                    tolerance,
                    where
                );
            }
            if (row.c2) {
                const listed = Date.parse(row.c3.time) - Date.parse(row.c2.time);
                const longer = (local.c3.time - local.c2.time - listed) / SECOND;
                near("duration, s", longer, 0, 10, where);
            }
            for (const name of ["magnitude", "diameterRatio", "obscuration"]) {
                if (name in row) near(name, local[name], row[name], 0.005, where);
            }
        }
    });
}
