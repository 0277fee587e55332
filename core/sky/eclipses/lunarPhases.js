import { coverOf, phaseAround } from "./contacts.js";
import { hoursFromGreatest, valueAt } from "./elements.js";

/** How much of the Moon is inside the Earth's "penumbra" or "umbra". */
export const lunarCover = (eclipse, shadow, time) => {
    const { besselian } = eclipse;
    const hours = hoursFromGreatest(eclipse, time);
    const apart = Math.hypot(valueAt(besselian.x, hours), valueAt(besselian.y, hours));
    const [moon] = besselian.moon;
    return coverOf(valueAt(besselian[shadow], hours) / moon, apart / moon);
};

/**
 * A lunar eclipse, which is the same everywhere, in the shape that `solarPhases` gives. The
 * magnitude is the umbra's while the Moon touches it, and otherwise the penumbra's.
 */
export const lunarPhases = (eclipse) => {
    const max = eclipse.greatestAt;

    const phase = (subtype, shadow, depth) => {
        const gapAt = (time) => depth - lunarCover(eclipse, shadow, time).magnitude;
        const span = phaseAround(gapAt, max);
        return span && { subtype, ...span };
    };
    const phases = [
        phase("penumbral", "penumbra", 0),
        phase("partial", "umbra", 0),
        phase("total", "umbra", 1)
    ].filter(Boolean);

    const coverAt = (time) => {
        const cover = lunarCover(eclipse, "umbra", time);
        if (cover.magnitude > 0) return cover;
        return { ...cover, magnitude: lunarCover(eclipse, "penumbra", time).magnitude };
    };
    return { max, phases, coverAt };
};
