import {
    FEEDS,
    PASS_SOURCES,
    groupMembers,
    hasStaleElements,
    retryTime
} from "@aurora/core";
import { useEffect, useMemo } from "react";
import { useDispatch } from "react-redux";

import { syncFeed } from "@/state/actions/feedsActions";

import useBulkyFeed from "./useBulkyFeed";
import useFeeds from "./useFeeds";
import useNow from "./useNow";

/**
 * A group's satellites, kept fresh unless `enabled` is false. Gives:
 *
 * - `members`: null until there are some, and `version`, which changes with them.
 * - `waiting`: whether the cache or a first reply is still awaited.
 * - `stale`: the members too old to use. They are fetched again, but not before `refreshAt`.
 */
const useSatellites = (group, enabled = true) => {
    const dispatch = useDispatch();
    const now = useNow();
    const source = PASS_SOURCES[group];
    const params = useMemo(() => ({ group: source }), [source]);
    const feeds = useFeeds([enabled && ["satellites", params]]);
    const entry = useBulkyFeed("satellites", params);

    const data = entry?.data;
    const members = useMemo(
        () => (data ? groupMembers(data, group) : null),
        [data, group]
    );
    const stale = useMemo(
        () => members?.filter((satellite) => hasStaleElements(satellite, now)) ?? [],
        [members, now]
    );

    // After a failure the cache tries again by itself, and backs off as it should
    const [state] = feeds.states;
    const refreshAt =
        state?.fetchedAt && !state.failure ? retryTime(FEEDS.satellites, state) : null;
    const mustRefresh = stale.length > 0 && refreshAt !== null && now >= refreshAt;
    useEffect(() => {
        if (mustRefresh) dispatch(syncFeed("satellites", params, true));
    }, [dispatch, mustRefresh, params]);

    const waiting = !members && (!entry || Boolean(state?.loading));
    return { members, version: entry?.fetchedAt, waiting, stale, refreshAt, feeds };
};

export default useSatellites;
