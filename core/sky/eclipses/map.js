import { geoDistance, geoInterpolate } from "d3-geo";
import clamp from "lodash/clamp.js";

import { RAD } from "../../units.js";
import { spanTotal } from "../spans.js";
import { greatestEclipse } from "./greatest.js";
import { bodyOver } from "./horizon.js";
import { circumstances, eclipseSeenFrom } from "./local.js";
import { lunarPhases } from "./lunarPhases.js";
import { findEclipsePath } from "./path.js";
import { traceRegion } from "./traceRegion.js";

// Enough of the world to tell where a small region is, and the most that a map shows
const FOCUS_DEG = [40, 90];

// How far from the centre a pin may be, as a part of the radius
const PIN_REACH = 0.9;

const focusOn = ({ lat, lon }, { reachDeg }) => ({
    lat,
    lon,
    radiusDeg: clamp(reachDeg, ...FOCUS_DEG)
});

function* solarMap(eclipse) {
    const centre = greatestEclipse(eclipse);
    const path = yield* findEclipsePath(eclipse);
    const some = yield* traceRegion(
        (place) => circumstances(eclipse, place).up.length > 0,
        centre
    );
    return { focus: focusOn(centre, some), some: some.geometry, ...path };
}

function* lunarMap(eclipse) {
    const underMoon = greatestEclipse(eclipse);
    const [whole] = lunarPhases(eclipse).phases;
    const upMs = (place) => spanTotal(bodyOver(eclipse, place).upDuring(whole));
    const some = yield* traceRegion((place) => upMs(place) > 0, underMoon);
    const all = yield* traceRegion(
        (place) => upMs(place) === whole.end - whole.start,
        underMoon
    );
    return { focus: focusOn(underMoon, some), some: some.geometry, all: all.geometry };
}

/**
 * A search for an eclipse's map: the `focus` to show, and GeoJSON shapes. `some` is the region
 * that sees any of it. A lunar eclipse adds `all`, which sees it from start to finish, and a
 * solar one adds what `findEclipsePath` gives.
 */
export const findEclipseMap = (eclipse) =>
    eclipse.kind === "solar" ? solarMap(eclipse) : lunarMap(eclipse);

/**
 * The `{ focus, pin }` for a map and a place, which may be null. A lunar eclipse is seen from
 * more of the Earth than one view holds, so the view moves to take in a place that sees it.
 */
export const eclipseMapView = (eclipse, { focus }, place) => {
    if (!place) return { focus, pin: null };
    const ends = [focus, place].map(({ lat, lon }) => [lon, lat]);
    const inView = (PIN_REACH * focus.radiusDeg * RAD) / geoDistance(...ends);
    if (inView >= 1) return { focus, pin: place };
    if (!eclipseSeenFrom(eclipse, place)) return { focus, pin: null };
    const [lon, lat] = geoInterpolate(...ends)(1 - inView);
    return { focus: { ...focus, lat, lon }, pin: place };
};
