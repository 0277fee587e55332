import { router, useLocalSearchParams } from "expo-router";

import Choices from "@/components/Common/Choices";
import Screen from "@/components/Common/Screen";
import ZoneNote from "@/components/Common/ZoneNote";
import EclipseList from "@/components/Eclipses/EclipseList";
import useActivePlace from "@/hooks/useActivePlace";

import ConjunctionList from "./ConjunctionList";
import ParadeList from "./ParadeList";
import ShowerList from "./ShowerList";

const LABELS = {
    eclipses: "Eclipses",
    meteors: "Meteors",
    conjunctions: "Conjunctions",
    parades: "Parades"
};

const LISTS = {
    eclipses: EclipseList,
    meteors: ShowerList,
    conjunctions: ConjunctionList,
    parades: ParadeList
};

const EventsScreen = () => {
    const place = useActivePlace();
    const asked = String(useLocalSearchParams().show).toLowerCase();
    const show = Object.keys(LISTS).includes(asked) ? asked : "eclipses";
    const List = LISTS[show];

    return (
        <Screen testID="events">
            <Choices
                options={LABELS}
                value={show}
                onChange={(value) => router.setParams({ show: value })}
            />
            {place && <ZoneNote place={place} />}
            <List place={place} />
        </Screen>
    );
};

export default EventsScreen;
