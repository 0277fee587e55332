import { HOUR, MINUTE, cloudShapes } from "@aurora/core";
import { useMemo } from "react";

import { showToast } from "@/utils/toast";

import useFeeds from "./useFeeds";

// Open-Meteo counts the 100 points of a failed request too
const FAILED_GAP_MS = 2 * MINUTE;

/** The cloud around a place, fetched only while there is one: `{ shapes, feeds }`. */
const useCloudMap = (place, now) => {
    const feeds = useFeeds([place && ["cloudGrid", place]]);
    const points = feeds.data.cloudGrid;
    const hour = Math.round(now / HOUR) * HOUR;
    const shapes = useMemo(
        () => (points ? cloudShapes(points, place, hour) : null),
        [points, place, hour]
    );

    const retry = (states) =>
        Date.now() - feeds.states[0].failure?.at < FAILED_GAP_MS
            ? showToast("The cloud map will be tried again in a moment.")
            : feeds.retry(states);
    return { shapes, feeds: { ...feeds, retry } };
};

export default useCloudMap;
