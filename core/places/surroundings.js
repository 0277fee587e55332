import maxBy from "lodash/maxBy.js";
import sumBy from "lodash/sumBy.js";

import { PLACES } from "../data/places.generated.js";
import { RAD, wrap180 } from "../units.js";
import { rowLatitude, rowName, rowNumbers } from "./placeRow.js";

const KM_PER_DEG = 111.2;
const GLOW_REACH_KM = 200;
const NEARBY_KM = 30;

// The sky brightness, in magnitudes per square arcsecond, at which classes 1 to 8 begin
const BORTLE_FLOORS = [21.99, 21.89, 21.69, 20.49, 19.5, 18.94, 18.38, 17.8];

const townsAround = (place) => {
    const towns = [];
    for (
        let end = PLACES.indexOf("\n", 1);
        end > 0;
        end = PLACES.indexOf("\n", end + 1)
    ) {
        const northKm = (rowLatitude(PLACES, end) - place.lat) * KM_PER_DEG;
        if (northKm > GLOW_REACH_KM || northKm < -GLOW_REACH_KM) continue;
        const { lon, population } = rowNumbers(PLACES, end);
        const eastKm = wrap180(lon - place.lon) * KM_PER_DEG * Math.cos(place.lat * RAD);
        const km = Math.hypot(northKm, eastKm);
        if (km <= GLOW_REACH_KM) towns.push({ end, km, population });
    }
    return towns;
};

const glowOf = ({ km, population }) =>
    0.0017 * (population + 1) * (km ** 2 + 1.7 ** 2 + 0.007 ** 2 * population) ** -1.03;

/**
 * What the towns around a place say about it: `{ sqm, bortle, nearestTown }`. Sky glow is
 * modelled from population and distance, not measured. `nearestTown` is null beyond 30 km.
 */
export const surroundings = (place) => {
    const towns = townsAround(place);
    const glow = sumBy(towns, glowOf);
    // A small suburb may be closer, but the place is known by the town that lights its sky
    const nearest = maxBy(
        towns.filter((town) => town.km < NEARBY_KM),
        glowOf
    );
    const sqm = 22 - 2.5 * Math.log10(1 + glow);
    return {
        sqm,
        bortle: 1 + BORTLE_FLOORS.filter((floor) => sqm < floor).length,
        nearestTown: nearest ? rowName(PLACES, nearest.end) : null
    };
};
