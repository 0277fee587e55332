import { MINUTE } from "@aurora/core";
import { startTransition, useCallback, useState } from "react";

import { startTicker } from "@/utils/ticker";

import useWhileFocused from "./useWhileFocused";

const floorNow = (stepMs) => Date.now() - (Date.now() % stepMs);

/** The time, rounded down to `stepMs`. It moves on while its screen is in view. */
const useNow = (stepMs = MINUTE) => {
    const [now, setNow] = useState(() => floorNow(stepMs));
    useWhileFocused(
        useCallback(() => {
            // A tick draws a whole screen again, and a tap on its tab must not wait for that
            const tick = () => startTransition(() => setNow(floorNow(stepMs)));
            return startTicker(stepMs, tick);
        }, [stepMs])
    );
    return now;
};

export default useNow;
