import { csvFormat } from "d3-dsv";
import assert from "node:assert/strict";
import { test } from "node:test";

import {
    DAY,
    SECOND,
    findPasses,
    groupMembers,
    readFeed,
    searchPasses,
    wrap180
} from "../core/index.js";
import { resultOf } from "../core/resultOf.js";
import { assertNear } from "../core/test/support/checks.js";
import { inEachZone } from "../core/test/support/zones.js";
import { sample, sharedJson, sharedText } from "./shared.js";

const read = (text) => readFeed("satellites", text);
const MINNEAPOLIS = { lat: 44.98, lon: -93.27 };

// CelesTrak's JSON has the same fields as its CSV
const asCsv = (path) => csvFormat(JSON.parse(sample(path)));

const assertAgrees = (found, expected) => {
    const { visible, culmination, maxElDeg } = expected;
    const what = `${expected.noradId} at ${culmination}`;
    for (const edge of ["start", "end"]) {
        const { time, azDeg } = visible[edge];
        assertNear(found[edge].time, Date.parse(time), 2 * SECOND, `${edge} of ${what}`);
        assertNear(wrap180(found[edge].azDeg - azDeg), 0, 5, `azimuth of ${what}`);
    }
    assertNear(
        found.max.time,
        Date.parse(visible.max.time),
        2 * SECOND,
        `max of ${what}`
    );
    const top = Date.parse(culmination);
    if (top > found.start.time && top < found.end.time) {
        assertNear(found.max.elDeg, maxElDeg, 0.2, `elevation of ${what}`);
    }
};

inEachZone(() => {
    for (const observer of sharedJson("reference/passes.json").cases) {
        test(`passes over ${observer.place} in ${observer.elementSet} agree with Skyfield`, () => {
            const { data } = read(
                sharedText(`reference/passes-${observer.elementSet}.csv`)
            );
            const unmatched = new Set(
                [...findPasses(data, observer, Date.parse(observer.start))].flat()
            );
            for (const expected of observer.passes) {
                const found = [...unmatched].find(
                    ({ noradId, max }) =>
                        noradId === expected.noradId &&
                        max.time >= Date.parse(expected.rise) &&
                        max.time <= Date.parse(expected.set)
                );
                unmatched.delete(found);
                if (expected.marginal.length > 0) continue;
                assert.ok(found, `missed ${expected.noradId} at ${expected.culmination}`);
                assertAgrees(found, expected);
            }
            assert.deepEqual([...unmatched], []);
        });
    }

    test("the bright group has Skyfield's 412 passes", () => {
        const { data } = read(sharedText("reference/bright-satellites.csv"));
        const found = [...findPasses(data, MINNEAPOLIS, Date.parse("2026-08-06T12:00Z"))];
        assert.equal(found.length, 157);
        assertNear(found.flat().length, 412, 1);
    });

    test("real replies are read whole, with six-digit numbers and epochs in UTC", () => {
        const { data } = read(sample("celestrak/stations.2026-07-30.two-rows.csv"));
        assert.deepEqual(
            data.map(({ noradId, epoch }) => [noradId, new Date(epoch).toISOString()]),
            [
                [100057, "2026-07-30T03:39:08.864Z"],
                [25544, "2026-07-30T20:40:53.573Z"]
            ]
        );
        const starlink = read(sample("celestrak/starlink.2026-07-13.csv"));
        assert.deepEqual([starlink.data.length, starlink.dropped], [10737, 0]);
        assert.equal(read(asCsv("celestrak/visual.2026-04-27.json")).dropped, 0);
    });
});

test("CelesTrak's plain-text notices are not data", () => {
    for (const name of [
        "error-403-not-updated.2026-03-27",
        "error-invalid-group.2026-04-27"
    ]) {
        assert.throws(
            () => read(sample(`celestrak/${name}.txt`)),
            /not a table of orbits/
        );
    }
});

test("a station is listed once, without its modules and docked craft", () => {
    const namesIn = (text) =>
        groupMembers(read(text).data, "bright").map(({ name }) => name);
    const names = namesIn(asCsv("celestrak/stations.2026-04-27.json"));
    assert.deepEqual(
        names
            .filter((name) => /^(ISS \(|CSS|POISK|SOYUZ|CREW|SHENZHOU)/.test(name))
            .sort(),
        ["CSS (TIANHE)", "ISS (ZARYA)"]
    );
    assert.ok(names.includes("KNACKSAT-2"));
    assert.deepEqual(namesIn(sample("celestrak/stations.2026-07-30.two-rows.csv")), [
        "ISS (ZARYA)"
    ]);
});

test("the real Starlink fleet comes down to a short list with trains from new launches", () => {
    const { data } = read(sample("celestrak/starlink.2026-07-13.csv"));
    const now = Date.parse("2026-07-13T12:00Z");
    const passes = resultOf(
        searchPasses(data, "starlink", MINNEAPOLIS, now, now + 2 * DAY)
    );

    assert.ok(passes.length < 100);
    const launches = passes
        .filter((pass) => pass.train)
        .map((pass) => data.find(({ noradId }) => noradId === pass.noradId).launch);
    assert.ok(launches.length > 0);
    assert.deepEqual(
        launches.filter((launch) => launch < "2026-100"),
        []
    );
});
