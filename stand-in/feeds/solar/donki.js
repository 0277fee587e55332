import { DAY, HOUR, MINUTE } from "@aurora/core";

import { stamp, ticks } from "../../wire.js";
import { scatter } from "./noise.js";
import { shockTime } from "./wind.js";

const MAX_SPAN_MS = 60 * DAY;
const SLOT_MS = 4 * HOUR;
const KM_TO_21_5_RADII = 1.4e7;

const toMinute = (time) => stamp(time, "YYYY-MM-DDTHH:mm[Z]");
const idOf = (time, type) => `${stamp(time, "YYYY-MM-DDTHH:mm:00")}-${type}-001`;
const linkTo = (kind, time) =>
    `https://ccmc.gsfc.nasa.gov/DONKI/view/${kind}/${Math.floor(time / HOUR) % 99999}/-1`;
const instruments = (...names) => names.map((displayName) => ({ displayName }));

const WORDS = (
    "faint bright narrow wide front loop seen first later north south east west limb disk " +
    "source eruption filament dimming arcade region imagery coronagraph frames gap outflow " +
    "measured likely behind beyond opening field lines rising ejecta overlaps previous event"
).split(" ");

// Filler of the length of an analyst's note, which is most of a real reply
const note = (time, length) =>
    Array.from({ length }, (_, i) => {
        const pick = Math.floor(Math.abs(scatter(time / HOUR, i)) * 997);
        return i % 9 === 8 ? pick : WORDS[pick % WORDS.length];
    }).join(" ");

const modelRun = ({ start, arrival }) => ({
    modelCompletionTime: toMinute(start + 5 * HOUR),
    au: 2,
    estimatedShockArrivalTime: arrival ? toMinute(arrival) : null,
    estimatedDuration: arrival ? 22.5 : null,
    rmin_re: null,
    kp_18: null,
    kp_90: arrival ? 5 : null,
    kp_135: arrival ? 7 : null,
    kp_180: arrival ? 8 : null,
    isEarthGB: false,
    isEarthMinorImpact: false,
    link: linkTo("WSA-ENLIL", start),
    impactList: [
        { isGlancingBlow: true, location: "Mars", arrivalTime: toMinute(start + 5 * DAY) }
    ],
    cmeIDs: [idOf(start, "CME")]
});

const cmeEvent = (cme) => ({
    activityID: idOf(cme.start, "CME"),
    catalog: "M2M_CATALOG",
    startTime: toMinute(cme.start),
    instruments: instruments("SOHO: LASCO/C2", "SOHO: LASCO/C3", "GOES: CCOR-1"),
    sourceLocation: "",
    activeRegionNum: null,
    note: note(cme.start, 80),
    submissionTime: toMinute(cme.start + 4 * HOUR),
    versionId: 1,
    link: linkTo("CME", cme.start),
    cmeAnalyses: [
        {
            isMostAccurate: true,
            time21_5: toMinute(cme.start + (KM_TO_21_5_RADII / cme.speed) * 1000),
            latitude: cme.lat,
            longitude: cme.lon,
            halfAngle: cme.halfAngle,
            speed: cme.speed,
            type: cme.speed < 500 ? "S" : "C",
            featureCode: "LE",
            imageType: "running difference",
            measurementTechnique: cme.lon === null ? "Plane-of-sky" : "SWPC_CAT",
            note: note(cme.start + HOUR, 40),
            levelOfData: 0,
            submissionTime: toMinute(cme.start + 4 * HOUR),
            link: linkTo("CMEAnalysis", cme.start),
            enlilList: cme.arrival || cme.speed > 600 ? [modelRun(cme)] : null
        }
    ],
    linkedEvents: null
});

// Six a day, none aimed at Earth, and a quarter of them with no known direction
const passingCme = (slot) => {
    const random = (seed) => scatter(slot / SLOT_MS, seed);
    const share = (seed) => Math.abs(random(seed));
    const lon = Math.round(Math.sign(random(1)) * (65 + 110 * share(1)));
    return {
        start: slot + (12 + 12 * Math.floor(18 * share(2))) * MINUTE,
        speed: Math.round(250 + 600 * share(3) ** 2),
        halfAngle: Math.round(12 + 28 * share(4)),
        lat: Math.round(50 * random(5)),
        lon: (slot / SLOT_MS) % 4 === 0 ? null : lon
    };
};

// One brought the storm, and the next is due within hours
const stormCmes = (now) =>
    [
        { after: 0, speed: 1240, halfAngle: 45, lat: -6, lon: 9 },
        { after: 15 * HOUR, speed: 1080, halfAngle: 38, lat: 11, lon: -17 }
    ].map(({ after, ...cme }) => {
        const arrival = shockTime(now) + after;
        return { ...cme, arrival, start: arrival - 44 * HOUR - 7 * MINUTE };
    });

const cmes = (from, to, { now, scenario }) =>
    [
        ...ticks(from, to, SLOT_MS).map(passingCme),
        ...(scenario.storm ? stormCmes(now) : [])
    ]
        .filter(({ start }) => start >= from && start <= to)
        .sort((a, b) => a.start - b.start)
        .map(cmeEvent);

const STREAM_EVERY_MS = 7 * DAY;

const streams = (from, to) =>
    ticks(from, to, STREAM_EVERY_MS)
        .map((slot) => [slot + 205 * MINUTE, (slot / STREAM_EVERY_MS) % 3 === 0])
        .filter(([time]) => time >= from && time <= to)
        .map(([time, awayFromEarth]) => ({
            hssID: idOf(time, "HSS"),
            eventTime: toMinute(time),
            instruments: awayFromEarth
                ? instruments("STEREO A: IMPACT", "STEREO A: PLASTIC")
                : instruments("SOLAR-1: SWiPS", "ACE: SWEPAM", "ACE: MAG"),
            submissionTime: toMinute(time + 4 * HOUR),
            versionId: 1,
            link: linkTo("HSS", time),
            linkedEvents: null
        }));

// Events are entered about four hours after they happen
const between = (listEvents) => (context) => {
    const from = Date.parse(context.query.startDate);
    const to = Date.parse(context.query.endDate);
    if (!(to - from <= MAX_SPAN_MS)) {
        context.response.status(400);
        return "API Error: give startDate and endDate, at most 60 days apart.";
    }
    return listEvents(from, Math.min(to + DAY - 1, context.now - 4 * HOUR), context);
};

export default {
    "/DONKI-API/get/CME": between(cmes),
    "/DONKI-API/get/HSS": between(streams)
};
