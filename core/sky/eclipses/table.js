import once from "lodash/once.js";

import { FIRST_YEAR, LAST_YEAR, ROWS } from "../../data/eclipses.generated.js";
import { parseTypedNumber } from "../../places/typedNumber.js";
import { SECOND } from "../../units.js";
import { ELEMENT_LAYOUT } from "./elements.js";

export const ECLIPSE_YEARS = { first: FIRST_YEAR, last: LAST_YEAR };

const dateOf = (time) => new Date(time).toISOString().slice(0, 10);

const readRow = ([kind, subtype, secondsTT, deltaTMs, ...numbers]) => {
    const besselian = {};
    for (const [name, [count, scale]] of Object.entries(ELEMENT_LAYOUT[kind])) {
        besselian[name] = numbers.splice(0, count).map((number) => number / scale);
    }
    return {
        // Catalogues date an eclipse in Terrestrial Time. Up to 2100 the UT date is the same.
        id: `${kind}-${dateOf(secondsTT * SECOND)}`,
        kind,
        subtype,
        greatestAt: secondsTT * SECOND - deltaTMs,
        deltaT: deltaTMs / SECOND,
        besselian
    };
};

const allEclipses = once(() => ROWS.map(readRow));

/**
 * The Eclipse records whose greatest moment is from `start` up to `end`, in order:
 * `{ id, kind, subtype, greatestAt, deltaT, besselian }`. An eclipse begins and ends up to
 * 3.3 hours from that moment.
 */
export const eclipsesBetween = (start, end) =>
    allEclipses().filter(({ greatestAt }) => greatestAt >= start && greatestAt < end);

/** The Eclipse with an id such as "solar-2027-08-02", or null. */
export const eclipseById = (id) => {
    const wanted = String(id).toLowerCase();
    return allEclipses().find((eclipse) => eclipse.id === wanted) ?? null;
};

/** A typed year that the table covers. Throws an error that names the cause. */
export const parseEclipseYear = (text) =>
    parseTypedNumber(text, {
        name: "The year",
        min: FIRST_YEAR,
        max: LAST_YEAR,
        whole: true
    });
