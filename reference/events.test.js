import assert from "node:assert/strict";
import { test } from "node:test";

import { METEOR_SHOWERS } from "../core/data/meteorShowers.js";
import { DAY, HOUR, MINUTE, closestApproach, showerById } from "../core/index.js";
import { showerIn } from "../core/sky/events/showers.js";
import { assertNear } from "../core/test/support/checks.js";
import { sharedJson } from "./shared.js";

const { cases } = sharedJson("reference/conjunctions.json");
const { showers } = sharedJson("reference/imo-meteor-showers.json");

const named = (body) => body[0].toUpperCase() + body.slice(1);

test("every closest approach of two planets is within 0.01° and 30 minutes", (t) => {
    const worst = { deg: 0, minutes: 0 };
    for (const { bodies, time, separationDeg } of cases) {
        const expected = Date.parse(time);
        const what = `${bodies} at ${time}`;
        // Lopsided, so that no sample falls on the answer
        const found = closestApproach(
            bodies.map(named),
            expected - 3.3 * DAY,
            expected + 5.9 * DAY
        );
        assertNear(found.separationDeg, separationDeg, 0.01, what);
        assertNear(found.time, expected, 30 * MINUTE, what);
        worst.deg = Math.max(worst.deg, Math.abs(found.separationDeg - separationDeg));
        worst.minutes = Math.max(worst.minutes, Math.abs(found.time - expected) / MINUTE);
    }
    t.diagnostic(
        `${cases.length} cases, at worst ${worst.deg.toFixed(4)}° and ${worst.minutes.toFixed(1)} min`
    );
});

test("the peak of every shower on the IMO's list is within an hour", (t) => {
    const errors = showers.map(({ code, start, end, solarLongitudeDeg, ...listed }) => {
        const { peakDate } = showerIn(
            { code, active: [start, end], solarLongitudeDeg },
            // A shower that spans New Year is dated by its end
            code === "COM" ? 2028 : 2027
        );
        const expected = Date.parse(listed.computedPeak2027);
        assertNear(peakDate, expected, HOUR, code);
        return Math.abs(peakDate - expected) / MINUTE;
    });
    t.diagnostic(
        `${errors.length} showers, at worst ${Math.max(...errors).toFixed(1)} min`
    );
});

test("the bundled table has the IMO's figures, and every night shower with a ZHR of 10", () => {
    for (const row of METEOR_SHOWERS) {
        const imo = showers.find(({ code }) => code === row.code);
        assert.deepEqual(
            [row.active, row.radiantRa, row.radiantDec, row.populationIndex, row.zhr],
            [[imo.start, imo.end], imo.raDeg, imo.decDeg, imo.r, imo.zhr],
            row.code
        );
        assert.equal(row.solarLongitudeDeg, imo.solarLongitudeDeg, row.code);
    }
    for (const { code, name, zhr } of showers) {
        if (zhr >= 10 && !name.startsWith("Daytime")) {
            assert.ok(showerById(`shower-${code}-2027`), name);
        }
    }
});
