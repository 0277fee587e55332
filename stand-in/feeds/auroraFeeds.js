import { DAY, HOUR, KP_PERIOD_MS, MINUTE, stormLevel } from "@aurora/core";

import { stamp, ticks } from "../wire.js";
import { periodKp } from "./verdictFeeds.js";

const STORM_NAMES = ["Below G1", "Minor", "Moderate", "Strong", "Severe", "Extreme"];
const WATCH_CODES = [null, "20", "30", "50", "99", "99"];

// Every 13 days, a storm that lasted nine hours
const pastKp = (time, context) => {
    const day = Math.floor(time / DAY);
    const stormed =
        day % 13 === 0 && time % DAY >= 15 * HOUR && context.now - time > 3 * DAY;
    return stormed ? 5 + (day % 2) : periodKp(time, context);
};

const historyRow = (day, context) => {
    const kps = ticks(day, day + DAY - 1, KP_PERIOD_MS).map((time) =>
        time + KP_PERIOD_MS <= context.now ? pastKp(time, context) : -1
    );
    const station = `     9 ${kps.map((kp) => String(Math.round(kp)).padStart(2)).join("")}`;
    const planetary = kps.map((kp) => kp.toFixed(2).padStart(6)).join("");
    return `${stamp(day, "YYYY MM DD")}${station}${station}     9 ${planetary}`;
};

const stormHistory = (context) =>
    [
        ":Product: Daily Geomagnetic Data          DGD.txt",
        `:Issued: ${stamp(context.now, "HHmm [UT] DD MMM YYYY")}`,
        "#  Made-up values",
        "#  Date        A     K-indices        A     K-indices        A     K-indices",
        ...ticks(context.now - 29 * DAY, context.now, DAY).map((day) =>
            historyRow(day, context)
        ),
        ""
    ].join("\n");

const textTime = (time) => stamp(time, "YYYY MMM DD HHmm [UTC]");

/** One row of the archive. As in the real one, its lines end in two ways. */
export const bulletinRow = (time, product, code, ...lines) => ({
    product_id: product,
    issue_datetime: stamp(time, "YYYY-MM-DD HH:mm:ss.SSS"),
    message:
        `Space Weather Message Code: ${code}\r\n` +
        `Serial Number: ${Math.floor(time / HOUR) % 10000}\r\n` +
        `Issue Time: ${textTime(time)}\r\n\r\n${lines.join(" \n")}`
});

/** A watch that gives a storm level for its day of issue and each day after. */
export const watchRow = (time, levels) => {
    const highest = Math.max(...levels);
    const days = levels.map(
        (level, i) =>
            `${stamp(time + i * DAY, "MMM DD")}:  ${level ? `G${level}` : "None"} (${STORM_NAMES[level]})`
    );
    return bulletinRow(
        time,
        `A${WATCH_CODES[highest]}F`,
        `WATA${WATCH_CODES[highest]}`,
        `WATCH: Geomagnetic Storm Category G${highest} Predicted`,
        "Highest Storm Level Predicted by Day:",
        days.join("   "),
        "THIS SUPERSEDES ANY/ALL PRIOR WATCHES IN EFFECT"
    );
};

const ROUTINE = [
    ["K04W", "WARK04", "WARNING: Geomagnetic K-index of 4 expected"],
    ["EF3A", "ALTEF3", "ALERT: Electron 2MeV Integral Flux exceeded 1000pfu"],
    ["TIIA", "ALTTP2", "ALERT: Type II Radio Emission"],
    ["P11W", "WARPX1", "WARNING: Proton 10MeV Integral Flux above 10pfu expected"]
];
// The last week's Kp and flares are on screen too, and would contradict these
const OLDER = [
    ...ROUTINE,
    ["K04A", "ALTK04", "ALERT: Geomagnetic K-index of 4"],
    ["XM5A", "ALTXMF", "ALERT: X-Ray Flux exceeded M5"],
    ["XM5S", "SUMXM5", "SUMMARY: X-ray Event exceeded M5"]
];
const ROUTINE_GAP_MS = 7 * HOUR;

const routineRow = (time, now) => {
    const kinds = now - time > 8 * DAY ? OLDER : ROUTINE;
    return bulletinRow(
        time + 17 * MINUTE,
        ...kinds[(time / ROUTINE_GAP_MS) % kinds.length],
        `Begin Time: ${textTime(time)}`,
        "Comment: This is a made-up bulletin."
    );
};

const stormRows = ({ now, scenario }) => {
    const level = stormLevel(scenario.kp);
    if (level === 0) return [];
    const k = Math.round(scenario.kp);
    const began = now - (now % KP_PERIOD_MS);
    return [
        watchRow(now - (now % DAY) - 5 * HOUR, [0, level, level]),
        bulletinRow(
            began,
            `K0${k}A`,
            `ALTK0${k}`,
            `ALERT: Geomagnetic K-index of ${k}`,
            `Threshold Reached: ${textTime(began - MINUTE)}`,
            `NOAA Scale: G${level} - ${STORM_NAMES[level]}`
        )
    ];
};

const bulletins = (context) =>
    [
        ...ticks(context.now - 30 * DAY, context.now - HOUR, ROUTINE_GAP_MS).map((time) =>
            routineRow(time, context.now)
        ),
        ...stormRows(context)
    ].sort((a, b) => b.issue_datetime.localeCompare(a.issue_datetime));

export default {
    "/text/daily-geomagnetic-indices.txt": stormHistory,
    "/products/alerts.json": bulletins
};
