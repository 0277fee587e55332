import * as v from "valibot";

import { flareClassOf, flareFlux } from "../../solar/flareClass.js";
import { keepValid, keepValidInSlices, numberIn, parseTable, utcTime } from "../wire.js";
import { orNull } from "./cells.js";

// Flux is exactly 0 during an outage
const flux = numberIn(1e-10, 0.1);

const SHORT_BAND = "0.05-0.4nm";
const xrayRow = v.object({ time_tag: utcTime, flux, energy: v.literal("0.1-0.8nm") });

/** GOES X-ray flux in the long band, which is the one that flares are classed by. */
export const readXray = (text) =>
    keepValidInSlices(
        parseTable(text).filter((row) => row?.energy !== SHORT_BAND),
        xrayRow,
        (row) => ({ time: row.time_tag, fluxWm2: row.flux })
    );

const classFlux = orNull(
    v.pipe(
        v.string(),
        v.regex(/^[ABCMX]\d\d?(\.\d+)?$/),
        v.transform((name) => flareFlux(name[0], name.slice(1))),
        flux
    )
);

// Until a flare has peaked, or if its peak was missed, the most that was seen stands in
const strongestFlux = (row) =>
    row.max_xrlong ??
    row.max_class ??
    Math.max(
        row.begin_class ?? 0,
        row.end_class ?? 0,
        (row.end_time === null && row.current_class) || 0
    );

// While a flare runs, its missing times are the text "Unk"
const flareRow = v.pipe(
    v.object({
        time_tag: v.optional(orNull(utcTime)),
        begin_time: utcTime,
        max_time: orNull(utcTime),
        end_time: orNull(utcTime),
        begin_class: v.optional(classFlux),
        current_class: v.optional(classFlux),
        max_class: classFlux,
        end_class: v.optional(classFlux),
        max_xrlong: v.optional(orNull(flux))
    }),
    v.check((row) => strongestFlux(row) > 0)
);

const toFlare = (row) => ({
    id: new Date(row.begin_time).toISOString(),
    start: row.begin_time,
    peak: (row.max_xrlong ?? row.max_class) ? row.max_time : null,
    end: row.end_time,
    ...flareClassOf(row.max_class ?? strongestFlux(row)),
    region: null,
    fluxWm2: strongestFlux(row)
});

const FLARE_LIST = { timeOf: (flare) => flare.start, mayBeEmpty: true };

/** A week's Flares. With a null `peak`, the class is the least that the flare reached. */
export const readFlares = (text) =>
    keepValid(parseTable(text), flareRow, toFlare, FLARE_LIST);

/** The latest Flare, in a list of one. Its `end` is null while it runs. */
export const readLatestFlare = (text) =>
    keepValid(
        parseTable(text),
        flareRow,
        (row) => ({ ...toFlare(row), updatedAt: row.time_tag ?? null }),
        FLARE_LIST
    );

const oddsFields = (letter) => [1, 2, 3].map((day) => `${letter}_class_${day}_day`);
const ODDS_FIELDS = ["c", "m", "x"].flatMap(oddsFields);

const oddsRow = v.pipe(
    v.object({
        date: utcTime,
        ...v.entriesFromList(ODDS_FIELDS, orNull(numberIn(0, 100)))
    }),
    v.check((row) => ODDS_FIELDS.some((field) => row[field] !== null))
);

/** Each day's forecast: the percent chance of a C, M and X flare on days 1, 2 and 3. */
export const readFlareOdds = (text) =>
    keepValid(parseTable(text), oddsRow, (row) => {
        const days = (letter) => oddsFields(letter).map((field) => row[field]);
        return { time: row.date, C: days("c"), M: days("m"), X: days("x") };
    });
