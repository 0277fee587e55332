import assert from "node:assert/strict";
import { test } from "node:test";

import { PLACES, launchApp } from "./support/app.js";

test("every setting survives a restart and a cleared cache", async (t) => {
    const app = await launchApp(t, {
        time: "2027-01-06T13:00Z",
        scenario: "storm",
        place: PLACES.tromso
    });
    await app.tap("Photo tips");
    await app.field("Lens f-number").fill("f/1,4");
    await app.field("Focal length in mm").fill("85");
    await app.field("Drive time in minutes").fill("90");
    await app.field("Lens f-number").focus();
    await app.expectText("leave-by", "90 min of driving");

    await app.open("/settings");
    await app.tap("UTC");
    await app.tap("Miles");
    await app.expectText("cache-size", /[1-9]\d* KB|MB/);
    await app.tap("Clear cache");
    await app.tap("Clear");
    await app.expectText("cache-size", /\D0 KB/);

    await app.open("/photo");
    await app.expectText("camera", /3\.2 s.*f\/1\.4/);
    await app.expectText("leave-by", /Leave by \d\d:\d\d UTC, which allows 90 min/);
    await app.open("/solar");
    await app.byText(/mi\/s/).first().waitFor();
    assert.equal(await app.byText(/km\/s/).count(), 0);
});

test("a glossary link opens its entry from a cold start, and an unknown one the list", async (t) => {
    const app = await launchApp(t, { path: "/glossary/KP" });
    await app.expectText("glossary-entry", "How disturbed the Earth's magnetic field is");

    await app.open("/glossary/no-such-term");
    await app.field("Search the glossary").fill("BORTLE");
    await app.byText("Bortle class").first().click();
    await app.expectText("glossary-entry", "A scale of light pollution");
});
