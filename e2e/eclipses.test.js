import assert from "node:assert/strict";
import { test } from "node:test";

import { launchApp } from "./support/app.js";

const MINNEAPOLIS = { lat: "44.98", lon: "-93.27" };

test("acceptance 11: a 2099 eclipse has local contacts or is not visible, and 2101 is refused", async (t) => {
    const app = await launchApp(t, { place: MINNEAPOLIS, timezoneId: "America/Chicago" });
    const year = app.field("Jump to a year");
    const open = (date) => app.byId("eclipse").filter({ hasText: date }).click();

    await app.tab("events");
    await year.fill("2099");
    await open("14 Sep 2099");
    await app.expectText("eclipse-here", "Total here");
    // NASA's elements give 15:41:50 UT, and Chicago keeps summer time
    await app.expectText("eclipse-contacts", /Totality begins\s*10:41:[345]\d/);
    await app.byId("map-pin").waitFor();
    await app.expectText("map-legend", "Central line");
    await app.byText(/eclipse glasses/).waitFor();

    await app.page.goBack();
    await open("21 Mar 2099");
    await app.expectText("eclipse-here", "Not visible here");
    assert.equal(await app.byId("eclipse-contacts").count(), 0);

    await app.page.goBack();
    await year.fill("2100");
    await app.expectText("eclipse-list", "No more up to the end of 2100");
    assert.match(await app.byId("eclipse").last().innerText(), /Sep 2100/);
    await year.fill("2101");
    await app.byText("The year must be from 2017 to 2100.").waitFor();
    assert.doesNotMatch(await app.byId("eclipse-list").innerText(), /2101/);

    await app.open("/eclipse/solar-2101-02-28");
    await app.byText("There is nothing here").waitFor();
});
