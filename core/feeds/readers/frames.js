import * as v from "valibot";

import { keepValid, parseTable, utcTime } from "../wire.js";

// The time is only in the file's name: "_s20261116T025200Z_" or "/20261108_1212_"
const NAME_TIME = /^.*(?:_s|\/)(\d{4})(\d\d)(\d\d)[T_](\d\d)(\d\d)[^/]*$/;

// A frame's address is joined to the provider's origin, so it may be nothing but a path
const IMAGE_PATH = /^\/images(\/[\w-]+)+\.(png|jpg)$/;

const frameRow = v.pipe(
    v.object({ url: v.pipe(v.string(), v.regex(IMAGE_PATH)) }),
    v.transform(({ url }) => ({ url, time: url.replace(NAME_TIME, "$1-$2-$3T$4:$5") })),
    v.object({ url: v.string(), time: utcTime })
);

/** The newest frame of an animation as `{ takenAt, path }`, in a list of one or none. */
export const readNewestFrame = (text) => {
    const { data, dropped } = keepValid(
        parseTable(text),
        frameRow,
        (row) => ({ takenAt: row.time, path: row.url }),
        { timeOf: (frame) => frame.takenAt, mayBeEmpty: true }
    );
    return { data: data.slice(-1), dropped };
};
