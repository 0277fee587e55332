import assert from "node:assert/strict";
import { test } from "node:test";

import { PLACES, launchApp } from "./support/app.js";

// Stands in for the system's share sheet, and keeps the start of the file that it is given
const installShareSheet = () => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => {
        window.sharedBytes = [...new Uint8Array(await file.slice(0, 24).arrayBuffer())];
    };
};

for (const deviceScaleFactor of [1, 2.625]) {
    test(`acceptance 8: Share opens the sheet with a 1080 × 1350 PNG at density ${deviceScaleFactor}`, async (t) => {
        const app = await launchApp(t, {
            scenario: "storm",
            place: PLACES.tromso,
            deviceScaleFactor
        });
        await app.page.evaluate(installShareSheet);
        await app.tap("Share");

        const shared = await app.page.waitForFunction(() => window.sharedBytes);
        const png = Buffer.from(await shared.jsonValue());
        assert.equal(png.toString("latin1", 1, 4), "PNG");
        assert.deepEqual([png.readUInt32BE(16), png.readUInt32BE(20)], [1080, 1350]);
    });
}
