import * as v from "valibot";

import { CYCLE } from "../../solar/cycle.js";
import { keepValid, numberIn, parseTable, parseUtc, utcTime } from "../wire.js";
import { orNull } from "./cells.js";

// Missing values are negative, or "*"
const sunspots = numberIn(0, 1000);
const radioFlux = numberIn(30, 2000);

const DAILY_COLUMNS = 16;

const dailyRow = v.pipe(
    v.array(v.string()),
    v.length(DAILY_COLUMNS),
    v.transform(([year, month, day, , sunspotNo]) => ({
        time: `${year}-${month}-${day}T00:00`,
        sunspotNo
    })),
    v.object({ time: utcTime, sunspotNo: sunspots })
);

/** The daily sunspot number for 30 days, up to yesterday. */
export const readSunspots = (text) =>
    keepValid(
        text
            .split("\n")
            .filter((line) => /^[^:#\s]/.test(line))
            .map((line) => line.trim().split(/\s+/)),
        dailyRow,
        (row) => row
    );

const UNOFFICIAL = ["Morning", "Afternoon"];
const fluxRow = v.object({
    time_tag: utcTime,
    flux: radioFlux,
    reporting_schedule: v.literal("Noon")
});

/** Each day's official F10.7, in solar flux units. */
export const readRadioFlux = (text) =>
    keepValid(
        parseTable(text).filter((row) => !UNOFFICIAL.includes(row?.reporting_schedule)),
        fluxRow,
        (row) => ({ time: row.time_tag, f107: row.flux })
    );

const monthStart = (month) => parseUtc(`${month}-01T00:00`);
const month = v.pipe(
    v.string(),
    v.check((text) => !Number.isNaN(monthStart(text)))
);
const monthOf = (row) => ({ month: row["time-tag"], time: monthStart(row["time-tag"]) });

const observedRow = v.object({
    "time-tag": month,
    ssn: sunspots,
    smoothed_ssn: orNull(sunspots),
    "f10.7": orNull(radioFlux)
});

const isEarlierCycle = (row) =>
    typeof row?.["time-tag"] === "string" && row["time-tag"] < CYCLE.firstMonth;

/** This cycle's SolarIndex months. The last six have no `smoothedNo` yet. */
export const readCycleObserved = (text) =>
    keepValid(
        parseTable(text).filter((row) => !isEarlierCycle(row)),
        observedRow,
        (row) => ({
            ...monthOf(row),
            sunspotNo: row.ssn,
            smoothedNo: row.smoothed_ssn,
            f107: row["f10.7"],
            predicted: false
        })
    );

const predictedRow = v.object({
    "time-tag": month,
    predicted_ssn: sunspots,
    "predicted_f10.7": orNull(radioFlux)
});

/** The predicted SolarIndex months, which are smoothed and start six months back. */
export const readCyclePredicted = (text) =>
    keepValid(parseTable(text), predictedRow, (row) => ({
        ...monthOf(row),
        sunspotNo: row.predicted_ssn,
        smoothedNo: row.predicted_ssn,
        f107: row["predicted_f10.7"],
        predicted: true
    }));
