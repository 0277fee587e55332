import { tidyTyped } from "../places/typedNumber.js";
import { DAY, HOUR, MINUTE } from "../units.js";

// "Hours" are `{ quietStart, quietEnd }` as "HH:mm", or null while quiet hours are off.
// `offsetAt(time)` gives the minutes by which the phone's clock is then ahead of UTC.

const TYPED_TIME = /^(\d{1,2}) ?[:.,h]? ?(\d\d)? ?(?:([ap])\.?(?: ?m\.?)?)?$/;

/** A time of day as people type it ("22", "2230", "22.30", "10:30 pm"), as "HH:mm". */
export const parseTimeOfDay = (text) => {
    const match = TYPED_TIME.exec(tidyTyped(text));
    if (!match) throw new Error("Type a time such as 22:30.");
    const [typedHour, minute, half] = [Number(match[1]), match[2] ?? "00", match[3]];
    if (Number(minute) > 59) throw new Error("Minutes run from 00 to 59.");
    if (half && (typedHour < 1 || typedHour > 12)) {
        throw new Error("With am or pm, hours run from 1 to 12.");
    }
    if (typedHour * 60 + Number(minute) > 24 * 60) {
        throw new Error("Hours run from 0 to 23.");
    }
    const hour = half ? (typedHour % 12) + (half === "p" ? 12 : 0) : typedHour % 24;
    return `${String(hour).padStart(2, "0")}:${minute}`;
};

const sinceMidnight = (text) =>
    Number(text.slice(0, 2)) * HOUR + Number(text.slice(3)) * MINUTE;

const wrapDay = (ms) => ((ms % DAY) + DAY) % DAY;

/** Whether a time falls in quiet hours, which include their start but not their end. */
export const isQuiet = ({ quietStart, quietEnd }, time, offsetAt) => {
    if (!quietStart || !quietEnd) return false;
    const start = sinceMidnight(quietStart);
    const onClock = time + offsetAt(time) * MINUTE;
    return wrapDay(onClock - start) < wrapDay(sinceMidnight(quietEnd) - start);
};

/**
 * The nearest minute outside quiet hours, after `time` or, with a `direction` of -1, before
 * it. It steps along the clock, so it is right on the nights when the clock changes.
 */
export const outsideQuiet = (hours, time, offsetAt, direction = 1) => {
    let minute = time - (time % MINUTE);
    while (isQuiet(hours, minute, offsetAt)) minute += direction * MINUTE;
    return minute;
};
