import { Animated, StyleSheet, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import HeaderActions from "@/components/Shell/HeaderActions";
import useFadeIn from "@/hooks/useFadeIn";
import { space } from "@/theme";

import SkyPicture from "./Picture/SkyPicture";
import PlaceSwitcher from "./PlaceSwitcher";

const SHARE_OF_SCREEN = 0.68;

/** Tonight's sky from edge to edge, with the header at its top and `children` at its foot. */
const Hero = ({ place, verdict, children }) => {
    const opacity = useFadeIn();
    const { height } = useWindowDimensions();
    const { top } = useSafeAreaInsets();

    return (
        <View
            style={[
                styles.hero,
                { minHeight: height * SHARE_OF_SCREEN, paddingTop: top }
            ]}
        >
            <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
                <SkyPicture place={place} verdict={verdict} />
            </Animated.View>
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
