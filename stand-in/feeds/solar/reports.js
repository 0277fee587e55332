import { DAY, HOUR, MINUTE, flareFlux, stormLevel } from "@aurora/core";

import { stamp } from "../../wire.js";
import { xrayFlux } from "./flares.js";

const LEVEL_NAMES = ["none", "minor", "moderate", "strong", "severe", "extreme"];

const level = (n) => ({ Scale: String(n), Text: LEVEL_NAMES[n] });
const NO_LEVEL = { Scale: null, Text: null };

const scales = ({ now, scenario }) => {
    const stamps = (time) => ({
        DateStamp: stamp(time, "YYYY-MM-DD"),
        TimeStamp: stamp(time, "HH:mm:00")
    });
    const storm = stormLevel(scenario.kp) || 0;
    const observed = (time, r) => ({
        ...stamps(time),
        R: { ...level(r), MinorProb: null, MajorProb: null },
        S: { ...level(Number(scenario.storm)), Prob: null },
        G: level(storm)
    });
    const forecast = (days) => ({
        ...stamps(days ? now - (now % DAY) + days * DAY : now),
        R: { ...NO_LEVEL, MinorProb: scenario.storm ? "70" : "10", MajorProb: "1" },
        S: { ...NO_LEVEL, Prob: scenario.storm ? "20" : "1" },
        G: level(Math.max(0, storm - 2 * days))
    });
    return {
        0: observed(now, Number(xrayFlux(now, scenario) >= flareFlux("M", 1))),
        1: forecast(0),
        2: forecast(1),
        3: forecast(2),
        "-1": observed(now - DAY, Number(scenario.storm))
    };
};

const wrapped = (prose) => prose.replace(/(.{1,72})(?: |$)/g, "$1\n");

const section = (title, summary, forecast) =>
    `${title}\n\n.24 hr Summary...\n${wrapped(summary)}\n.Forecast...\n${wrapped(forecast)}`;

const discussion = ({ now, scenario: { storm } }) => {
    // It is issued at 00:30 and 12:30
    const issuedAt = now - ((now - 30 * MINUTE) % (12 * HOUR));
    const date = (days) => stamp(issuedAt + days * DAY, "DD MMM");
    const sections = [
        section(
            "Solar Activity",
            storm
                ? "The Sun was busy, with several M-class flares from a large and complex group near the middle of the disk. A CME from the same group was modelled and should reach Earth."
                : "The Sun produced only B-class and C-class flares. The numbered groups on the disk were small and changed little, and none of the CMEs that were seen is aimed at Earth.",
            `Flaring should stay at about this level through ${date(2)}, since no group is due to rotate on or off the disk.`
        ),
        section(
            "Energetic Particle",
            `Electrons above 2 MeV stayed at ordinary levels at geostationary orbit. Protons above 10 MeV were ${storm ? "just over" : "far below"} the S1 threshold for the whole period.`,
            `Little change in either electrons or protons is expected through ${date(2)}.`
        ),
        section(
            "Solar Wind",
            storm
                ? "A CME shock arrived on top of a positive polarity coronal hole high-speed stream (+CH HSS). Speed rose above 700 km/s and Bz held well to the south for several hours."
                : "The wind was slow and steady, at 340-430 km/s. The total field stayed near 4 nT and Bz made no lasting turn to the south.",
            storm
                ? `CME and +CH HSS effects should continue through ${date(1)}. Calmer wind is likely on ${date(2)}.`
                : `Slow wind should last through ${date(2)}. The onset of a negative polarity CH HSS is possible on ${date(3)}.`
        ),
        section(
            "Geospace",
            `The geomagnetic field was ${storm ? "at storm levels after the shock arrived" : "quiet for the whole period"}.`,
            `${storm ? "Further storm periods are" : "Mostly quiet conditions are"} likely through ${date(1)}, and unsettled periods are possible after that.`
        )
    ];
    return [
        ":Product: Forecast Discussion",
        `:Issued: ${stamp(issuedAt, "YYYY MMM DD HHmm")} UTC`,
        "# Made-up text from the stand-in",
        "#",
        sections.join("\n")
    ].join("\n");
};

export default {
    "/products/noaa-scales.json": scales,
    "/text/discussion.txt": discussion
};
