import deburr from "lodash/deburr.js";

// A row of the place list is `folded name|name` followed by these base-36 fields. All of
// it is ASCII, which Hermes stores at a byte a character.
const WIDTHS = { lat: 3, lon: 3, elevation: 2, population: 2, region: 3 };
const FIELDS_WIDTH = 13;

// Populations are kept as logarithms, to about 1%
const POPULATION_STEPS = 70;

/** A name as the search compares it: lower-case ASCII words, without accents. */
export const foldName = (name) =>
    deburr(name.normalize("NFD"))
        .toLowerCase()
        .replace(/['’‘ʻ`]/g, "")
        .replace(/[^a-z0-9]+/g, " ")
        .replace(/\bsaint\b(?= )/g, "st")
        .trim();

const titleCase = (folded) =>
    folded.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());

/** A place as a row of the list. The name is left out when the folded name implies it. */
export const packPlace = (place) => {
    const folded = foldName(place.name);
    const name =
        place.name === titleCase(folded)
            ? ""
            : place.name.replace(/[^ -~]|[%|]/gu, encodeURIComponent);
    const fields = {
        lat: (place.lat + 90) * 100,
        lon: (place.lon + 180) * 100,
        elevation: (place.elevationM + 500) / 5,
        population: Math.log1p(place.population) * POPULATION_STEPS,
        region: place.regionIndex
    };
    const packed = Object.entries(WIDTHS).map(([key, width]) =>
        Math.round(fields[key]).toString(36).padStart(width, "0")
    );
    return `${folded}|${name}${packed.join("")}`;
};

/** The latitude of the row whose line break is at `end`. */
export const rowLatitude = (list, end) =>
    (parseInt(list.slice(end - FIELDS_WIDTH, end - FIELDS_WIDTH + WIDTHS.lat), 36) -
        9000) /
    100;

/** The numbers of the row whose line break is at `end`. */
export const rowNumbers = (list, end) => {
    let at = end - FIELDS_WIDTH + WIDTHS.lat;
    const next = (width) => parseInt(list.slice(at, (at += width)), 36);
    return {
        lat: rowLatitude(list, end),
        lon: (next(WIDTHS.lon) - 18000) / 100,
        elevationM: next(WIDTHS.elevation) * 5 - 500,
        population: Math.expm1(next(WIDTHS.population) / POPULATION_STEPS),
        regionIndex: next(WIDTHS.region)
    };
};

/** The name of the row whose line break is at `end`. */
export const rowName = (list, end) => {
    const start = list.lastIndexOf("\n", end - 1) + 1;
    const [folded, name] = list.slice(start, end - FIELDS_WIDTH).split("|");
    return name ? decodeURIComponent(name) : titleCase(folded);
};
