import { PASS_SOURCES } from "@aurora/core";
import { memo, useState } from "react";

import PlacePrompt from "@/components/Common/PlacePrompt";
import Screen from "@/components/Common/Screen";
import useActivePlace from "@/hooks/useActivePlace";
import useFeeds from "@/hooks/useFeeds";

import SkySections from "./SkySections";

const SkyScreen = () => {
    const place = useActivePlace();
    const [group, setGroup] = useState("bright");
    const feeds = useFeeds(
        place ? ["comets", ["satellites", { group: PASS_SOURCES[group] }]] : []
    );

    return (
        <Screen feeds={feeds} testID="sky">
            {place ? (
                <SkySections place={place} group={group} onGroupChange={setGroup} />
            ) : (
                <PlacePrompt detail="The Moon, planets and satellites rise at different times in each place." />
            )}
        </Screen>
    );
};

export default memo(SkyScreen);
