import { RAD, wrap180 } from "../../units.js";
import { EARTH_RADIUS_KM, hourAngle } from "./elements.js";
import { groundPassage, shadowFrame } from "./ground.js";
import { lunarPhases } from "./lunarPhases.js";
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

const greatestSolar = (eclipse) => {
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
        centralMs: central ? phases[1].end - phases[1].start : null,
        widthKm: lands(-1) && lands(1) ? pathWidthKm(frame, point) : null
    };
};

const greatestLunar = (eclipse) => {
    const { max, phases, coverAt } = lunarPhases(eclipse);
    const total = phases.find(({ subtype }) => subtype === "total");
    return {
        lat: eclipse.besselian.d[0],
        lon: wrap180(-hourAngle(eclipse, 0, 0) / RAD),
        magnitude: coverAt(max).magnitude,
        centralMs: total ? total.end - total.start : null,
        widthKm: null
    };
};

/**
 * An eclipse at its greatest: `{ lat, lon, magnitude, centralMs, widthKm }`. The place is the one
 * nearest the shadow's axis, or under the Moon. As in the catalogues, a central solar eclipse's
 * magnitude is the ratio of the two diameters, and a path with an edge off the Earth has no width.
 */
export const greatestEclipse = (eclipse) =>
    eclipse.kind === "solar" ? greatestSolar(eclipse) : greatestLunar(eclipse);
