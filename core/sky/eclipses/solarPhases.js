import { RAD } from "../../units.js";
import { closestTime, coverOf, phaseAround } from "./contacts.js";
import { hourAngle, hoursFromGreatest, siteOf, valueAt } from "./elements.js";

/**
 * A function of time that gives a place's distance from the shadow's axis, and the radii of
 * the penumbra and umbra there, in Earth radii. The umbra's is negative when it is total.
 */
const shadowOver = (eclipse, place) => {
    const { x, y, d, l1, l2, tanF1, tanF2 } = eclipse.besselian;
    const { fromAxis, north } = siteOf(place);
    return (time) => {
        const hours = hoursFromGreatest(eclipse, time);
        const declination = valueAt(d, hours) * RAD;
        const sinD = Math.sin(declination);
        const cosD = Math.cos(declination);
        const angle = hourAngle(eclipse, hours, place.lon);
        const out = fromAxis * Math.cos(angle);
        const u = valueAt(x, hours) - fromAxis * Math.sin(angle);
        const v = valueAt(y, hours) - (north * cosD - out * sinD);
        const zeta = north * sinD + out * cosD;
        return {
            apart: Math.sqrt(u * u + v * v),
            penumbra: valueAt(l1, hours) - zeta * tanF1[0],
            umbra: valueAt(l2, hours) - zeta * tanF2[0]
        };
    };
};

/**
 * A solar eclipse at a place, horizon aside: `{ max, phases, coverAt }`. The phases are
 * `{ subtype, start, end }`, each inside the one before, and there are none outside the shadow.
 */
export const solarPhases = (eclipse, place) => {
    const shadowAt = shadowOver(eclipse, place);
    const max = closestTime((time) => shadowAt(time).apart, eclipse.greatestAt);

    const phase = (subtype, radius) => {
        const span = phaseAround((time) => {
            const shadow = shadowAt(time);
            return shadow.apart - Math.abs(shadow[radius]);
        }, max);
        return span && { subtype, ...span };
    };
    const phases = [
        phase("partial", "penumbra"),
        phase(shadowAt(max).umbra < 0 ? "total" : "annular", "umbra")
    ].filter(Boolean);

    const coverAt = (time) => {
        const { apart, penumbra, umbra } = shadowAt(time);
        const sunRadius = (penumbra + umbra) / 2;
        const diameterRatio = (penumbra - umbra) / 2 / sunRadius;
        return { ...coverOf(diameterRatio, apart / sunRadius), diameterRatio };
    };
    return { max, phases, coverAt };
};
