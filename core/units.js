// Durations in milliseconds
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Radians in a degree
export const RAD = Math.PI / 180;

/** The same direction, from 0 up to 360 degrees. */
export const wrap360 = (deg) => ((deg % 360) + 360) % 360;

/** The same direction, from -180 up to 180 degrees. */
export const wrap180 = (deg) => wrap360(deg + 180) - 180;

const COMPASS = [
    "north",
    "north-east",
    "east",
    "south-east",
    "south",
    "south-west",
    "west",
    "north-west"
];

/** The nearest of the eight compass points to an azimuth, in words. */
export const compassPoint = (azDeg) => COMPASS[Math.round(wrap360(azDeg) / 45) % 8];
