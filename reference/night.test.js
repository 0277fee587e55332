import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY, MINUTE, SECOND, nightAt, nightSky, wrap180 } from "../core/index.js";
import { SUN_LEVELS, moonOver } from "../core/sky/night.js";
import { assertNear } from "../core/test/support/checks.js";
import { sharedJson } from "./shared.js";

const TOLERANCES = {
    altDeg: 0.05,
    minAltDeg: 0.05,
    maxAltDeg: 0.05,
    illumination: 0.002,
    mag: 0.3
};

for (const night of sharedJson("reference/nights.json").cases) {
    test(`the night of ${night.date} in ${night.place} agrees with Skyfield`, () => {
        const sky = nightSky(night, Date.parse(night.midnight));
        assertNear(sky.start, Date.parse(night.start), SECOND, "start");

        const found = { sun: sky.sun, moon: sky.moon, ...sky.planets };
        const expected = { sun: night.sun, moon: night.moon, ...night.planets };
        for (const [body, fields] of Object.entries(expected)) {
            for (const [field, value] of Object.entries(fields)) {
                const name = `${body}.${field}`;
                const actual = found[body][field];
                const grazing = night.grazing.includes(name);
                if (field === "azDeg") {
                    assertNear(wrap180(actual - value), 0, 0.2, name);
                } else if (field in TOLERANCES) {
                    assertNear(actual, value, TOLERANCES[field], name);
                } else if (value === null || actual === null) {
                    assert.ok(
                        grazing || actual === value,
                        `${name}: ${actual}, not ${value}`
                    );
                } else {
                    assertNear(
                        actual,
                        Date.parse(value),
                        grazing ? 5 * MINUTE : 30 * SECOND,
                        name
                    );
                }
            }
        }
    });
}

for (const table of sharedJson("reference/usno-rise-set.json").tables) {
    test(`${table.body} times at latitude ${table.lat} agree with the USNO`, () => {
        for (const event of ["rise", "set"]) {
            for (const text of table[event]) {
                const time = Date.parse(text);
                const misses = [-DAY, 0, DAY].flatMap((shift) => {
                    const night = nightAt(table, time + shift);
                    const moon = moonOver(night);
                    const crossings =
                        table.body === "sun"
                            ? night.sunCurve.crossings(SUN_LEVELS.horizon)
                            : moon.curve.crossings(moon.riseDeg);
                    return crossings
                        .filter((crossing) => crossing.rising === (event === "rise"))
                        .map((crossing) => Math.abs(crossing.time - time));
                });
                assertNear(Math.min(...misses), 0, MINUTE, `${event} at ${text}`);
            }
        }
    });
}
