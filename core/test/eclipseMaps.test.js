import { geoArea, geoContains, geoDistance, geoInterpolate, geoRotation } from "d3-geo";
import range from "lodash/range.js";
import assert from "node:assert/strict";
import { test } from "node:test";

import {
    eclipseMapView,
    eclipseSeenFrom,
    eclipsesBetween,
    findEclipseMap
} from "../index.js";
import { resultOf } from "../resultOf.js";
import { circumstances } from "../sky/eclipses/local.js";
import { RAD } from "../units.js";
import { kmBetween, kmFromLine } from "./support/eclipses.js";

const MAPS = eclipsesBetween(-Infinity, Infinity).map((eclipse) => ({
    eclipse,
    ...resultOf(findEclipseMap(eclipse))
}));
const PATHS = MAPS.filter(({ path }) => path);

const placeAt = ([lon, lat]) => ({ lat, lon });

/** Points spread evenly over a cap of the globe, on a sunflower's spiral. */
const spreadAround = ([lon, lat], radiusDeg, count) => {
    const { invert } = geoRotation([-lon, 90 - lat]);
    const height = 1 - Math.cos(radiusDeg * RAD);
    return range(count).map((i) =>
        invert([(i * 137.508) % 360, Math.asin(1 - (height * (i + 0.5)) / count) / RAD])
    );
};

/** Asserts that a shape holds the points that pass `holds`, give or take `km` at its edge. */
const assertOutlines = (id, shape, points, holds, km) => {
    const rings = shape.type === "Polygon" ? shape.coordinates : shape.coordinates.flat();
    for (const point of points) {
        if (geoContains(shape, point) === holds(placeAt(point))) continue;
        const off = Math.min(...rings.map((ring) => kmFromLine(point, ring)));
        assert.ok(off < km, `${id} is wrong at ${point}, ${off} km from its edge`);
    }
};

test("every total, annular and hybrid eclipse has a path, and all but two a central line", () => {
    for (const { eclipse, path } of MAPS) {
        const expected = eclipse.kind === "solar" && eclipse.subtype !== "partial";
        assert.equal(Boolean(path), expected, eclipse.id);
    }
    assert.deepEqual(
        PATHS.filter(({ centralLine }) => !centralLine).map(({ eclipse }) => eclipse.id),
        ["solar-2043-04-09", "solar-2043-10-03"]
    );
});

test("every path is a closed clockwise strip with no jump, across 180° and by the poles too", () => {
    for (const { eclipse, path } of PATHS) {
        const [ring] = path.coordinates;
        assert.deepEqual(ring[0], ring.at(-1));
        assert.ok(geoArea(path) > 0 && geoArea(path) < 0.15, eclipse.id);
        const longest = Math.max(...ring.slice(1).map((to, i) => kmBetween(ring[i], to)));
        assert.ok(longest < 500, `${eclipse.id} jumps ${longest} km`);
    }
    const rings = PATHS.map(({ path }) => path.coordinates[0]);
    const crosses180 = (ring) => ring.some(([lon], i) => i && lon - ring[i - 1][0] > 180);
    assert.ok(rings.filter(crosses180).length > 20);
    assert.ok(PATHS.some(({ path }) => geoContains(path, [0, -90])));
    assert.ok(rings.flat().some(([, lat]) => lat > 88));
});

test("every path holds the places that are total or annular with the Sun up, and no others", () => {
    for (const { eclipse, path } of PATHS) {
        const [ring] = path.coordinates;
        const points = ring
            .filter((_, i) => i % 8 === 0)
            .flatMap((point) => [0.15, 2].flatMap((deg) => spreadAround(point, deg, 4)));
        const isCentral = (place) => {
            const { max, phases, positionAt } = circumstances(eclipse, place);
            return phases.length === 2 && positionAt(max).altDeg > 0;
        };
        assertOutlines(eclipse.id, path, points, isCentral, 5);
    }
});

test("every central line runs inside its path", () => {
    for (const { eclipse, path, centralLine } of PATHS.filter((map) => map.centralLine)) {
        const line = centralLine.coordinates;
        const points = range(2, line.length - 3, 5).map((i) =>
            geoInterpolate(line[i], line[i + 1])(0.5)
        );
        assertOutlines(eclipse.id, path, points, () => true, 1);
    }
});

test("every region holds the places that see the eclipse, and no others", () => {
    for (const { eclipse, some, all, focus } of MAPS) {
        const centre = [focus.lon, focus.lat];
        const points = [180, focus.radiusDeg].flatMap((deg) =>
            spreadAround(centre, deg, 150)
        );
        const seesSome = (place) => eclipseSeenFrom(eclipse, place) !== null;
        const seesAll = (place) => {
            const { phases, up } = circumstances(eclipse, place);
            return up[0]?.start === phases[0].start && up[0].end === phases[0].end;
        };
        assert.ok(geoContains(some, centre), eclipse.id);
        assertOutlines(eclipse.id, some, points, seesSome, 150);
        if (all) assertOutlines(eclipse.id, all, points, seesAll, 150);
    }
});

test("a place that sees an eclipse always has its pin in view", () => {
    const points = spreadAround([0, 90], 180, 20);
    for (const map of MAPS) {
        for (const point of points) {
            const { focus, pin } = eclipseMapView(map.eclipse, map, placeAt(point));
            assert.ok(pin || !eclipseSeenFrom(map.eclipse, placeAt(point)));
            const fromCentre = geoDistance(point, [focus.lon, focus.lat]) / RAD;
            assert.ok(!pin || fromCentre < focus.radiusDeg, map.eclipse.id);
        }
    }
});
