import { EARTH_RADIUS_KM } from "./elements.js";
import { groundPassage, shadowFrame } from "./ground.js";
import { solarPhases } from "./solarPhases.js";

/** The width of the umbra's track: its diameter, stretched by the slope of the ground. */
const pathWidthKm = (frame, point) => {
    const [xi, eta, zeta] = point;
    const [east, north] = frame.velocityOver(point);
    const along = (xi * east + eta * north) / Math.hypot(east, north);
    return (
        (2 * Math.abs(frame.umbraAt(zeta)) * EARTH_RADIUS_KM) / Math.hypot(zeta, along)
    );
};

/**
 * A solar eclipse where its axis comes closest to the Earth's centre: `{ lat, lon, magnitude,
 * central, centralMs, widthKm }`. As in the catalogues, a central eclipse's magnitude is the
 * ratio of the Moon's diameter to the Sun's, and a path with one edge off the Earth has no width.
 */
export const greatestSolarEclipse = (eclipse) => {
    const frame = shadowFrame(eclipse, eclipse.greatestAt);
    const lands = (side) => groundPassage(eclipse, side).miss < 0;
    const central = lands(0);
    const point = central ? frame.surface(0) : frame.level(0);
    const place = frame.placeOf(point);
    const { max, phases, coverAt } = solarPhases(eclipse, place);
    const cover = coverAt(max);
    return {
        ...place,
        magnitude: central ? cover.diameterRatio : cover.magnitude,
        central,
        centralMs: central ? phases[1].end - phases[1].start : null,
        widthKm: lands(-1) && lands(1) ? pathWidthKm(frame, point) : null
    };
};
