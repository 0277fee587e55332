import { contours } from "d3-contour";
import { geoAzimuthalEquidistant } from "d3-geo";

import { RAD } from "../../units.js";

// The widest region, of a long lunar eclipse, reaches about 137° from its centre
const FURTHEST_DEG = 150;
const SURVEY_CELLS = 10;
const GRID_CELLS = 22;
const HALVINGS = 6;

/** A square grid on a flat map around `centre`, with `cells` from the middle to each edge. */
const gridAround = ({ lat, lon }, radiusDeg, cells) => {
    // d3-contour puts the value of cell i at i + 0.5
    const middle = cells + 0.5;
    const { invert } = geoAzimuthalEquidistant()
        .rotate([-lon, -lat])
        .scale(cells / (radiusDeg * RAD))
        .translate([middle, middle]);
    return { middle, cells, size: 2 * cells + 1, positionOf: invert };
};

const holdsAt = (holds, grid, point) => {
    const [lon, lat] = grid.positionOf(point);
    return holds({ lat, lon });
};

/** Each cell's 1 or 0, and the `reach` in cells of the furthest 1. The grid's rim is left 0. */
function* fillGrid(holds, grid) {
    const values = new Array(grid.size * grid.size).fill(0);
    let reach = 0;
    for (let i = 0; i < values.length; i++) {
        const point = [(i % grid.size) + 0.5, Math.floor(i / grid.size) + 0.5];
        const distance = Math.hypot(point[0] - grid.middle, point[1] - grid.middle);
        if (distance >= grid.cells) continue;
        if (holdsAt(holds, grid, point)) {
            values[i] = 1;
            reach = Math.max(reach, distance);
        }
        yield;
    }
    return { values, reach };
}

/** Slides a contour's corner, which is midway between two cells, onto the region's edge. */
const snapToEdge = (holds, grid, values, [x, y]) => {
    const at = (step) => (Number.isInteger(x) ? [x + step, y] : [x, y + step]);
    const [column, row] = at(0.5).map(Math.floor);
    const outwards = values[row * grid.size + column] ? -1 : 1;
    let step = 0;
    for (let i = 0, size = 0.25; i < HALVINGS; i++, size /= 2) {
        step += holdsAt(holds, grid, at(step)) ? outwards * size : -outwards * size;
    }
    return grid.positionOf(at(step));
};

/**
 * The outline of the places around `centre` at which `holds(place)`, as it does at the centre:
 * `{ geometry, reachDeg }`. It is traced on a map of its own, where 180° and the poles are
 * ordinary ground, and the MultiPolygon is clockwise on the sphere. A generator.
 */
export function* traceRegion(holds, centre) {
    const survey = yield* fillGrid(holds, gridAround(centre, FURTHEST_DEG, SURVEY_CELLS));
    // A region's tips can run on between the survey's cells
    const radiusDeg = Math.min(1, (survey.reach + 2) / SURVEY_CELLS) * FURTHEST_DEG;
    const grid = gridAround(centre, radiusDeg, GRID_CELLS);
    const { values, reach } = yield* fillGrid(holds, grid);

    const outline = contours().size([grid.size, grid.size]).smooth(false);
    const { coordinates } = outline.contour(values, 0.5);
    for (const ring of coordinates.flat()) {
        ring.reverse();
        for (let i = 0; i < ring.length; i++) {
            ring[i] = snapToEdge(holds, grid, values, ring[i]);
            yield;
        }
    }
    return {
        geometry: { type: "MultiPolygon", coordinates },
        reachDeg: ((reach + 1) / GRID_CELLS) * radiusDeg
    };
}
