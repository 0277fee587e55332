import { geoEquirectangular, geoPath } from "d3-geo";

import { RAD } from "../units.js";

// Where a Mercator map ends
const MERCATOR_LIMIT_DEG = 85;

// A tiled map joins two points the shorter way round, so no piece may be 180° wide
const STRIP_DEG = 90;
const STRIP_STARTS = [-180, -90, 0, 90];

/** The runs of `[lon, lat]` that a geometry leaves in one strip of longitudes. */
const runsInStrip = (geometry, west) => {
    const runs = [];
    const projection = geoEquirectangular()
        .scale(1 / RAD)
        .translate([0, 0])
        .precision(0.05)
        .clipExtent([
            [west, -MERCATOR_LIMIT_DEG],
            [west + STRIP_DEG, MERCATOR_LIMIT_DEG]
        ]);
    geoPath(projection, {
        moveTo: (x, y) => runs.push([[x, -y]]),
        lineTo: (x, y) => runs.at(-1).push([x, -y]),
        closePath: () => runs.at(-1).push(runs.at(-1)[0])
    })(geometry);
    return runs;
};

/** A closed ring's flat area, positive when it runs clockwise. */
const ringArea = (ring) =>
    ring
        .slice(1)
        .reduce((sum, [x, y], i) => sum + ((x - ring[i][0]) * (y + ring[i][1])) / 2, 0);

/** Whether a closed ring holds a point, on a flat map. */
export const ringHolds = (ring, [x, y]) =>
    ring.slice(1).reduce((inside, [x1, y1], i) => {
        const [x0, y0] = ring[i];
        const crosses = y0 > y !== y1 > y && x < x0 + ((y - y0) / (y1 - y0)) * (x1 - x0);
        return inside !== crosses;
    }, false);

const withHoles = (rings) => {
    const sized = rings.map((ring) => ({ ring, area: ringArea(ring) }));
    const polygons = sized
        .filter(({ area }) => area > 0)
        .sort((a, b) => a.area - b.area)
        .map(({ ring }) => [ring]);
    for (const { ring } of sized.filter(({ area }) => area < 0)) {
        polygons.find(([outer]) => ringHolds(outer, ring[0]))?.push(ring);
    }
    return polygons;
};

/**
 * Cuts a spherical geometry, which may cross 180° or hold a pole, into pieces that a Mercator
 * map draws rightly: `{ lines, polygons }`, each polygon an outer ring and then its holes.
 */
export const flatShapes = (geometry) => {
    const strips = STRIP_STARTS.map((west) => runsInStrip(geometry, west));
    return geometry.type.endsWith("LineString")
        ? { lines: strips.flat(), polygons: [] }
        : { lines: [], polygons: strips.flatMap(withHoles) };
};
