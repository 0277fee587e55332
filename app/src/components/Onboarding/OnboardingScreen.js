import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "@/components/Common/AppText";
import Screen from "@/components/Common/Screen";
import SkyPicture from "@/components/Tonight/Picture/SkyPicture";
import useActivePlace from "@/hooks/useActivePlace";
import useSave from "@/hooks/useSave";
import { saveSettings } from "@/state/actions/settingsActions";
import { space } from "@/theme";

import AlertsStep from "./AlertsStep";
import PlaceStep from "./PlaceStep";

const OnboardingScreen = () => {
    const place = useActivePlace();
    const insets = useSafeAreaInsets();
    const save = useSave();

    const finish = async () => {
        if (await save(saveSettings({ onboarded: true }))) router.dismissTo("/");
    };

    const hero = (
        <View style={[styles.hero, { paddingTop: insets.top + 96 }]}>
            <SkyPicture />
            <AppText variant="displaySmall" role="heading">
                {place ? "Wake up for the big ones" : "Is tonight worth it?"}
            </AppText>
            <AppText variant="bodyLarge" tone="muted">
                {place
                    ? "Get a notification when a storm could bring aurora your way. You choose how strong it must be."
                    : "Say where you will be, and get one plain answer from the aurora, cloud and Moon. No account needed."}
            </AppText>
        </View>
    );

    return (
        <Screen hero={hero} testID="onboarding">
            {place ? <AlertsStep onDone={finish} /> : <PlaceStep onSkip={finish} />}
            <View style={{ height: insets.bottom }} />
        </Screen>
    );
};

const styles = StyleSheet.create({
    hero: { padding: space.lg, gap: space.sm, overflow: "hidden" }
});

export default OnboardingScreen;
