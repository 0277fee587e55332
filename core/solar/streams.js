import { DAY } from "../units.js";

const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");

/** A month's number from 0, by its first three letters. */
export const monthIndex = (name) => MONTHS.indexOf(name);

const STREAM = /\bCH\b|\bHSS|\bCIR\b|coronal hole|high[- ]speed stream/i;

// "17 Sep", "18-19 Sep" or "13 and 14 September"
const DATES = new RegExp(
    `\\b(\\d\\d?)(?:(?: ?- ?| and | to )(\\d\\d?))? (${MONTHS.join("|")})`,
    "g"
);

// Where a sentence turns from one state of the wind to the next
const TURN = new RegExp(
    `;|followed by|\\bbefore\\b|prior to|, (?:with|then|while|but)\\b|\\buntil\\b(?=.*(?:${STREAM.source}))`,
    "i"
);
const DENIED = /\b(no|not|unlikely)\b/i;
const ONGOING = /\b(through|until|persist|continu|remain)/i;
const ARRIVING = /\b(onset|arriv|begin|commenc|geoeffective|new|another)/i;
const FADING = /\b(wan(e|ing)|diminish|subsid|weaken|taper|declin|residual)/i;

/** Whether forecasters' prose names a coronal hole or its stream. */
export const namesStream = (text) => STREAM.test(text);

// The text gives no year, so each date takes the one that puts it nearest to the issue
const daysIn = (text, issuedAt) => {
    const year = new Date(issuedAt).getUTCFullYear();
    return [...text.matchAll(DATES)].flatMap(([, first, last = first, month]) =>
        [first, last].map((day) =>
            [year - 1, year, year + 1]
                .map((candidate) => Date.UTC(candidate, monthIndex(month), Number(day)))
                .find((time) => Math.abs(time - issuedAt) <= 183 * DAY)
        )
    );
};

/**
 * The whole UTC days on which a forecast sentence expects a stream: `{ start, end, fading }`,
 * or null if it expects none or names no day.
 */
export const streamSpan = (sentence, issuedAt) => {
    const clause = sentence.split(TURN).filter(namesStream).join(" ");
    if (!clause || DENIED.test(clause)) return null;

    const today = issuedAt - (issuedAt % DAY);
    const [own, all] = [clause, sentence].map((text) =>
        daysIn(text, issuedAt).filter((day) => day >= today)
    );
    if (all.length === 0) return null;

    const days = own.length > 0 ? own : [Math.max(...all)];
    const arriving = ARRIVING.test(clause);
    return {
        start: ONGOING.test(clause) && !arriving ? today : Math.min(...days),
        end: Math.max(...days) + DAY,
        fading: FADING.test(clause) && !arriving
    };
};

/**
 * The stream that the `discussion` feed expects between two times, as `{ start, end, fading,
 * description }`, or null. One at full strength is preferred to one that is fading.
 */
export const streamDue = (discussion, start, end) => {
    const due = (discussion?.expected ?? []).filter(
        (stream) => stream.start < end && stream.end > start
    );
    return due.find((stream) => !stream.fading) ?? due[0] ?? null;
};
