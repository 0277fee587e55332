import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";

import {
    DAY,
    DEFAULT_RULES,
    HOUR,
    MINUTE,
    dueEvents,
    isQuiet,
    liveAlert,
    liveEvents,
    parseFlareThreshold,
    parseTimeOfDay,
    planReminders,
    stormEvent,
    zoneOffset
} from "../index.js";
import { assertProperty } from "./support/checks.js";

const NOW = Date.UTC(2027, 0, 6, 14);
const NIGHT = { quietStart: "23:00", quietEnd: "07:00" };
const utc = () => 0;
const clock = (time) => new Date(time).toISOString().slice(11, 16);
const entry = (data, fetchedAt = NOW) => ({
    data,
    fetchedAt,
    dataTime: null,
    failure: null
});

/** The `[hours from NOW, key]` of each alert that a run of `[hours, kp]` readings gives. */
const replay = (readings, hours) => {
    const ledger = {};
    return readings.flatMap(([hour, kp]) => {
        const now = NOW + hour * HOUR;
        const due = dueEvents(
            [stormEvent(kp)],
            { rules: DEFAULT_RULES, ...hours },
            ledger,
            now,
            utc
        );
        for (const { key } of due) ledger[key] = now;
        return due.map(({ key }) => [hour, key]);
    });
};

test("a storm is one event until it reaches G4, and then G5", () => {
    const kps = [5.67, 6, 7, 7.67, 8.67, 9, 8, 6];
    assert.deepEqual(replay(kps.map((kp, hour) => [hour, kp])), [
        [1, "kp"],
        [3, "kp-g4"],
        [5, "kp-g5"]
    ]);
});

test("no run of readings repeats an alert within 6 hours", () =>
    assertProperty(
        fc.property(
            fc.array(fc.integer({ min: 12, max: 27 }), { minLength: 30, maxLength: 60 }),
            (thirds) => {
                const fired = replay(thirds.map((third, i) => [i / 2, third / 3]));
                return fired.every(([hour, key], i) =>
                    fired
                        .slice(0, i)
                        .every(([before, other]) => other !== key || hour - before >= 6)
                );
            }
        )
    ));

test("a held storm is sent when quiet hours end only if it lasts, and G4 is not held", () => {
    assert.deepEqual(
        replay(
            [
                [12, 7],
                [17, 6]
            ],
            NIGHT
        ),
        [[17, "kp"]]
    );
    assert.deepEqual(
        replay(
            [
                [12, 7],
                [17, 3]
            ],
            NIGHT
        ),
        []
    );
    assert.deepEqual(replay([[12, 7.67]], NIGHT), [[12, "kp-g4"]]);
});

test("quiet hours follow the zone on the night that the clock changes", () => {
    const quietAt = (time) =>
        isQuiet(NIGHT, Date.parse(time), (at) => zoneOffset("Europe/Oslo", at));
    assert.deepEqual(
        ["27T21:59", "27T22:00", "28T04:59", "28T05:00"].map((time) =>
            quietAt(`2027-03-${time}Z`)
        ),
        [false, true, true, false]
    );
});

test("old readings are not events, and a running flare is", () => {
    const flare = (start, end) => ({
        id: start,
        start,
        peak: null,
        end,
        classLetter: "X",
        classValue: 1
    });
    const old = {
        kpMinute: entry([
            { time: NOW - HOUR - MINUTE, kp: 9, observed: true, estimate: true }
        ]),
        kpObserved: entry([{ time: NOW - 5 * HOUR, kp: 9, observed: true }]),
        flares: entry([flare(NOW - DAY, NOW - DAY + HOUR), flare(NOW - 3 * HOUR, null)])
    };
    const running = [flare(NOW - 2 * HOUR, null)];
    assert.deepEqual(
        liveEvents({ ...old, flareLatest: entry(running, NOW - HOUR) }, NOW),
        []
    );
    assert.equal(liveEvents({ ...old, flareLatest: entry(running) }, NOW).length, 1);
});

test("a storm's text says when it is dark, or that it will not be", () => {
    const body = (lat, now) =>
        liveAlert(stormEvent(7), {
            places: [{ name: "Here", lat, lon: -3 }],
            now,
            formatTime: clock
        }).body;
    assert.match(body(56, NOW), /^Here: dark from 17:[23]0\./);
    assert.match(body(69, Date.UTC(2027, 5, 21)), /does not get dark/);
});

test("typed times and classes are read, or refused with the cause", () => {
    for (const text of ["22:30", "2230", "22.30", "10:30 PM", "22h30"])
        assert.equal(parseTimeOfDay(text), "22:30");
    assert.deepEqual(["730", "7", "12am"].map(parseTimeOfDay), [
        "07:30",
        "07:00",
        "00:00"
    ]);
    assert.throws(() => parseTimeOfDay("25"), /Hours/);
    assert.deepEqual(["m5", "M 5"].map(parseFlareThreshold), ["M5", "M5"]);
    assert.throws(() => parseFlareThreshold("B5"), /C, M or X/);
});

test("an event gets one reminder, at a waking hour, within the system's limit", () => {
    const notice = (subject, start) => {
        const span = { start, end: start + HOUR };
        return { subject, ...span, views: [span] };
    };
    const plan = (notices, now, previous = []) =>
        planReminders({
            sightings: [
                { name: "A", notices },
                { name: "B", notices }
            ],
            previous,
            hours: {},
            now,
            offsetAt: utc,
            formatTime: clock
        }).planned;

    const first = plan([notice("dawn", NOW + 15 * HOUR)], NOW);
    assert.deepEqual(
        first.map(({ time }) => clock(time)),
        ["21:00"]
    );
    assert.deepEqual(plan([notice("dawn", NOW + 22 * HOUR)], NOW + 8 * HOUR, first), []);
    const many = Array.from({ length: 80 }, (_, i) => notice(i, NOW + (i + 1) * DAY));
    assert.equal(plan(many, NOW).length, 60);
});
