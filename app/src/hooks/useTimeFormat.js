import { useMemo } from "react";
import { useSelector } from "react-redux";

import { createTimeFormat } from "@/utils/time";

/** The time formatter for the user's choice of local time or UTC. */
const useTimeFormat = () => {
    const timeMode = useSelector((state) => state.settings.timeMode);
    return useMemo(() => createTimeFormat(timeMode), [timeMode]);
};

export default useTimeFormat;
