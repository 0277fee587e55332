import { geodeticToEcf, gstime } from "satellite.js";

import { DAY, RAD } from "../../units.js";
import { SUN_LEVELS } from "../night.js";
import { skyOver } from "../track.js";

/** The Earth's turn in radians a millisecond, as satellite.js's sidereal time has it. */
export const EARTH_SPIN = (2 * Math.PI * 1.00273790935) / DAY;

const unit = ({ x, y, z }) => {
    const length = Math.hypot(x, y, z);
    return { x: x / length, y: y / length, z: z / length };
};

/**
 * What every satellite shares in a search of up to three days from one place: the observer
 * in SGP4's frame (km), the Sun's direction and the spans that are dark enough.
 */
export const siteFor = (place, start, end) => {
    const sunTrack = skyOver(place, start, end).body("Sun");
    const sun = unit(sunTrack.vectorAt(start));
    const lastSun = unit(sunTrack.vectorAt(end));
    const { x: fromAxis, z } = geodeticToEcf({
        latitude: place.lat * RAD,
        longitude: 0,
        height: (place.elevationM ?? 0) / 1000
    });
    return {
        start,
        end,
        dark: sunTrack.altitudes().below(SUN_LEVELS.civil),
        meridian: gstime(new Date(start)) + place.lon * RAD,
        sinLat: Math.sin(place.lat * RAD),
        cosLat: Math.cos(place.lat * RAD),
        fromAxis,
        z,
        radius: Math.hypot(fromAxis, z),
        sun,
        // The Sun moves 3 degrees at most, so a straight line holds it to an arcsecond or two
        sunRate: {
            x: (lastSun.x - sun.x) / (end - start),
            y: (lastSun.y - sun.y) / (end - start),
            z: (lastSun.z - sun.z) / (end - start)
        }
    };
};
