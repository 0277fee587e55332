// The eclipse elements at one instant, from astronomy-engine's Sun and Moon.
import {
    GeoMoon,
    GeoVector,
    KM_PER_AU,
    MakeTime,
    RotateVector,
    Rotation_EQJ_EQD,
    SiderealTime
} from "astronomy-engine";

import {
    EARTH_RADIUS_KM,
    MOON_IN_EARTH_RADII,
    TURN_PER_SECOND
} from "../../core/sky/eclipses/elements.js";
import { DAY, RAD, SECOND } from "../../core/units.js";

// Radii, in the Earth's. The umbra is cast by the Moon's valleys, so its Moon is smaller.
const SUN = 696000 / EARTH_RADIUS_KM;
const MOON_VALLEYS = 0.272281;

// Danjon's rule: the air adds 1/85 to the Earth's radius, and flattening takes away 1/594
const SHADOWING_EARTH = 1.01;

/** Terrestrial Time less Universal Time, in seconds. */
export const deltaTAt = (time) => {
    const { tt, ut } = MakeTime(new Date(time));
    return ((tt - ut) * DAY) / SECOND;
};

/** The apparent Sun and Moon in the equator of date, in Earth radii. */
const bodiesAt = (time) => {
    const instant = MakeTime(new Date(time));
    const [sun, moon] = [GeoVector("Sun", instant, true), GeoMoon(instant)].map(
        (vector) => {
            const { x, y, z } = RotateVector(Rotation_EQJ_EQD(instant), vector);
            return [x, y, z].map((au) => (au * KM_PER_AU) / EARTH_RADIUS_KM);
        }
    );
    const meridian = SiderealTime(instant) * 15 + TURN_PER_SECOND * deltaTAt(time);
    return { sun, moon, meridian };
};

const directionOf = ([x, y, z]) => ({
    ra: Math.atan2(y, x),
    dec: Math.atan2(z, Math.hypot(x, y))
});

/** A vector's parts east of, north of and along a direction. */
const resolve = ([x, y, z], { ra, dec }) => {
    const out = x * Math.cos(ra) + y * Math.sin(ra);
    return [
        y * Math.cos(ra) - x * Math.sin(ra),
        z * Math.cos(dec) - out * Math.sin(dec),
        z * Math.sin(dec) + out * Math.cos(dec)
    ];
};

const pointing = ({ ra, dec }, meridian) => ({ d: dec / RAD, mu: meridian - ra / RAD });

const solar = (time) => {
    const { sun, moon, meridian } = bodiesAt(time);
    const toSun = sun.map((part, i) => part - moon[i]);
    const axis = directionOf(toSun);
    const [x, y, z] = resolve(moon, axis);
    const f1 = Math.asin((SUN + MOON_IN_EARTH_RADII) / Math.hypot(...toSun));
    const f2 = Math.asin((SUN - MOON_VALLEYS) / Math.hypot(...toSun));
    return {
        x,
        y,
        ...pointing(axis, meridian),
        l1: z * Math.tan(f1) + MOON_IN_EARTH_RADII / Math.cos(f1),
        l2: z * Math.tan(f2) - MOON_VALLEYS / Math.cos(f2),
        tanF1: Math.tan(f1),
        tanF2: Math.tan(f2)
    };
};

const lunar = (time) => {
    const { sun, moon, meridian } = bodiesAt(time);
    const angle = (length, body) => Math.asin(length / Math.hypot(...body)) / RAD;
    const [east, north] = resolve(moon, directionOf(sun.map((part) => -part)));
    const earth = SHADOWING_EARTH * angle(1, moon) + angle(1, sun);
    return {
        x: angle(east, moon),
        y: angle(north, moon),
        ...pointing(directionOf(moon), meridian),
        penumbra: earth + angle(SUN, sun),
        umbra: earth - angle(SUN, sun),
        moon: angle(MOON_IN_EARTH_RADII, moon)
    };
};

export const ELEMENTS_AT = { solar, lunar };
