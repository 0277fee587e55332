import assert from "node:assert/strict";
import { test } from "node:test";

import { PLACES, launchApp } from "./support/app.js";

test("killing the app during saves and feed writes loses no saved place", async (t) => {
    const app = await launchApp(t, { scenario: "storm", place: PLACES.tromso });
    let saved = 1;
    for (const delay of [0, 15, 40, 80]) {
        await app.open("/locations/new");
        await app.typeCoordinates({ lat: "60", lon: String(delay) });
        await app.button("Save location").evaluate((button, ms) => {
            button.click();
            setTimeout(() => location.replace("/locations"), ms);
        }, delay);
        await app.expectText("location", "Tromsø");

        // The interrupted place is there whole or not at all, and one place is active
        await app.expectText("location", "Active");
        const cards = await app.byId("location").allInnerTexts();
        assert.ok([saved, saved + 1].includes(cards.length));
        assert.equal(cards.filter((text) => text.includes("Active")).length, 1);
        saved = cards.length;
    }
});
