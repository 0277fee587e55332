import { router, useLocalSearchParams } from "expo-router";
import { memo } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import Choices from "@/components/Common/Choices";
import Screen from "@/components/Common/Screen";
import ZoneNote from "@/components/Common/ZoneNote";
import EclipseList from "@/components/Eclipses/EclipseList";
import useActivePlace from "@/hooks/useActivePlace";
import { space } from "@/theme";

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

// Below this width the four labels need the screen's margins too
const NARROW_WIDTH = 360;

const EventsScreen = () => {
    const place = useActivePlace();
    const narrow = useWindowDimensions().width < NARROW_WIDTH;
    const asked = String(useLocalSearchParams().show).toLowerCase();
    const show = Object.keys(LISTS).includes(asked) ? asked : "eclipses";
    const List = LISTS[show];

    return (
        <Screen testID="events">
            <View style={narrow && styles.wide}>
                <Choices
                    options={LABELS}
                    value={show}
                    maxTextScale={narrow ? 1 : 1.1}
                    onChange={(value) => router.setParams({ show: value })}
                />
            </View>
            {place && <ZoneNote place={place} />}

            <List place={place} />
        </Screen>
    );
};

const styles = StyleSheet.create({
    wide: { marginHorizontal: -space.md }
});

export default memo(EventsScreen);
