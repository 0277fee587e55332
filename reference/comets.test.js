import assert from "node:assert/strict";
import { test } from "node:test";

import { RAD, cometPosition, readFeed, wrap180 } from "../core/index.js";
import { assertNear } from "../core/test/support/checks.js";
import { inEachZone } from "../core/test/support/zones.js";
import { sample, sharedJson } from "./shared.js";

inEachZone(() => {
    for (const { name, line, positions } of sharedJson("reference/comets.json").cases) {
        test(`${name} agrees with Skyfield`, () => {
            const [comet] = readFeed("comets", line).data;
            for (const expected of positions) {
                const found = cometPosition(comet, Date.parse(expected.time));
                const across =
                    wrap180(found.raDeg - expected.raDeg) * Math.cos(found.decDeg * RAD);
                assertNear(
                    Math.hypot(across, found.decDeg - expected.decDeg),
                    0,
                    0.01,
                    expected.time
                );
                assertNear(found.rAu, expected.rAu, 0.0005, "distance from the Sun");
                assertNear(
                    found.deltaAu,
                    expected.deltaAu,
                    0.0005,
                    "distance from Earth"
                );
                assertNear(found.mag, expected.mag, 0.05, "magnitude");
            }
        });
    }

    test("the real list is read whole, less its lost comets, and every one has a place", () => {
        const { data, dropped } = readFeed(
            "comets",
            sample("mpc-comets/CometEls.2026-01-03.txt")
        );
        assert.deepEqual([data.length, dropped], [1005, 0]);
        for (const comet of data) {
            const position = cometPosition(comet, Date.UTC(2027, 0, 6));
            assert.ok(Object.values(position).every(Number.isFinite), comet.designation);
        }
    });

    test("fragments, inactive and interstellar objects are read, and type D is not", () => {
        const { data } = readFeed(
            "comets",
            sample("mpc-comets/CometEls.2026-09-28.13-rows.txt")
        );
        const names = data.map((comet) => comet.designation);
        assert.equal(names.length, 11);
        for (const name of ["C/2025 K1-B (ATLAS)", "A/2025 S2", "3I/ATLAS"]) {
            assert.ok(names.includes(name), name);
        }
    });
});
