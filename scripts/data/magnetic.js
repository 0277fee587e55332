// Builds the table of corrected geomagnetic coordinates, by following each ground point's
// field line to the dipole's equator.
import geomagnetism from "geomagnetism";

import { RAD } from "../../core/units.js";
import { writeModule } from "./writeModule.js";

const EPOCH = "2027-01-01";
const LAT_STEP = 3;
const LON_STEP = 5;
const SCALE = 10000;

const REFERENCE_KM = 6371.2;
const EQUATOR_KM = 6378.137;
const E2 = 0.00669437999014;

const model = geomagnetism.model(new Date(EPOCH));

const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const size = (a) => Math.hypot(...a);
const unit = (a) => a.map((value) => value / size(a));
const along = (a, b, amount) => a.map((value, i) => value + b[i] * amount);
const cross = (a, b) =>
    [1, 2, 0].map((i) => a[i] * b[(i + 1) % 3] - a[(i + 1) % 3] * b[i]);

// The dipole's axes in Earth-fixed coordinates
const { main_field_coeff_g: g, main_field_coeff_h: h } = model;
const axisZ = unit([-g[2], -h[2], -g[1]]);
const axisY = unit(cross([0, 0, 1], axisZ));
const axisX = cross(axisY, axisZ);

const primeVertical = (lat) => EQUATOR_KM / Math.sqrt(1 - E2 * Math.sin(lat) ** 2);

const groundPoint = (lat, lon) => [
    primeVertical(lat) * Math.cos(lat) * Math.cos(lon),
    primeVertical(lat) * Math.cos(lat) * Math.sin(lon),
    primeVertical(lat) * (1 - E2) * Math.sin(lat)
];

const fieldDirection = ([x, y, z]) => {
    const lon = Math.atan2(y, x);
    const fromAxis = Math.hypot(x, y);
    let lat = Math.atan2(z, fromAxis);
    for (let i = 0; i < 4; i++) {
        lat = Math.atan2(z + E2 * primeVertical(lat) * Math.sin(lat), fromAxis);
    }
    const height =
        fromAxis * Math.cos(lat) +
        z * Math.sin(lat) -
        EQUATOR_KM ** 2 / primeVertical(lat);
    const { x: north, y: east, z: down } = model.point([lat / RAD, lon / RAD, height]);
    const out = -north * Math.sin(lat) - down * Math.cos(lat);
    return unit([
        out * Math.cos(lon) - east * Math.sin(lon),
        out * Math.sin(lon) + east * Math.cos(lon),
        north * Math.cos(lat) - down * Math.sin(lat)
    ]);
};

/** The unit vector of a ground point's corrected coordinates. */
const corrected = (lat, lon) => {
    let point = groundPoint(lat * RAD, lon * RAD);
    const hemisphere = Math.sign(dot(point, axisZ));

    // Past 30 Earth radii the field is a dipole, whose lines need no tracing
    while (dot(point, axisZ) * hemisphere > 0 && size(point) < 30 * REFERENCE_KM) {
        const step = -hemisphere * size(point) * 0.01;
        const halfway = along(point, fieldDirection(point), step / 2);
        point = along(point, fieldDirection(halfway), step);
    }

    const [x, y] = [dot(point, axisX), dot(point, axisY)];
    const apexKm = size(point) ** 3 / (x * x + y * y);
    // Near the equator some lines stay underground, and their latitude is taken as 0
    const cosLat = Math.sqrt(Math.min(1, REFERENCE_KM / apexKm));
    const [cosLon, sinLon] = unit([x, y]);
    return [cosLat * cosLon, cosLat * sinLon, hemisphere * Math.sqrt(1 - cosLat ** 2)];
};

const VECTORS = [];
for (let lat = -90; lat <= 90; lat += LAT_STEP) {
    for (let lon = 0; lon <= 360; lon += LON_STEP) {
        const offPole = Math.max(-89.999, Math.min(89.999, lat));
        VECTORS.push(
            ...corrected(offPole, lon).map((value) => Math.round(value * SCALE))
        );
    }
}

writeModule(
    "core/data/magnetic.generated.js",
    `World Magnetic Model 2025 (NOAA NCEI and BGS) at ${EPOCH}.`,
    { LAT_STEP, LON_STEP, DIPOLE_X: axisX, DIPOLE_Y: axisY, VECTORS }
);
