import { geoDistance, geoInterpolate } from "d3-geo";

import { EARTH_RADIUS_KM } from "../../sky/eclipses/elements.js";
import { SECOND } from "../../units.js";

/** The same eclipse, under another forecast of the Earth's spin. */
export const withDeltaT = (eclipse, deltaT) => ({
    ...eclipse,
    deltaT,
    greatestAt: eclipse.greatestAt + (eclipse.deltaT - deltaT) * SECOND
});

export const kmBetween = (a, b) => geoDistance(a, b) * EARTH_RADIUS_KM;

/** The distance from a `[lon, lat]` point to a line of them, flattening each short piece. */
export const kmFromLine = (point, line) =>
    Math.min(
        ...line.slice(1).map((end, i) => {
            const length = kmBetween(line[i], end);
            const [from, to] = [kmBetween(point, line[i]), kmBetween(point, end)];
            const along = (from ** 2 - to ** 2 + length ** 2) / (2 * length ** 2);
            if (!(along > 0 && along < 1)) return Math.min(from, to);
            return kmBetween(point, geoInterpolate(line[i], end)(along));
        })
    );
