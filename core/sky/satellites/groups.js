import { isLowStarlink, isStation, satelliteName } from "./names.js";
import { orbitOf } from "./orbit.js";
import { passesOver } from "./passes.js";
import { siteFor } from "./site.js";
import { hasStaleElements } from "./staleness.js";
import { createShortlist, groupTrains, starlinkBatches } from "./starlink.js";

/** The CelesTrak group behind each of the app's. Both stations are in "visual". */
export const PASS_SOURCES = {
    stations: "visual",
    starlink: "starlink",
    bright: "visual"
};

// A docked craft's elements can be a day older than its station's, which parts them this far
const DOCKED_KM = 150;

const positionOf = (satellite, time) =>
    orbitOf(satellite, time, time)?.stateAt(time).position;

const ridesWith = (satellite, station) => {
    if (Math.abs(satellite.i - station.i) > 0.05) return false;
    const [a, b] = [satellite, station].map((one) => positionOf(one, station.epoch));
    return Boolean(a && b) && Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z) < DOCKED_KM;
};

/** A group's members among its source's satellites, without a station's modules and visitors. */
export const groupMembers = (satellites, group) => {
    if (group === "starlink") return satellites;
    const stations = satellites.filter(isStation);
    if (group === "stations") return stations;
    const others = satellites.filter(
        (satellite) =>
            !isStation(satellite) &&
            !stations.some((station) => ridesWith(satellite, station))
    );
    return [...stations, ...others];
};

/** The `{ start, end }` times of a listed pass, or of its whole train. */
export const passSpan = (pass) =>
    pass.train ?? { start: pass.start.time, end: pass.end.time };

const inOrder = (passes) => passes.sort((a, b) => passSpan(a).start - passSpan(b).start);

const namedPasses = (satellite, group, site) => {
    if (hasStaleElements(satellite, site.start)) return [];
    const passes = passesOver(satellite, site);
    for (const pass of passes) {
        pass.name = satelliteName(satellite);
        pass.source = PASS_SOURCES[group];
        pass.epoch = satellite.epoch;
    }
    return passes;
};

function* searchStarlink(satellites, site) {
    const shortlist = createShortlist();
    for (const batch of yield* starlinkBatches(satellites)) {
        const passes = [];
        for (const satellite of batch) {
            passes.push(...namedPasses(satellite, "starlink", site));
            yield;
        }
        const listed = isLowStarlink(batch[0]) ? groupTrains(passes) : passes;
        const changed = listed.filter(shortlist.add).length > 0;
        yield changed ? inOrder(shortlist.passes()) : undefined;
    }
    return inOrder(shortlist.passes());
}

/**
 * A sliced search for the passes of a group's members from `start` to `end`, in order. Each
 * also has its `name`, `source` and `epoch`. Starlink yields its shortlist whenever that changes.
 */
export function* searchPasses(members, group, place, start, end) {
    const site = siteFor(place, start, end);
    yield;
    if (group === "starlink") return yield* searchStarlink(members, site);
    const passes = [];
    for (const satellite of members) {
        passes.push(...namedPasses(satellite, group, site));
        yield;
    }
    return inOrder(passes);
}
