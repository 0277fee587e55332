import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR, LENS_FIELDS, MINUTE, departure, photoSettings } from "../index.js";
import { assertProperty } from "./support/checks.js";

const camera = (changes) =>
    photoSettings({ bortle: 4, kp: 3, lensFNumber: 2.8, focalLengthMm: 20, ...changes });

test("ISO follows the sky, and the shutter the lens and the aurora", () => {
    assert.deepEqual(camera(), {
        iso: 1600,
        darkSky: true,
        shutterS: 15,
        shutterLimit: "cap",
        fNumber: 2.8
    });
    assert.equal(camera({ bortle: 5 }).iso, 800);
    assert.equal(camera({ focalLengthMm: 24 }).shutterS, 13);
    assert.deepEqual(
        [5.67, 6, null].map((kp) => camera({ kp }).shutterS),
        [15, 5, 15]
    );
    assert.equal(camera({ kp: 7, focalLengthMm: 85 }).shutterS, 3.2);
});

test("the shutter is never longer than the rule allows, nor half a stop shorter", () => {
    assertProperty(
        fc.property(fc.integer({ min: 4, max: 800 }), (focalLengthMm) => {
            const rule = Math.min(15, 500 / (focalLengthMm * 1.5));
            const { shutterS } = camera({ focalLengthMm });
            assert.ok(shutterS <= rule && shutterS > rule / Math.SQRT2);
        })
    );
});

test("an f-number is read however it is written, and nonsense is refused", () => {
    for (const text of ["f/2.8", "F2.8", "2,8", " ƒ/2,8 ", "1:2.8", "f 2.8"]) {
        assert.equal(LENS_FIELDS.lensFNumber(text), 2.8);
    }
    for (const text of ["0", "-2", "−2.8", "fast", ""]) {
        assert.throws(() => LENS_FIELDS.lensFNumber(text), /from 0.7 to 32/);
    }
    assert.equal(LENS_FIELDS.focalLengthMm("14 MM"), 14);
});

test("leaving goes from wait to now to missed", () => {
    const window = { start: 10 * HOUR, end: 12 * HOUR };
    const leaveBy = 10 * HOUR - 105 * MINUTE;
    assert.equal(departure(window, 90, 0).leaveBy, leaveBy);
    assert.deepEqual(
        [leaveBy - 1, leaveBy, leaveBy + 2 * HOUR].map(
            (now) => departure(window, 90, now).status
        ),
        ["wait", "now", "missed"]
    );
    assert.equal(departure(null, 90, 0), null);
});
