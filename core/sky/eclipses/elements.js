import { HOUR, RAD } from "../../units.js";

// The square of the Earth's polar radius, in equatorial radii (WGS84)
export const POLAR_SQUARED = 1 - 0.00669437999014;
export const EARTH_RADIUS_KM = 6378.137;
export const MOON_IN_EARTH_RADII = 0.272488;

// Degrees that the Earth turns in a second
export const TURN_PER_SECOND = 0.00417807;

/**
 * Each kind's elements as `[terms, scale]`: polynomials in hours from greatest eclipse, lowest
 * power first, stored as whole multiples of 1 / scale. `d` and `mu` are the declination and
 * ephemeris hour angle of the eclipsed body, in degrees.
 */
export const ELEMENT_LAYOUT = {
    // Bessel's: the shadow's axis and its two radii, in Earth radii, and the cones' slopes
    solar: {
        x: [4, 1e6],
        y: [4, 1e6],
        d: [3, 1e5],
        mu: [2, 1e5],
        l1: [3, 1e7],
        l2: [3, 1e7],
        tanF1: [1, 1e7],
        tanF2: [1, 1e7]
    },
    // The Moon's offset from the axis of the Earth's shadow, and three radii, in degrees
    lunar: {
        x: [3, 1e5],
        y: [3, 1e5],
        d: [2, 1e3],
        mu: [2, 1e3],
        penumbra: [2, 1e5],
        umbra: [2, 1e5],
        moon: [1, 1e5]
    }
};

export const hoursFromGreatest = (eclipse, time) => (time - eclipse.greatestAt) / HOUR;

export const valueAt = (terms, hours) => {
    let value = 0;
    for (let i = terms.length - 1; i >= 0; i--) value = value * hours + terms[i];
    return value;
};

/** The eclipsed body's hour angle at a longitude, in radians. */
export const hourAngle = ({ besselian, deltaT }, hours, lon) =>
    (valueAt(besselian.mu, hours) - TURN_PER_SECOND * deltaT + lon) * RAD;

/** A site's distance from the Earth's axis and from the equator's plane, in Earth radii. */
export const siteOf = ({ lat, elevationM }) => {
    const sin = Math.sin(lat * RAD);
    const cos = Math.cos(lat * RAD);
    const normal = 1 / Math.sqrt(cos * cos + POLAR_SQUARED * sin * sin);
    const height = (elevationM ?? 0) / 1000 / EARTH_RADIUS_KM;
    return {
        fromAxis: (normal + height) * cos,
        north: (normal * POLAR_SQUARED + height) * sin
    };
};
