import { globeView } from "@aurora/core";
import { geoGraticule, geoPath } from "d3-geo";
import { feature } from "topojson-client";
import atlas from "world-atlas/land-110m.json";

/** The side of the outline map, in its own units. */
export const OUTLINE_SIZE = 340;

/** Turns geometries into SVG paths, as seen around `focus`. */
export const outlinePath = (focus) => geoPath(globeView(focus, OUTLINE_SIZE)).digits(1);

/** A search for the paths under every layer: `{ land, grid }`. */
export function* drawOutline(focus) {
    const path = outlinePath(focus);
    let land = "";
    for (const arcs of atlas.objects.land.geometries[0].arcs) {
        land += path(feature(atlas, { type: "Polygon", arcs })) ?? "";
        yield;
    }
    return { land, grid: path(geoGraticule().stepMinor([30, 10]).precision(5)()) ?? "" };
}
