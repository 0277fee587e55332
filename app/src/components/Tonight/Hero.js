import { StyleSheet, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Staged from "@/components/Common/Staged";
import HeaderActions from "@/components/Shell/HeaderActions";
import { space } from "@/theme";

import FadeIn from "./FadeIn";
import SkyPicture from "./Picture/SkyPicture";
import PlaceSwitcher from "./PlaceSwitcher";

const SHARE_OF_SCREEN = 0.68;

/** Tonight's sky from edge to edge, with the header at its top and `children` at its foot. */
const Hero = ({ place, verdict, children }) => {
    const { height } = useWindowDimensions();
    const { top } = useSafeAreaInsets();

    return (
        <View
            style={[
                styles.hero,
                { minHeight: height * SHARE_OF_SCREEN, paddingTop: top }
            ]}
        >
            <Staged first={0}>
                <FadeIn>
                    <SkyPicture place={place} verdict={verdict} />
                </FadeIn>
            </Staged>
            <View style={styles.header}>
                <PlaceSwitcher place={place} />
                <HeaderActions />
            </View>
            <View style={styles.foot}>{children}</View>
        </View>
    );
};

const styles = StyleSheet.create({
    hero: { justifyContent: "space-between" },
    header: {
        flexDirection: "row",
        justifyContent: "space-between",
        paddingLeft: space.lg,
        paddingTop: space.sm
    },
    foot: { paddingHorizontal: space.lg, paddingTop: 72, paddingBottom: space.sm }
});

export default Hero;
