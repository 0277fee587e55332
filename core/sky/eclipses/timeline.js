import { SECOND } from "../../units.js";
import { EARTH_RADIUS_KM, MOON_IN_EARTH_RADII } from "./elements.js";
import { circumstances } from "./local.js";

// The table's delta T is a forecast that runs ahead of the measured one, which is near this
const MEASURED_DELTA_T = 69;

// The worst that the stored shadow strays from NASA's, in time and across the ground
const TABLE_ERROR = { seconds: 8, km: 7 };
const EQUATOR_KM_PER_SECOND = 0.465;

const STAGE_NAMES = {
    penumbral: "Faint shading",
    partial: "Partial eclipse",
    total: "Totality",
    annular: "Ring"
};
const HORIZON_NAMES = {
    solar: { start: "Sunrise", end: "Sunset" },
    lunar: { start: "Moonrise", end: "Moonset" }
};

const deltaTDoubt = (eclipse) => Math.abs(eclipse.deltaT - MEASURED_DELTA_T);

/** How far out an eclipse's times may be, in milliseconds. */
export const eclipseTimeDoubt = (eclipse) =>
    (deltaTDoubt(eclipse) + TABLE_ERROR.seconds) * SECOND;

/** Whether the edge of the path is too close to tell which side of it a place is on. */
const isNearEdge = (eclipse, { magnitude, diameterRatio }) => {
    if (eclipse.kind !== "solar" || eclipse.subtype === "partial") return false;
    // A whole magnitude is about the Moon's diameter across the shadow
    const edgeKm =
        Math.abs(magnitude - Math.min(1, diameterRatio)) *
        (2 * MOON_IN_EARTH_RADII * EARTH_RADIUS_KM);
    return edgeKm < TABLE_ERROR.km + deltaTDoubt(eclipse) * EQUATOR_KM_PER_SECOND;
};

/**
 * An eclipse at a place, moment by moment. `steps` is its contacts, its maximum and any rising
 * or setting between them, each `{ label, time, altDeg, azDeg, up }`, and is empty when none of
 * it is seen. `bodyUp` says whether the Sun or Moon is up at the maximum.
 */
export const eclipseTimeline = (eclipse, place) => {
    const { max, phases, coverAt, positionAt, upDuring, up } = circumstances(
        eclipse,
        place
    );
    const bodyUp = upDuring({ start: max, end: max + SECOND }).length > 0;
    if (up.length === 0) return { steps: [], bodyUp, nearEdge: false };

    const contacts = phases.flatMap(({ subtype, start, end }) => [
        { label: `${STAGE_NAMES[subtype]} begins`, time: start },
        { label: `${STAGE_NAMES[subtype]} ends`, time: end }
    ]);
    const horizonEvents = up.flatMap((span) =>
        ["start", "end"]
            .filter((edge) => span[edge] !== phases[0][edge])
            .map((edge) => ({
                label: HORIZON_NAMES[eclipse.kind][edge],
                time: span[edge]
            }))
    );
    const steps = [...contacts, { label: "Maximum", time: max }, ...horizonEvents]
        .sort((a, b) => a.time - b.time)
        .map(({ label, time }) => ({
            label,
            time,
            ...positionAt(time),
            up: up.some(({ start, end }) => time >= start && time <= end)
        }));
    return { steps, bodyUp, nearEdge: bodyUp && isNearEdge(eclipse, coverAt(max)) };
};
