import { DAY } from "@aurora/core";

import { stamp } from "../wire.js";

const COUNT = 960;

// Three are near perihelion and bright, at least one of them in each hemisphere's night
const BRIGHT = [
    { q: 1.3, e: 0.9991, peri: 80, node: 20, i: 72, H: 6.5 },
    { q: 1.6, e: 1.0004, peri: 285, node: 190, i: 110, H: 6.8 },
    { q: 1.5, e: 0.55, peri: 30, node: 80, i: 12, H: 9.5 }
];

const faint = (n) => ({
    q: 1.2 + ((n * 37) % 500) / 100,
    e: n % 4 ? 0.05 + ((n * 13) % 90) / 100 : 0.995 + (n % 11) / 1000,
    peri: (n * 137.508) % 360,
    node: (n * 83.317) % 360,
    i: (n * 29.71) % (n % 4 ? 35 : 180),
    H: 14 + (n % 60) / 10
});

const fixed = (value, width, decimals) => value.toFixed(decimals).padStart(width);

const line = (n, now) => {
    const { q, e, peri, node, i, H } = BRIGHT[n] ?? faint(n);
    const month = now - (now % (30 * DAY));
    const perihelion = new Date(
        month + (BRIGHT[n] ? 20 : ((n * 53) % 3000) - 1500) * DAY
    );
    const name = e < 0.99 ? `${900 + n}P/Example` : `C/2026 Z${n + 1} (Example)`;
    return [
        e < 0.99 ? `${String(900 + n).padStart(4, "0")}P       ` : "    CK26Z010",
        `${stamp(perihelion, "YYYY MM")} ${fixed(perihelion.getUTCDate() + (n % 97) / 97, 7, 4)} ${fixed(q, 9, 6)}`,
        fixed(e, 8, 6),
        ...[peri, node, i].map((angle) => fixed(angle, 8, 4)),
        stamp(now, "YYYYMMDD"),
        `${fixed(H, 4, 1)}  4.0`,
        `${name.padEnd(56)} MPEC 2026-Z01`
    ].join("  ");
};

export default {
    "/iau/MPCORB/CometEls.txt": ({ now }) =>
        Array.from({ length: COUNT }, (_, n) => `${line(n, now)}\n`).join("")
};
