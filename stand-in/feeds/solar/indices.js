import { DAY, HOUR } from "@aurora/core";

import { stamp, ticks, wander } from "../../wire.js";
import { rounded, scatter } from "./noise.js";

// Months are counted from the year 0
const monthAt = (time) =>
    new Date(time).getUTCFullYear() * 12 + new Date(time).getUTCMonth();
const monthTag = (month) =>
    `${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, "0")}`;
const months = (first, last) => ticks(first, last, 1);

const CYCLE_START = monthAt(Date.UTC(2019, 11));
const CYCLE_MONTHS = 132;
const PEAK_MONTH = 58;

// Every cycle has the shape of the 25th, which peaked at 160.9 in October 2024
const smoothed = (month) => {
    const into = (((month - CYCLE_START) % CYCLE_MONTHS) + CYCLE_MONTHS) % CYCLE_MONTHS;
    const width = into < PEAK_MONTH ? 28 : 36;
    return 160.9 * Math.exp(-(((into - PEAK_MONTH) / width) ** 2));
};

const radioFlux = (sunspots) => 66 + 0.72 * sunspots;

const dailySunspots = (time, { storm }) =>
    Math.round(
        smoothed(monthAt(time)) * ((storm ? 1.6 : 0.9) + 0.3 * wander(time, 27 * DAY))
    );

const dailyIndices = ({ now, scenario }) => {
    const rows = ticks(now - 30 * DAY, now - DAY, DAY).map((time) => {
        const spots = dailySunspots(time, scenario);
        const cells = [Math.round(radioFlux(spots)), spots, spots * 7, 1, -999, "*"];
        return (
            stamp(time, "YYYY MM DD") +
            cells.map((cell) => String(cell).padStart(7)).join("") +
            `   6  ${Number(scenario.storm)}  0  4  0  0  0`
        );
    });
    return [
        ":Product: Daily Solar Data            DSD.txt",
        `:Issued: 0225 UT ${stamp(now, "DD MMM YYYY")}`,
        "#  Made-up figures from the stand-in",
        "#  Date      Flux  Spots   Area    New  Field   Bkgd   C  M  X  S  1  2  3",
        ...rows,
        ""
    ].join("\n");
};

const SCHEDULE = { Morning: 17, Noon: 20, Afternoon: 22 };

const fluxReadings = ({ now, scenario }) =>
    ticks(now - 41 * DAY, now, DAY)
        .flatMap((day) =>
            Object.entries(SCHEDULE).map(([name, hour]) => [name, day + hour * HOUR])
        )
        .filter(([, time]) => time <= now)
        .reverse()
        .map(([name, time]) => ({
            time_tag: stamp(time),
            frequency: 2800,
            flux: Math.round(radioFlux(dailySunspots(time, scenario))),
            reporting_schedule: name,
            avg_begin_date: name === "Noon" ? stamp(time - 89 * DAY) : null,
            ninety_day_mean: name === "Noon" ? 130 : null,
            rec_count: name === "Noon" ? 90 : null
        }));

const observedCycle = ({ now }) =>
    months(1749 * 12, monthAt(now) - 1).map((month) => {
        const ssn = smoothed(month) * (1 + 0.2 * scatter(month));
        const modern = (value) => (month < 2004 * 12 ? -1 : value);
        const settled = (value) => (month < monthAt(now) - 6 ? rounded(value, 1) : -1);
        return {
            "time-tag": monthTag(month),
            ssn: rounded(ssn, 1),
            smoothed_ssn: settled(smoothed(month)),
            observed_swpc_ssn: modern(rounded(ssn * 0.95, 2)),
            smoothed_swpc_ssn: modern(settled(smoothed(month) * 0.95)),
            "f10.7": modern(rounded(radioFlux(ssn), 2)),
            "smoothed_f10.7": modern(settled(radioFlux(smoothed(month))))
        };
    });

const SPREAD = {
    predicted: 1,
    high25: 1.06,
    high: 1.1,
    high75: 1.14,
    low25: 0.95,
    low: 0.91,
    low75: 0.85
};

const predictedCycle = ({ now }) =>
    months(monthAt(now) - 6, monthAt(now) + 47).map((month) => ({
        "time-tag": monthTag(month),
        ...Object.fromEntries(
            Object.entries(SPREAD).flatMap(([name, share]) => [
                [`${name}_ssn`, rounded(smoothed(month) * share, 1)],
                [`${name}_f10.7`, rounded(radioFlux(smoothed(month) * share), 1)]
            ])
        )
    }));

export default {
    "/text/daily-solar-indices.txt": dailyIndices,
    "/json/f107_cm_flux.json": fluxReadings,
    "/json/solar-cycle/observed-solar-cycle-indices.json": observedCycle,
    "/json/solar-cycle/predicted-solar-cycle.json": predictedCycle
};
