import Jimp from "jimp-compact";

import { scatter } from "./noise.js";

// Positions run from -1 to 1 across the picture
const blob = (x, y, atX, atY, width, height = width) =>
    Math.exp(-(((x - atX) / width) ** 2 + ((y - atY) / height) ** 2));

const streamers = (x, y) => {
    const angle = Math.atan2(y, x);
    return (
        0.55 +
        0.3 * Math.cos(2 * angle + 0.4) +
        0.15 * Math.sin(7 * angle) * Math.cos(4 * angle)
    );
};

const DISC = 0.62;

const sun = (x, y, storm) => {
    const r = Math.hypot(x, y) / DISC;
    if (r > 1) return 0.75 * Math.exp((1 - r) * (14 - 11 * streamers(x, y)));
    const mottle =
        Math.sin(31 * x + 2 * Math.sin(17 * y)) * Math.sin(27 * y + 2 * Math.sin(21 * x));
    const active =
        blob(x, y, 0.12, 0.14, 0.1, 0.06) + 0.7 * blob(x, y, -0.34, -0.2, 0.07, 0.05);
    const hole = blob(x, y, storm ? 0.25 : -0.1, -0.25, 0.1, 0.2);
    return (
        (0.36 + 0.36 * r ** 8 + 0.04 * mottle) * (1 - 0.9 * hole) +
        (storm ? 0.9 : 0.45) * active
    );
};

const corona = (occulter) => (x, y, storm) => {
    const r = Math.hypot(x, y);
    if (r < occulter) return 0.08;
    const halo = storm
        ? 0.22 * Math.exp(-(((Math.hypot(x - 0.06, y) - 0.62) / 0.07) ** 2))
        : 0;
    return 0.14 + 0.9 * streamers(x, y) * (occulter / r) ** 0.8 + halo;
};

// Each view's false colour is its brightness raised to a power, for red, green and blue
const SUVI = { size: 1280, type: Jimp.MIME_PNG, light: sun };
const LASCO = { size: 512, type: Jimp.MIME_JPEG };
const VIEWS = new Map([
    ["171", { ...SUVI, powers: [0.6, 0.95, 3.5] }],
    ["195", { ...SUVI, powers: [0.65, 1.25, 2.4] }],
    ["304", { ...SUVI, powers: [0.45, 1.9, 4.5] }],
    ["c2", { ...LASCO, light: corona(0.36), powers: [0.5, 1.7, 3.5] }],
    ["c3", { ...LASCO, light: corona(0.13), powers: [2.2, 1.2, 0.45] }]
]);

const LEVELS = 96;

const paint = ({ size, type, light, powers }, storm) => {
    const palette = Array.from({ length: LEVELS + 1 }, (_, level) =>
        Jimp.rgbaToInt(
            ...powers.map((power) => Math.round(255 * (level / LEVELS) ** power)),
            255
        )
    );
    const picture = new Jimp(size, size)
        .quality(85)
        .filterType(0)
        .deflateStrategy(0)
        .deflateLevel(3);
    for (let i = 0; i < size * size; i++) {
        const x = ((i % size) / size) * 2 - 1;
        const y = (Math.floor(i / size) / size) * 2 - 1;
        // Grain keeps the files near the size of real ones
        const level = Math.round(LEVELS * light(x, y, storm) * (1 + 0.05 * scatter(i)));
        picture.bitmap.data.writeUInt32BE(palette[Math.min(LEVELS, level)], i * 4);
    }
    return Jimp.encoders[type](picture);
};

const painted = new Map();

/** A drawn picture of the Sun in a view's own format and size, or undefined for no such view. */
export const paintView = (view, storm) => {
    const key = `${view}:${storm}`;
    if (VIEWS.has(view) && !painted.has(key))
        painted.set(key, paint(VIEWS.get(view), storm));
    return painted.get(key);
};
