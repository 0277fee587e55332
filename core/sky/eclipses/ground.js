// Where the Moon's shadow meets the ground. Points are [xi, eta, zeta] in Earth radii: east
// and north in the plane that faces the Sun, and towards the Sun.
import { RAD, SECOND, wrap180 } from "../../units.js";
import { closestTime, phaseAround } from "./contacts.js";
import { POLAR_SQUARED, hourAngle, hoursFromGreatest, valueAt } from "./elements.js";

const RATE_STEP_HOURS = 0.01;

// Near the limb, a hundredth of a second moves the shadow some kilometres along the ground
const LIMB_PRECISION_MS = SECOND / 1000;

const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

/** The shadow and the Earth at one instant. */
export const shadowFrame = (eclipse, time) => {
    const { x, y, d, mu, l2, tanF2 } = eclipse.besselian;
    const hours = hoursFromGreatest(eclipse, time);
    const rateOf = (terms) =>
        (valueAt(terms, hours + RATE_STEP_HOURS) - valueAt(terms, hours)) /
        RATE_STEP_HOURS;
    const axis = [valueAt(x, hours), valueAt(y, hours), 0];
    const [xRate, yRate] = [rateOf(x), rateOf(y)];
    const sinD = Math.sin(valueAt(d, hours) * RAD);
    const cosD = Math.cos(valueAt(d, hours) * RAD);
    const spin = mu[1] * RAD;

    // Along the equator and the axis, stretched so that the Earth is a sphere of radius 1
    const onSphere = ([xi, eta, zeta]) => [
        zeta * cosD - eta * sinD,
        xi,
        (eta * cosD + zeta * sinD) / Math.sqrt(POLAR_SQUARED)
    ];

    /** The shadow's velocity over a point of the turning Earth, in Earth radii an hour. */
    const velocityOver = ([xi, eta, zeta]) => [
        xRate - spin * (zeta * cosD - eta * sinD),
        yRate - spin * xi * sinD + zeta * d[1] * RAD
    ];

    const umbraAt = (zeta) => valueAt(l2, hours) - zeta * tanF2[0];

    // The point abreast of the axis at a height: `side` is 1 on the umbra's northern edge
    const abreast = (side, zeta) => {
        let point = [axis[0], axis[1], zeta];
        for (let round = 0; round < 2 && side !== 0; round++) {
            const [east, north] = velocityOver(point);
            const reach = (side * Math.abs(umbraAt(zeta))) / Math.hypot(east, north);
            point = [axis[0] - north * reach, axis[1] + east * reach, zeta];
        }
        return point;
    };

    // The Earth's flattening tilts the plane of its limb, where the Sun is on the horizon
    const limbZeta = -axis[1] * sinD * cosD * (1 / POLAR_SQUARED - 1);

    return {
        velocityOver,
        umbraAt,
        /** The point on a `side` of the umbra, from -1 to 1, level with the Earth's limb. */
        level: (side) => abreast(side, limbZeta),
        /** A point's distance from the Earth's centre, where the surface is at 1. */
        distanceOf: (point) => Math.hypot(...onSphere(point)),
        /** The point on the day side of the surface that is on a `side` of the umbra. */
        surface: (side) => {
            // Such points lie on a line that is nearly straight, so chords of it converge fast
            const from = onSphere(abreast(side, limbZeta));
            const depth = Math.max(0, 1 - dot(from, from));
            let height = 1;
            for (let round = 0; round < 3 && height > 0; round++) {
                const to = onSphere(abreast(side, limbZeta + height));
                const chord = to.map((part, i) => part - from[i]);
                const [a, b] = [dot(chord, chord), dot(from, chord)];
                height *= (Math.sqrt(b * b + a * depth) - b) / a;
            }
            return abreast(side, limbZeta + height);
        },
        /** The `{ lat, lon }` of the surface in a point's direction. */
        placeOf: (point) => {
            const [out, east, polar] = onSphere(point);
            const fromAxis = Math.hypot(out, east) * Math.sqrt(POLAR_SQUARED);
            const lon = Math.atan2(east, out) - hourAngle(eclipse, hours, 0);
            return { lat: Math.atan2(polar, fromAxis) / RAD, lon: wrap180(lon / RAD) };
        }
    };
};

/**
 * How one `side` of the umbra passes the Earth: the `miss` in Earth radii, which is negative
 * for a hit, and a function that finds the `{ start, end }` spent on the ground, or null.
 */
export const groundPassage = (eclipse, side) => {
    const distanceAt = (time) => {
        const frame = shadowFrame(eclipse, time);
        return frame.distanceOf(frame.level(side));
    };
    const closest = closestTime(distanceAt, eclipse.greatestAt);
    return {
        miss: distanceAt(closest) - 1,
        span: () =>
            phaseAround((time) => distanceAt(time) - 1, closest, LIMB_PRECISION_MS)
    };
};
