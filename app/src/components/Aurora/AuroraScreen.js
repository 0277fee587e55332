import { memo } from "react";
import { useSelector } from "react-redux";

import Deferred from "@/components/Common/Deferred";
import Screen from "@/components/Common/Screen";
import Staged from "@/components/Common/Staged";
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

    return (
        <Screen feeds={feeds} testID="aurora">
            <Deferred>
                <Staged>
                    <KpCard feeds={feeds} readings={readings} now={now} />
                    <OvalCard feeds={feeds} now={now} />
                    <StormList feeds={feeds} readings={readings} now={now} />
                </Staged>
            </Deferred>
        </Screen>
    );
};

export default memo(AuroraScreen);
