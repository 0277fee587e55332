// Draws the app's icon, splash mark and notification icon.
import { fileURLToPath } from "node:url";

import { launchChromium } from "../e2e/support/chromium.js";

const rays = Array.from({ length: 7 }, (_, i) => {
    const foot = 66 - 7 * Math.sin(i * 0.85 - 0.9) - i * 1.2;
    const length = [20, 28, 36, 30, 34, 26, 19][i];
    return `<rect x="${24.5 + i * 7.6}" y="${foot - length + 6}" width="5.2" height="${length}" rx="2.6"/>`;
}).join("");

const drawing = ({ background = "none", fill = "url(#ray)", scale }) => `
<svg viewBox="0 0 100 100" style="display:block">
  <linearGradient id="ray" x2="0" y2="1">
    <stop stop-color="#c257c9"/><stop offset=".5" stop-color="#27c9a6"/><stop offset="1" stop-color="#5ff5ae"/>
  </linearGradient>
  <rect width="100" height="100" fill="${background}"/>
  <g fill="${fill}" transform="translate(50 50) scale(${scale}) translate(-50 -52)">${rays}</g>
</svg>`;

const ICONS = {
    icon: { size: 1024, background: "#060a12", scale: 1.25 },
    mark: { size: 1024, scale: 0.85 },
    notification: { size: 96, fill: "#fff", scale: 1.6 }
};

const browser = await launchChromium();
for (const [name, icon] of Object.entries(ICONS)) {
    const page = await browser.newPage({
        viewport: { width: icon.size, height: icon.size }
    });
    await page.setContent(`<body style="margin:0">${drawing(icon)}</body>`);
    const path = fileURLToPath(new URL(`../app/assets/${name}.png`, import.meta.url));
    await page.screenshot({ path, omitBackground: !icon.background });
}
await browser.close();
