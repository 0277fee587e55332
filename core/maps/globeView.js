import { geoAzimuthalEquidistant } from "d3-geo";

import { RAD } from "../units.js";

/**
 * The projection for a square map of `size` units, with `focus` at its centre, north up and
 * `focus.radiusDeg` to each edge. It has no seam at 180° and no trouble at the poles.
 */
export const globeView = ({ lat, lon, radiusDeg }, size) =>
    geoAzimuthalEquidistant()
        .rotate([-lon, -lat])
        .scale(size / 2 / (radiusDeg * RAD))
        .translate([size / 2, size / 2])
        .clipAngle(radiusDeg * Math.SQRT2 + 1);
