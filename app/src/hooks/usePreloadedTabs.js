import { useEffect } from "react";

// Tonight has filled by the first, and one tab is ready before the next begins
const FIRST_MS = 1000;
const GAP_MS = 250;

/** Mounts each tab unseen soon after the start, so that its first card awaits the first tap. */
const usePreloadedTabs = (navigation) => {
    useEffect(() => {
        const timers = navigation.getState().routeNames.map((name, i) =>
            setTimeout(
                () => {
                    const { routes, index } = navigation.getState();
                    if (i !== index) navigation.preload(name, routes[i].params);
                },
                FIRST_MS + i * GAP_MS
            )
        );
        return () => timers.forEach(clearTimeout);
    }, [navigation]);
};

export default usePreloadedTabs;
