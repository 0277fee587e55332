import * as v from "valibot";

import { numberIn, parseJson, parseUtc } from "../wire.js";
import { orNull } from "./cells.js";

const level = v.object({ Scale: orNull(v.pipe(numberIn(0, 5), v.integer())) });
const period = v.object({
    DateStamp: v.string(),
    TimeStamp: v.string(),
    R: level,
    S: level,
    G: level
});

// Key 0 is now, and -1 the worst of the past 24 hours
const reply = v.object({ 0: period, "-1": v.optional(orNull(period), null) });

const levels = ({ R, S, G }) => ({ r: R.Scale, s: S.Scale, g: G.Scale });

/** The ScaleStatus now, with the highest levels of the `pastDay`. An unknown level is null. */
export const readScales = (text) => {
    const { success, output } = v.safeParse(reply, parseJson(text));
    const updatedAt = success
        ? parseUtc(`${output[0].DateStamp}T${output[0].TimeStamp}`)
        : NaN;
    if (Number.isNaN(updatedAt)) throw new Error("The reply has no current levels");
    const pastDay = output[-1] && levels(output[-1]);
    return { data: { ...levels(output[0]), updatedAt, pastDay }, dropped: 0 };
};
