import {
    GeoVector,
    MakeTime,
    Observer,
    ObserverVector,
    RotateVector,
    Rotation_EQJ_EQD,
    SiderealTime
} from "astronomy-engine";

import { DAY, HOUR, RAD, wrap360 } from "../units.js";
import { sampleCurve } from "./crossings.js";

// The Earth's turn against the stars, in radians a millisecond
const SPIN = (360.98564737 * RAD) / DAY;

// An altitude turns twice a day, so three-hour samples cannot hide a turn
const ALTITUDE_STEP = 3 * HOUR;

/** A function of time through evenly spaced `values` (Newton's forward differences). */
const throughValues = (values, start, end) => {
    const terms = [...values];
    const last = terms.length - 1;
    for (let order = 1; order <= last; order++) {
        for (let i = last; i >= order; i--) terms[i] = (terms[i] - terms[i - 1]) / order;
    }
    const perMs = last / (end - start);
    return (time) => {
        const u = (time - start) * perMs;
        let value = terms[last];
        for (let i = last - 1; i >= 0; i--) value = terms[i] + (u - i) * value;
        return value;
    };
};

/**
 * An altitude's curve, in degrees. It is searched by its sine, which stays smooth where the
 * altitude itself has a cusp, at the zenith and the nadir.
 */
const altitudeCurve = (sineAt, start, end) => {
    const curve = sampleCurve(sineAt, start, end, ALTITUDE_STEP);
    const inDegrees = ({ time, value }) => ({ time, value: Math.asin(value) / RAD });
    const byDegrees = (search) => (deg) => search(Math.sin(deg * RAD));
    return {
        lowest: inDegrees(curve.lowest),
        highest: inDegrees(curve.highest),
        crossings: byDegrees(curve.crossings),
        above: byDegrees(curve.above),
        below: byDegrees(curve.below)
    };
};

/**
 * The sky over one place for a span of a day or two. Each body's position is computed a
 * few times and interpolated, after which an altitude costs a sine and a cosine.
 */
export const skyOver = (place, start, end) => {
    const middle = (start + end) / 2;
    const epoch = MakeTime(new Date(middle));
    const toDate = Rotation_EQJ_EQD(epoch);
    const meridianAtMiddle = (SiderealTime(epoch) * 15 + place.lon) * RAD;
    const sinLat = Math.sin(place.lat * RAD);
    const cosLat = Math.cos(place.lat * RAD);

    // The observer's distance from the Earth's axis and from the equator's plane, in AU
    const site = ObserverVector(epoch, new Observer(place.lat, place.lon, 0), true);
    const fromAxis = Math.hypot(site.x, site.y);

    /**
     * The path across this sky of whatever `vectorAt(time)` gives as a geocentric J2000
     * vector in AU. Three samples a day hold a planet to an arcsecond.
     */
    const track = (vectorAt, samples = 3) => {
        const vectors = Array.from({ length: samples }, (_, i) => {
            const time =
                samples === 1 ? middle : start + ((end - start) * i) / (samples - 1);
            const { x, y, z } = vectorAt(Math.round(time));
            return RotateVector(toDate, { x, y, z, t: epoch });
        });
        const [xAt, yAt, zAt] = ["x", "y", "z"].map((axis) =>
            throughValues(
                vectors.map((vector) => vector[axis]),
                start,
                end
            )
        );

        // From the observer, towards the zenith, north and east
        const lookAt = (time) => {
            const meridian = meridianAtMiddle + SPIN * (time - middle);
            const cos = Math.cos(meridian);
            const sin = Math.sin(meridian);
            const x = xAt(time);
            const y = yAt(time);
            const out = x * cos + y * sin - fromAxis;
            const z = zAt(time) - site.z;
            return {
                up: out * cosLat + z * sinLat,
                north: z * cosLat - out * sinLat,
                east: y * cos - x * sin
            };
        };
        const altitudeOf = ({ up, north, east }) =>
            Math.atan2(up, Math.sqrt(north * north + east * east)) / RAD;
        const sineAt = (time) => {
            const { up, north, east } = lookAt(time);
            return up / Math.sqrt(up * up + north * north + east * east);
        };

        return {
            lookAt,
            /** Geometric altitude in degrees, without refraction. */
            altitudeAt: (time) => altitudeOf(lookAt(time)),
            /** The geocentric vector in the equator of date, in AU. */
            vectorAt: (time) => ({ x: xAt(time), y: yAt(time), z: zAt(time) }),
            positionAt: (time) => {
                const look = lookAt(time);
                return {
                    altDeg: altitudeOf(look),
                    azDeg: wrap360(Math.atan2(look.east, look.north) / RAD)
                };
            },
            /** The sampled altitude curve, for the whole span or a part of it. */
            altitudes: (from = start, to = end) => altitudeCurve(sineAt, from, to),
            /** The times at which it crosses the meridian from east to west. */
            transits: () =>
                sampleCurve((time) => lookAt(time).east, start, end, ALTITUDE_STEP)
                    .crossings(0)
                    .filter((crossing) => !crossing.rising)
                    .map((crossing) => crossing.time)
        };
    };

    /** The track of an astronomy-engine body. The Moon bends faster, so it gets five samples. */
    const body = (name) =>
        track((time) => GeoVector(name, new Date(time), true), name === "Moon" ? 5 : 3);

    return { start, end, track, body };
};
