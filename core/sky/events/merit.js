// The one scale for everything in the sky: 0 to 100 under a clear sky. A merit is the thing's
// worth, from how rare and bright it is, times how well it shows. See docs/events.md.
import clamp from "lodash/clamp.js";
import sumBy from "lodash/sumBy.js";

import { extinction, needsTelescope } from "./seeing.js";

const BINOCULAR_MAG = 4;
const CLEAR_OF_TREES_DEG = 25;

const height = (altDeg) =>
    altDeg < 0 ? 0 : 0.5 + 0.5 * Math.min(1, altDeg / CLEAR_OF_TREES_DEG);

/** 0 for what is half a magnitude too faint to see, up to 1 with two magnitudes in hand. */
const contrast = (mag, altDeg, limitMag) =>
    clamp((limitMag - mag - extinction(altDeg) + 0.5) / 2.5, 0, 1);

const merit = (worth, { mag, altDeg }, limitMag) =>
    clamp(worth, 0, 100) * height(altDeg) * contrast(mag, altDeg, limitMag);

/** `mag` and `altDeg` are those of the fainter and the lower of the two bodies. */
export const conjunctionMerit = (sight, limitMag) => {
    const { bodies, separationDeg, mag, altDeg, occultation } = sight;
    const closeness = 1 / (1 + separationDeg);
    if (bodies.some(needsTelescope)) {
        return merit(15 + 15 * closeness, { mag: mag - BINOCULAR_MAG, altDeg }, limitMag);
    }
    if (occultation) return merit(85, sight, limitMag);
    // The Moon meets each planet monthly, and two planets meet about yearly
    const worth = bodies.includes("Moon") ? 40 + 25 * closeness : 50 + 35 * closeness;
    return merit(worth - 3 * mag, sight, limitMag);
};

/** A parade is worth what the eye can pick out of it: two planets are nothing special. */
export const paradeMerit = (planets, limitMag) => {
    const seen = sumBy(planets, ({ name, mag, altDeg }) =>
        needsTelescope(name) ? 0.1 : height(altDeg) * contrast(mag, altDeg, limitMag)
    );
    return clamp(26 * (seen - 1.5), 0, 100);
};
