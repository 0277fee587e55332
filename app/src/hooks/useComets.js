import { searchComets, tonightAt } from "@aurora/core";
import { useMemo } from "react";

import useBulkyFeed from "./useBulkyFeed";
import useFeeds from "./useFeeds";
import useNow from "./useNow";
import useSearch from "./useSearch";

const NONE = [];

/**
 * Tonight's comets, as `searchComets` gives them: `{ comets, done, failed, feeds }`. With
 * `fetch` false it uses only what is already cached.
 */
const useComets = (place, { fetch = true } = {}) => {
    const now = useNow();
    const feeds = useFeeds([fetch && place && "comets"]);
    const entry = useBulkyFeed("comets");
    const noon = useMemo(() => place && tonightAt(place, now).start, [now, place]);

    const key =
        place && entry?.data
            ? `comets:${place.lat},${place.lon}:${noon}:${entry.fetchedAt}`
            : null;
    const { result, done, failed } = useSearch(key, () =>
        searchComets(entry.data, place, now)
    );

    const waiting = !entry || feeds.states.some((state) => state.loading);
    return {
        comets: result ?? NONE,
        done: key === null ? !waiting : done,
        failed,
        feeds
    };
};

export default useComets;
