import { DAY, RAD } from "../../units.js";
import { MIN_PASS_DEG } from "./leg.js";
import { EARTH_KM } from "./orbit.js";
import { EARTH_SPIN } from "./site.js";

// The zenith leans up to 0.19 degrees from the line through the Earth's centre
const LOWEST = (MIN_PASS_DEG - 0.2) * RAD;

// An orbit's plane wobbles by under 0.1 degrees, and turns by under 10 degrees a day
const WOBBLE = 0.2 * RAD;
const PLANE_DRIFT = (10 * RAD) / DAY;

/**
 * A function that gives, for a fix, the milliseconds for which the satellite cannot become
 * visible. All angles are radians at the Earth's centre. Three bounds hold, so the longest does.
 */
export const safeWaitFor = ({ highestKm, fastestTurn, slowestTurn }, site) => {
    const siteX = site.fromAxis / site.radius;
    const siteZ = site.z / site.radius;
    const siteTurn = EARTH_SPIN * siteX + PLANE_DRIFT;
    const closing = fastestTurn + siteTurn;

    // Further from the observer than this, the satellite is too low even at its apogee
    const reach =
        Math.acos((site.radius * Math.cos(LOWEST)) / highestKm) - LOWEST + WOBBLE;
    const shadow = Math.asin(EARTH_KM / highestKm) - WOBBLE;

    // A lap can be waited out only by a satellite that always outruns the observer, and only
    // while the observer stays well clear of the orbit's pole
    const lapLimit = slowestTurn > siteTurn ? (Math.PI / 2 - reach) / siteTurn : 0;

    return ({ x, y, z, vx, vy, vz, sunX, sunY, sunZ }) => {
        const radius = Math.sqrt(x * x + y * y + z * z);
        const hx = y * vz - z * vy;
        const hy = z * vx - x * vz;
        const hz = x * vy - y * vx;
        const h = Math.sqrt(hx * hx + hy * hy + hz * hz);

        // The Earth must carry the observer to within reach of the orbit's plane
        const offPlane = Math.asin(Math.abs(hx * siteX + hz * siteZ) / h);
        const forPlane = (offPlane - reach) / siteTurn;

        // The satellite must come round to the observer
        const ahead = Math.atan2(
            ((hy * z - hz * y) * siteX + (hx * y - hy * x) * siteZ) / h,
            x * siteX + z * siteZ
        );
        const lap = ahead < -reach ? ahead + 2 * Math.PI : ahead;
        const forLap = Math.min((lap - reach) / closing, lapLimit);

        // It must leave the Earth's shadow
        const offAxis = Math.acos(-(x * sunX + y * sunY + z * sunZ) / radius);
        const forLight = (shadow - offAxis) / closing;

        return Math.max(forPlane, forLap, forLight);
    };
};
