import { constants, json2satrec, sgp4 } from "satellite.js";

import { MINUTE, SECOND } from "../../units.js";

export const EARTH_KM = constants.earthRadius;

// In Earth radii. Nothing lasts another orbit with its perigee under 90 km.
const BURN_UP = 1 + 90 / EARTH_KM;

// Room for SGP4's swings about the mean orbit
const RADIUS_MARGIN = 1.002;
const RATE_MARGIN = 1.02;

// With less drag than this since the epoch, an orbit has shrunk by under 15 km
const SLIGHT_DRAG = 0.001;

const perigeeOf = ({ am, em }) => am * (1 - em);
const apogeeOf = ({ am, em }) => am * (1 + em);

/** Radians a millisecond about the Earth's centre, at one end of an orbit. */
const turnRate = (radius, otherRadius) =>
    Math.sqrt((2 * constants.mu * otherRadius) / (radius + otherRadius) / radius) /
    radius /
    SECOND;

/**
 * A satellite's SGP4 orbit from `start` to `end`, or null if it has re-entered by then.
 * `stateAt(time)` is null after re-entry. The other fields bound the whole span.
 */
export const orbitOf = (satellite, start, end) => {
    const { epoch } = satellite;
    const satrec = json2satrec({
        NORAD_CAT_ID: satellite.noradId,
        EPOCH: new Date(epoch).toISOString(),
        MEAN_MOTION: satellite.meanMotion,
        ECCENTRICITY: satellite.e,
        INCLINATION: satellite.i,
        RA_OF_ASC_NODE: satellite.node,
        ARG_OF_PERICENTER: satellite.peri,
        MEAN_ANOMALY: satellite.anomaly,
        BSTAR: satellite.bstar
    });
    const propagated = (time) => {
        const state = sgp4(satrec, (time - epoch) / MINUTE);
        return state && perigeeOf(state.meanElements) > BURN_UP ? state : null;
    };

    // Long after re-entry SGP4's drag series swings back out into space. The time between
    // spans more than a doubling of the elements' age, so halving the age finds it.
    let lostAt = Infinity;
    const dragPerMs = Math.abs(satrec.cc1) / MINUTE;
    for (let age = end - epoch; age * dragPerMs > SLIGHT_DRAG; age /= 2) {
        if (!propagated(epoch + age)) lostAt = epoch + age;
    }
    const stateAt = (time) => (time < lostAt ? propagated(time) : null);

    const first = stateAt(start)?.meanElements;
    if (!first) return null;
    const last = stateAt(end)?.meanElements ?? { am: BURN_UP, em: 0 };
    const highest = Math.max(apogeeOf(first), apogeeOf(last)) * EARTH_KM;
    const lowest = Math.min(perigeeOf(first), perigeeOf(last)) * EARTH_KM;
    return {
        stateAt,
        highestKm: highest * RADIUS_MARGIN,
        fastestTurn: turnRate(lowest, highest) * RATE_MARGIN,
        slowestTurn: turnRate(highest, lowest) / RATE_MARGIN
    };
};
