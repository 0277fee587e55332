import { DAY } from "../units.js";
import { SUN_LEVELS, nightAt } from "./night.js";

// The Sun's midnight altitude changes by at most this much from one night to the next
const MAX_DEG_PER_NIGHT = 0.41;

/** The first night from `time` on that has a dark window. Even a pole has one every year. */
export const nextDarkNight = (place, time) => {
    let night = nightAt(place, time);
    while (night.dark.length === 0) {
        const shortfall = night.sunCurve.lowest.value - SUN_LEVELS.nautical;
        const nights = Math.max(1, Math.floor(shortfall / MAX_DEG_PER_NIGHT));
        night = nightAt(place, night.start + nights * DAY);
    }
    return night;
};
