// Takes the README's picture from the web build. Run `npm run export:web` first.
import { fileURLToPath } from "node:url";

import { PLACES, launchApp } from "../e2e/support/app.js";

const TABS = ["tonight", "aurora", "solar", "sky"];

let close;
const app = await launchApp(
    { after: (cleanUp) => (close = cleanUp) },
    { time: "2027-01-12T14:00Z", scenario: "storm", place: PLACES.tromso }
);

const pictures = [];
for (const tab of TABS) {
    await app.tab(tab);
    await app.page.waitForTimeout(6000);
    const png = await app.page.screenshot();
    pictures.push(`<img src="data:image/png;base64,${png.toString("base64")}">`);
}

await app.page.setViewportSize({ width: TABS.length * 402 - 12, height: 844 });
await app.page.goto("about:blank");
await app.page.setContent(
    `<body style="margin:0;display:flex;gap:12px">${pictures.join("")}`
);
const path = fileURLToPath(new URL("../docs/screens.png", import.meta.url));
await app.page.screenshot({ path, omitBackground: true });
await close();
