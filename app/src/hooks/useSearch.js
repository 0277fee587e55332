import { useIsFocused } from "expo-router";
import { useCallback, useEffect, useRef, useSyncExternalStore } from "react";

import { searchState, watchSearch } from "@/utils/searches";

/**
 * Runs a long search in slices while the screen is in view: `{ result, done, failed }`.
 * `key` must name everything that the result depends on, and null means no search.
 * `start()` makes the generator; see `watchSearch`.
 */
const useSearch = (key, start) => {
    const focused = useIsFocused();
    const latestStart = useRef(start);
    useEffect(() => {
        latestStart.current = start;
    });

    const subscribe = useCallback(
        (listener) =>
            key !== null && focused
                ? watchSearch(key, latestStart.current, listener)
                : () => {},
        [key, focused]
    );
    return useSyncExternalStore(subscribe, () => searchState(key));
};

export default useSearch;
