import { geoCircle, geoDistance } from "d3-geo";
import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";

import { RAD, flatShapes, globeView } from "../index.js";
import { ringHolds } from "../maps/flatShapes.js";
import { anyPlace, assertNear, assertProperty } from "./support/checks.js";

const circle = (centre, radius) =>
    geoCircle().center(centre).radius(radius).precision(2)().coordinates[0];

const covers = (polygons, point) =>
    polygons.some(
        ([outer, ...holes]) =>
            ringHolds(outer, point) && !holes.some((hole) => ringHolds(hole, point))
    );

test("a ring anywhere on the globe covers the same ground once it is cut flat", () => {
    const radii = fc.integer({ min: 6, max: 70 });
    const probes = fc.array(fc.noBias(anyPlace), { minLength: 60, maxLength: 60 });
    assertProperty(
        fc.property(anyPlace, radii, probes, ({ lat, lon }, radius, places) => {
            const { polygons } = flatShapes({
                type: "Polygon",
                coordinates: [
                    circle([lon, lat], radius),
                    circle([lon, lat], radius / 2).reverse()
                ]
            });
            for (const place of places.filter(
                (it) => Math.abs(it.lat) < 84 && it.lon !== 180
            )) {
                const away = geoDistance([lon, lat], [place.lon, place.lat]) / RAD;
                if (Math.abs(away - radius) < 0.3 || Math.abs(away - radius / 2) < 0.3)
                    continue;
                assert.equal(
                    covers(polygons, [place.lon, place.lat]),
                    away < radius && away > radius / 2
                );
            }
        })
    );
});

test("a line is cut at 180°, not drawn back across the world", () => {
    const { lines } = flatShapes({
        type: "LineString",
        coordinates: [
            [170, 10],
            [-170, 10]
        ]
    });
    assert.deepEqual(
        lines.map((line) => [line[0], line.at(-1)].map(([lon]) => Math.round(lon))),
        [
            [-180, -170],
            [170, 180]
        ]
    );
});

test("the outline's view has north up and east right, across 180° and in the south", () => {
    const view = globeView({ lat: -45, lon: 179, radiusDeg: 30 }, 100);
    assertNear(view([179, -15])[1], 0, 1e-6);
    assertNear(view([179, -75])[1], 100, 1e-6);
    assertNear(view([-179, -45])[0], 52.4, 0.1);
});
