import { Stack } from "expo-router";

import useStartup from "@/hooks/useStartup";

import AlertService from "./AlertService";
import ScreenError from "./ScreenError";

const SCREEN_OPTIONS = {
    headerShadowVisible: false,
    headerBackButtonDisplayMode: "minimal"
};

const RootStack = () => {
    const { ready, error, retry } = useStartup();
    if (error)
        return (
            <ScreenError
                title="Your saved places did not open"
                error={error}
                retry={retry}
            />
        );
    if (!ready) return null;

    return (
        <>
            <Stack
                screenOptions={SCREEN_OPTIONS}
                unstable_screenErrorBoundary={ScreenError}
            >
                <Stack.Screen
                    name="(tabs)"
                    options={{ headerShown: false, title: "Tonight" }}
                />
                <Stack.Screen name="onboarding" options={{ headerShown: false }} />
            </Stack>
            <AlertService />
        </>
    );
};

export default RootStack;
