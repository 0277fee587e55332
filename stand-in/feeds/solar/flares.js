import { DAY, HOUR, MINUTE, flareClassOf, flareName } from "@aurora/core";

import { stamp, ticks, wander, zulu } from "../../wire.js";
import { scatter } from "./noise.js";

const SLOT_MS = 4 * HOUR;
const RISE_MS = 12 * MINUTE;
const FADE_MS = 20 * MINUTE;

const className = (flux) => flareName(flareClassOf(flux));

const background = (time, { storm }) =>
    (storm ? 1.4e-6 : 4e-7) * (1 + 0.15 * wander(time, 5 * HOUR));

// One flare in each four hours: B and C when quiet, and up to M4 in a storm
const flaresBetween = (from, { now, scenario }) =>
    ticks(from, now, SLOT_MS)
        .map((slot) => {
            const share = (seed) => Math.abs(scatter(slot / SLOT_MS, seed));
            const begin = slot + Math.round(180 * share(1)) * MINUTE;
            const flux = (scenario.storm ? 3e-6 : 7e-7) * 14 ** (share(2) ** 2);
            return { begin, peak: begin + RISE_MS, end: begin + RISE_MS + FADE_MS, flux };
        })
        .filter((flare) => flare.begin <= now);

/** The long-band X-ray flux at a time, in W/m2. */
export const xrayFlux = (time, scenario) => {
    const floor = background(time, scenario);
    const excess = flaresBetween(time - SLOT_MS, { now: time, scenario }).map(
        ({ peak, flux }) =>
            (flux - background(peak, scenario)) *
            Math.exp(
                time < peak
                    ? -(((peak - time) / RISE_MS) ** 2) * 6
                    : (peak - time) / FADE_MS
            )
    );
    return excess.reduce((sum, flux) => sum + flux, floor);
};

const xrays = ({ now, scenario }) =>
    ticks(now - 6 * HOUR + MINUTE, now - 2 * MINUTE, MINUTE).flatMap((time) =>
        Object.entries({ "0.05-0.4nm": 0.03, "0.1-0.8nm": 1 }).map(([energy, share]) => {
            const flux = xrayFlux(time, scenario) * share;
            const correction = 6e-8 * (1 + 0.1 * scatter(time / MINUTE, share));
            return {
                time_tag: zulu(time),
                satellite: 18,
                flux,
                observed_flux: flux + correction,
                electron_correction: correction,
                electron_contaminaton: share < 1,
                energy
            };
        })
    );

const flareRow = ({ begin, peak, end, flux }, { now, scenario }) => ({
    time_tag: zulu(begin),
    begin_time: zulu(begin),
    begin_class: className(xrayFlux(begin, scenario)),
    max_time: peak <= now ? zulu(peak) : "Unk",
    max_class: peak <= now ? className(flux) : null,
    max_xrlong: peak <= now ? flux : null,
    max_ratio: peak <= now ? Math.sqrt(flux) * 40 : null,
    max_ratio_time: peak <= now ? zulu(peak - 2 * MINUTE) : "Unk",
    current_int_xrlong: flux * 900,
    end_time: end <= now ? zulu(end) : "Unk",
    end_class: end <= now ? className(xrayFlux(end, scenario)) : null,
    satellite: 18
});

// A running flare is only in the latest-flare file
const flareList = (context) =>
    flaresBetween(context.now - 7 * DAY + SLOT_MS, context)
        .filter((flare) => flare.end <= context.now)
        .map((flare) => flareRow(flare, context));

const latestFlare = (context) => [
    {
        ...flareRow(flaresBetween(context.now - SLOT_MS, context).at(-1), context),
        time_tag: zulu(context.now - (context.now % MINUTE)),
        current_class: className(xrayFlux(context.now, context.scenario))
    }
];

const probabilities = ({ now, scenario }) => {
    const odds = scenario.storm
        ? { c_class: 99, m_class: 70, x_class: 25, "10mev_protons": 20 }
        : { c_class: 55, m_class: 10, x_class: 1, "10mev_protons": 1 };
    const fields = Object.entries(odds).flatMap(([name, percent]) =>
        [1, 2, 3].map((day) => [
            `${name}_${day}_day`,
            day === 3 && percent > 5 ? percent - 5 : percent
        ])
    );
    return ticks(now - 30 * DAY, now, DAY)
        .reverse()
        .map((date) => ({
            date: stamp(date),
            ...Object.fromEntries(fields),
            polar_cap_absorption: "green"
        }));
};

export default {
    "/json/goes/primary/xrays-6-hour.json": xrays,
    "/json/goes/primary/xray-flares-7-day.json": flareList,
    "/json/goes/primary/xray-flares-latest.json": latestFlare,
    "/json/solar_probabilities.json": probabilities
};
