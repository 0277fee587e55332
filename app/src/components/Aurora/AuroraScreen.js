import { useDeferredValue } from "react";
import { useSelector } from "react-redux";

import Screen from "@/components/Common/Screen";
import useFeeds from "@/hooks/useFeeds";
import useNow from "@/hooks/useNow";
import { KP_FEEDS, selectKpReadings } from "@/state/selectors/verdictSelectors";

import KpCard from "./KpCard";
import OvalCard from "./OvalCard";
import StormList from "./StormList";

const AuroraScreen = () => {
    const feeds = useFeeds([...KP_FEEDS, "ovation", "stormHistory"]);
    const readings = useSelector(selectKpReadings);
    const now = useNow();

    // Kp is painted first, and what lies below it follows
    const showRest = useDeferredValue(true, false);

    return (
        <Screen feeds={feeds} testID="aurora">
            <KpCard feeds={feeds} readings={readings} now={now} />
            {showRest && <OvalCard feeds={feeds} now={now} />}
            {showRest && <StormList feeds={feeds} readings={readings} now={now} />}
        </Screen>
    );
};

export default AuroraScreen;
