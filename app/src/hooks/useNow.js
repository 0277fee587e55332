import { MINUTE } from "@aurora/core";
import { useCallback, useState } from "react";

import { startTicker } from "@/utils/ticker";

import useWhileFocused from "./useWhileFocused";

const floorNow = (stepMs) => Date.now() - (Date.now() % stepMs);

/** The time, rounded down to `stepMs`. It moves on while its screen is in view. */
const useNow = (stepMs = MINUTE) => {
    const [now, setNow] = useState(() => floorNow(stepMs));
    useWhileFocused(
        useCallback(() => startTicker(stepMs, () => setNow(floorNow(stepMs))), [stepMs])
    );
    return now;
};

export default useNow;
