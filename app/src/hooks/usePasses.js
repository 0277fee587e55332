import {
    DAY,
    MINUTE,
    PASS_SPAN_MS,
    hasStaleElements,
    nightStart,
    passSpan,
    searchPasses
} from "@aurora/core";
import { useMemo } from "react";

import useNow from "./useNow";
import useSatellites from "./useSatellites";
import useSearch from "./useSearch";

// Far enough back that a pass in progress is found whole
const LOOK_BACK_MS = 20 * MINUTE;

/**
 * The visible passes of "stations", "bright" or "starlink" in the next 48 hours, in order:
 * `{ passes, done, failed }`, with all that `useSatellites` gives. Each pass has a `name`, and
 * a Starlink train has `train`. One search serves a place for a whole night.
 */
const usePasses = (place, group) => {
    const now = useNow();
    const satellites = useSatellites(group, Boolean(place));
    const { members, version, waiting } = satellites;

    const noon = place && nightStart(place, now);
    const key =
        place && members
            ? `passes:${group}:${place.lat},${place.lon}:${noon}:${version}`
            : null;
    const { result, done, failed } = useSearch(key, () =>
        searchPasses(members, group, place, now - LOOK_BACK_MS, noon + DAY + PASS_SPAN_MS)
    );

    const passes = useMemo(
        () =>
            (result ?? []).filter((pass) => {
                const { start, end } = passSpan(pass);
                return (
                    end > now &&
                    start < now + PASS_SPAN_MS &&
                    !hasStaleElements(pass, now)
                );
            }),
        [now, result]
    );
    return { ...satellites, passes, done: key === null ? !waiting : done, failed };
};

export default usePasses;
