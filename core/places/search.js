import { PLACES, REGIONS } from "../data/places.generated.js";
import { foldName, rowName, rowNumbers } from "./placeRow.js";

const MAX_QUERY_LENGTH = 100;

// What people type for a country whose listed name is longer
const SHORT_NAMES = {
    us: "united states",
    usa: "united states",
    uk: "united kingdom",
    nz: "new zealand"
};

const foldedRegions = new Map();

const inRegion = (regionIndex, words) => {
    if (!foldedRegions.has(regionIndex)) {
        foldedRegions.set(regionIndex, ` ${foldName(REGIONS[regionIndex])}`);
    }
    const region = foldedRegions.get(regionIndex);
    return words.every((word) => region.includes(` ${SHORT_NAMES[word] ?? word}`));
};

// Rows run from the largest town down, so the first hits are the likeliest
const collect = (needle, regionWords, found, limit) => {
    let at = PLACES.indexOf(needle);
    while (at >= 0 && found.size < limit) {
        const end = PLACES.indexOf("\n", at + 1);
        const { lat, lon, elevationM, regionIndex } = rowNumbers(PLACES, end);
        if (regionWords.length === 0 || inRegion(regionIndex, regionWords)) {
            const name = rowName(PLACES, end);
            found.set(end, { name, region: REGIONS[regionIndex], lat, lon, elevationM });
        }
        at = PLACES.indexOf(needle, end);
    }
};

/**
 * Places whose name matches, as `{ name, region, lat, lon, elevationM }`: whole names, then
 * beginnings, then later words. Case and accents are ignored, and a region or country may
 * follow the name, as in "Perth, Scotland".
 */
export const searchPlaces = (query, limit = 12) => {
    const folded = foldName(query.slice(0, MAX_QUERY_LENGTH));
    if (folded.length < 2) return [];

    const words = folded.split(" ");
    const found = new Map();
    for (const needle of [`\n${folded}|`, `\n${folded}`, ` ${folded}`]) {
        collect(needle, [], found, limit);
    }
    for (let cut = Math.min(words.length - 1, 5); cut > 0; cut--) {
        collect(`\n${words.slice(0, cut).join(" ")}|`, words.slice(cut), found, limit);
    }
    return [...found.values()];
};
