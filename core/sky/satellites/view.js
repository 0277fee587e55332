import { RAD, SECOND, wrap360 } from "../../units.js";
import { EARTH_KM } from "./orbit.js";
import { EARTH_SPIN } from "./site.js";

/**
 * A satellite at one instant, in km and km a millisecond, or null after re-entry. The axes
 * turn with the observer's meridian: x out through the equator, y east and z to the pole.
 */
export const fixAt = (orbit, site, time) => {
    const state = orbit.stateAt(time);
    if (!state) return null;
    const { position: r, velocity: v } = state;
    const { sun, sunRate } = site;
    const elapsed = time - site.start;
    const meridian = site.meridian + EARTH_SPIN * elapsed;
    const cos = Math.cos(meridian);
    const sin = Math.sin(meridian);
    const sunX = sun.x + sunRate.x * elapsed;
    const sunY = sun.y + sunRate.y * elapsed;
    return {
        time,
        x: r.x * cos + r.y * sin,
        y: r.y * cos - r.x * sin,
        z: r.z,
        vx: (v.x * cos + v.y * sin) / SECOND,
        vy: (v.y * cos - v.x * sin) / SECOND,
        vz: v.z / SECOND,
        sunX: sunX * cos + sunY * sin,
        sunY: sunY * cos - sunX * sin,
        sunZ: sun.z + sunRate.z * elapsed
    };
};

/**
 * A fix as the observer sees it, with each value's rate. `light` is positive while the line
 * to the Sun's centre clears the Earth.
 */
export const viewOf = (fix, { fromAxis, z: siteZ, sinLat, cosLat }) => {
    const { x, y, z, vx, vy, vz, sunX, sunY, sunZ } = fix;
    const out = x - fromAxis;
    const along = z - siteZ;
    const outRate = vx + EARTH_SPIN * y;
    const toLimb = Math.sqrt(x * x + y * y + z * z - EARTH_KM * EARTH_KM);
    return {
        time: fix.time,
        east: y,
        north: along * cosLat - out * sinLat,
        up: out * cosLat + along * sinLat,
        light: x * sunX + y * sunY + z * sunZ + toLimb,
        eastRate: vy - EARTH_SPIN * x,
        northRate: vz * cosLat - outRate * sinLat,
        upRate: outRate * cosLat + vz * sinLat,
        lightRate: vx * sunX + vy * sunY + vz * sunZ + (x * vx + y * vy + z * vz) / toLimb
    };
};

/** Where to look for a fix, how far it is, and the angle at it from the Sun to the observer. */
export const pointOf = (fix, site) => {
    const { east, north, up, light } = viewOf(fix, site);
    const rangeKm = Math.sqrt(east * east + north * north + up * up);
    const sunward =
        (fix.x - site.fromAxis) * fix.sunX +
        fix.y * fix.sunY +
        (fix.z - site.z) * fix.sunZ;
    return {
        time: fix.time,
        elDeg: Math.asin(up / rangeKm) / RAD,
        azDeg: wrap360(Math.atan2(east, north) / RAD),
        rangeKm,
        phaseDeg: Math.acos(Math.max(-1, Math.min(1, -sunward / rangeKm))) / RAD,
        sunlit: light > 0
    };
};
