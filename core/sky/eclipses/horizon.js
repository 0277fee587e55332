import { HOUR, RAD, wrap360 } from "../../units.js";
import { sampleCurve } from "../crossings.js";
import { HORIZON_DEG, SUN_LEVELS } from "../night.js";
import {
    MOON_IN_EARTH_RADII,
    hourAngle,
    hoursFromGreatest,
    valueAt
} from "./elements.js";

// An altitude turns twice a day, so two-hour samples cannot hide a turn
const ALTITUDE_STEP = 2 * HOUR;

// The Sun's is under 0.003°, and is left out
const parallaxDeg = ({ kind, besselian }) =>
    kind === "lunar" ? besselian.moon[0] / MOON_IN_EARTH_RADII : 0;

/** The sine of the body's geocentric altitude when its upper limb is on the horizon. */
const risingSine = (eclipse) =>
    Math.sin(
        RAD *
            (eclipse.kind === "solar"
                ? SUN_LEVELS.horizon
                : HORIZON_DEG - eclipse.besselian.moon[0] + parallaxDeg(eclipse))
    );

/** Where the eclipsed body stands in the sky of a place. */
export const bodyOver = (eclipse, place) => {
    const sinLat = Math.sin(place.lat * RAD);
    const cosLat = Math.cos(place.lat * RAD);

    const lookAt = (time) => {
        const hours = hoursFromGreatest(eclipse, time);
        const declination = valueAt(eclipse.besselian.d, hours) * RAD;
        const angle = hourAngle(eclipse, hours, place.lon);
        const polar = Math.sin(declination);
        const equatorial = Math.cos(declination);
        const out = equatorial * Math.cos(angle);
        return {
            up: out * cosLat + polar * sinLat,
            north: polar * cosLat - out * sinLat,
            east: -equatorial * Math.sin(angle)
        };
    };

    return {
        /** Geometric altitude, without refraction, and azimuth. */
        positionAt: (time) => {
            const { up, north, east } = lookAt(time);
            const raised = up - Math.sin(parallaxDeg(eclipse) * RAD);
            return {
                altDeg: Math.atan2(raised, Math.hypot(north, east)) / RAD,
                azDeg: wrap360(Math.atan2(east, north) / RAD)
            };
        },
        /** The parts of a span in which any of the body is above the horizon. */
        upDuring: ({ start, end }) =>
            sampleCurve((time) => lookAt(time).up, start, end, ALTITUDE_STEP).above(
                risingSine(eclipse)
            )
    };
};
