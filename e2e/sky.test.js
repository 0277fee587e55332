import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR } from "../core/index.js";
import { PLACES, launchApp } from "./support/app.js";

const requestsFor = (app, group) =>
    app.standIn.requests.filter(({ url }) => url.includes(`GROUP=${group}`)).length;

test("acceptance 6: 20-day-old elements are marked stale and fetched again", async (t) => {
    const app = await launchApp(t);
    app.standIn.adjust = { elementAgeDays: 20 };
    await app.onboard(PLACES.edinburgh);
    await app.tab("sky");
    await app.expectText("stale-passes", /stale.*20 days old/);
    assert.equal(await app.byId("pass").count(), 0);
    assert.equal(requestsFor(app, "visual"), 1);

    // Well before the daily refresh, as soon as CelesTrak's policy allows
    app.standIn.adjust = {};
    await app.advance(2.1 * HOUR);
    await app.byId("pass").first().waitFor();
    assert.equal(requestsFor(app, "visual"), 2);
    assert.equal(await app.byId("stale-passes").count(), 0);
});

test("acceptance 9: in UTC every time on Sky shifts and has the suffix", async (t) => {
    const app = await launchApp(t, { place: PLACES.edinburgh });
    const skyText = async () => {
        await app.open("/sky");
        await app.byId("pass").first().waitFor();
        await app.byId("comet").first().waitFor();
        // The passes are cut at now, so only those above them hold still
        const ids = ["moon", "twilight", "planets", "comets"];
        return (await Promise.all(ids.map((id) => app.byId(id).innerText()))).join("\n");
    };
    const minutesIn = (text) =>
        [...text.matchAll(/(\d\d):(\d\d)/g)].map(([, h, m]) => h * 60 + Number(m));

    const local = minutesIn(await skyText());
    await app.open("/settings");
    await app.tap("UTC");
    await app.page.waitForFunction(() =>
        [...document.querySelectorAll("div")].some(
            (node) =>
                node.textContent === "UTC" &&
                getComputedStyle(node).textDecorationLine === "underline"
        )
    );
    const utc = minutesIn(await skyText());

    assert.ok(local.length > 30);
    assert.deepEqual(
        utc.map((minutes) => (minutes + 60) % 1440),
        local
    );
    assert.doesNotMatch(
        await app.byId("sky").innerText(),
        /\d\d:\d\d(?! UTC|–\d\d:\d\d UTC)/
    );
});

test("Starlink is fetched on request, and its track opens offline from a cold start", async (t) => {
    const app = await launchApp(t, { place: PLACES.edinburgh });
    await app.tab("sky");
    await app.byId("pass").first().waitFor();
    assert.equal(requestsFor(app, "starlink"), 0);

    await app.tap("Starlink");
    await app.byId("pass").filter({ hasText: "Starlink train" }).first().click();
    await app.byId("sky-track").waitFor();
    app.goOffline();
    await app.page.reload();
    await app.expectText("pass-detail", "Starlink train of");

    await app.open("/pass/visual/25544/soon");
    await app.expectText("pass-detail", "No pass to show");
});
