import { GeoVector, RotateVector, Rotation_EQJ_ECL } from "astronomy-engine";

import { METEOR_SHOWERS } from "../../data/meteorShowers.js";
import { DAY, MINUTE, RAD, wrap180 } from "../../units.js";
import { findCrossing } from "../crossings.js";

/** The Sun's longitude on the J2000 ecliptic, by which meteor observers date a shower. */
const solarLongitude = (time) => {
    const sun = GeoVector("Sun", new Date(time), false);
    const { x, y } = RotateVector(Rotation_EQJ_ECL(), sun);
    return Math.atan2(y, x) / RAD;
};

const midnightOf = (year, monthDay) => Date.parse(`${year}-${monthDay}T00:00:00Z`);

const activeIn = ({ active: [from, to] }, year) => ({
    activeStart: midnightOf(from > to ? year - 1 : year, from),
    activeEnd: midnightOf(year, to) + DAY - 1
});

/** A row of the table as the MeteorShower that peaks in `year`. */
export const showerIn = (row, year) => {
    const { activeStart, activeEnd } = activeIn(row, year);
    const past = (time) => wrap180(solarLongitude(time) - row.solarLongitudeDeg);
    // The calendar slips against the Sun by a day or two a century
    const [from, to] = [activeStart - 10 * DAY, activeEnd + 10 * DAY].map((time) => ({
        time,
        value: past(time)
    }));
    return {
        ...row,
        kind: "shower",
        id: `shower-${row.code.toLowerCase()}-${year}`,
        peakDate: findCrossing(past, 0, from, to, MINUTE / 2),
        activeStart,
        activeEnd
    };
};

/** Each shower that is active at some time from `start` to `end`, worked out as it is asked for. */
export function* showersBetween(start, end) {
    const lastYear = new Date(end).getUTCFullYear() + 1;
    for (let year = new Date(start).getUTCFullYear(); year <= lastYear; year++) {
        for (const row of METEOR_SHOWERS) {
            const { activeStart, activeEnd } = activeIn(row, year);
            if (activeEnd > start && activeStart < end) yield showerIn(row, year);
        }
    }
}

/** The shower with an id such as "shower-per-2027", or null. */
export const showerById = (id) => {
    const [, code, year] = /^SHOWER-(\w+)-(2\d{3})$/.exec(String(id).toUpperCase()) ?? [];
    const row = METEOR_SHOWERS.find((shower) => shower.code === code);
    return row ? showerIn(row, Number(year)) : null;
};
