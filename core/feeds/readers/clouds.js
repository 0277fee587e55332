import * as v from "valibot";

import { SECOND } from "../../units.js";
import { keepValid, numberIn, parseJson, parseUtc } from "../wire.js";

const hourRow = v.object({
    time: v.pipe(v.number(), v.finite()),
    total: numberIn(0, 100),
    low: v.fallback(numberIn(0, 100), null)
});

/** The CloudHours of one point in an Open-Meteo reply. An hour with a null total is dropped. */
export const readCloudPoint = (point) => {
    const hourly = point?.hourly;
    if (!Array.isArray(hourly?.time)) throw new Error("The reply has no hourly forecast");

    // Text times are local, with one offset for the whole reply. Unix times are UTC.
    const offset = (point.utc_offset_seconds ?? 0) * SECOND;
    const rows = hourly.time.map((time, i) => ({
        time: typeof time === "number" ? time * SECOND : parseUtc(time) - offset,
        total: hourly.cloud_cover?.[i],
        low: hourly.cloud_cover_low?.[i] ?? null
    }));
    return keepValid(rows, hourRow, (row) => ({
        time: row.time,
        totalPct: Math.round(row.total),
        lowPct: row.low === null ? null : Math.round(row.low)
    }));
};

/** Open-Meteo's hourly cloud cover for one place. */
export const readClouds = (text) => readCloudPoint(parseJson(text));
