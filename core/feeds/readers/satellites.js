import { csvParseRows } from "d3-dsv";

import { ROWS_PER_SLICE, parseUtc } from "../wire.js";

const COLUMNS = [
    "OBJECT_NAME",
    "OBJECT_ID",
    "EPOCH",
    "NORAD_CAT_ID",
    "MEAN_MOTION",
    "ECCENTRICITY",
    "INCLINATION",
    "RA_OF_ASC_NODE",
    "ARG_OF_PERICENTER",
    "MEAN_ANOMALY",
    "BSTAR"
];

// Only a name with a comma in it is quoted, and splitting is much the faster
const cellsOf = (line) => (line.includes('"') ? csvParseRows(line)[0] : line.split(","));

// A blank cell is unknown, where Number would make it 0
const numberOf = (cell) => (cell === "" ? NaN : +cell);

// NaN fails every comparison. A schema would triple the time that Starlink's rows take.
const isOrbit = (s) =>
    s.noradId > 0 &&
    s.epoch > 0 &&
    s.meanMotion > 0 &&
    s.meanMotion < 18 &&
    s.e >= 0 &&
    s.e < 1 &&
    s.i >= 0 &&
    s.i <= 180 &&
    s.node >= 0 &&
    s.node <= 360 &&
    s.peri >= 0 &&
    s.peri <= 360 &&
    s.anomaly >= 0 &&
    s.anomaly <= 360 &&
    s.bstar > -10 &&
    s.bstar < 10;

export const byEpoch = (a, b) => a.epoch - b.epoch;

/**
 * CelesTrak's CSV, as the mean elements that SGP4 needs, oldest first. `meanMotion` is in
 * revolutions a day, and `launch` is like "2026-162".
 */
export function* readSatellites(text) {
    const lines = text.trim().split("\n");
    const header = lines.find((line) => line.includes("NORAD_CAT_ID")) ?? "";
    const names = cellsOf(header.trim());
    const columns = COLUMNS.map((column) => names.indexOf(column));
    if (columns.includes(-1)) throw new Error("The reply is not a table of orbits");
    const [name, id, epoch, noradId, meanMotion, e, i, node, peri, anomaly, bstar] =
        columns;

    const data = [];
    let dropped = 0;
    for (const line of lines) {
        const row = line.trim();
        if (line === header || row === "") continue;
        const cells = cellsOf(row);
        const satellite = cells.length === names.length && {
            noradId: numberOf(cells[noradId]),
            name: cells[name],
            launch: cells[id].slice(0, 8),
            epoch: parseUtc(cells[epoch]),
            meanMotion: numberOf(cells[meanMotion]),
            e: numberOf(cells[e]),
            i: numberOf(cells[i]),
            node: numberOf(cells[node]),
            peri: numberOf(cells[peri]),
            anomaly: numberOf(cells[anomaly]),
            bstar: numberOf(cells[bstar])
        };
        if (satellite && isOrbit(satellite)) data.push(satellite);
        else dropped++;
        if ((data.length + dropped) % ROWS_PER_SLICE === 0) yield;
    }
    if (data.length === 0) throw new Error("The reply has no usable rows");
    return { data: data.sort(byEpoch), dropped };
}
