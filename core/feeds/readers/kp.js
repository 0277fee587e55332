import * as v from "valibot";

import { keepValid, numberIn, parseTable, utcTime } from "../wire.js";

const kp = numberIn(0, 9);

const observedRow = v.object({ time_tag: utcTime, Kp: kp });

/** SWPC's 3-hour Kp. `time` is the start of the period. */
export const readKpObserved = (text) =>
    keepValid(parseTable(text), observedRow, (row) => ({
        time: row.time_tag,
        kp: row.Kp,
        observed: true
    }));

const forecastRow = v.object({
    time_tag: utcTime,
    kp,
    observed: v.picklist(["observed", "estimated", "predicted"])
});

/** SWPC's Kp forecast. Its "estimated" rows reach into the future, so they are forecast. */
export const readKpForecast = (text) =>
    keepValid(parseTable(text), forecastRow, (row) => ({
        time: row.time_tag,
        kp: row.kp,
        observed: row.observed === "observed"
    }));

const minuteRow = v.object({ time_tag: utcTime, estimated_kp: kp });

/** SWPC's running estimate of the current period's Kp, one reading a minute. */
export const readKpMinute = (text) =>
    keepValid(parseTable(text), minuteRow, (row) => ({
        time: row.time_tag,
        kp: row.estimated_kp,
        observed: true,
        estimate: true
    }));
