import { Tabs } from "expo-router";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppIcon from "@/components/Common/AppIcon";
import { colors } from "@/theme";

import HeaderActions from "./HeaderActions";
import ScreenError from "./ScreenError";

const TABS = [
    { name: "index", title: "Tonight", icon: "weather-night" },
    { name: "aurora", title: "Aurora", icon: "aurora" },
    { name: "solar", title: "Solar", icon: "white-balance-sunny" },
    { name: "sky", title: "Sky", icon: "telescope" },
    { name: "events", title: "Events", icon: "calendar-star" }
];

const SCREEN_OPTIONS = {
    headerRight: () => <HeaderActions />,
    headerShadowVisible: false,
    headerTitleAlign: "left",
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelStyle: { fontSize: 11, lineHeight: 15 }
};

const TAB_BAR_HEIGHT = 56;

const TabsLayout = () => {
    const tabBarStyle = { height: TAB_BAR_HEIGHT + useSafeAreaInsets().bottom };
    return (
        <Tabs
            screenOptions={{ ...SCREEN_OPTIONS, tabBarStyle }}
            unstable_screenErrorBoundary={ScreenError}
        >
            {TABS.map(({ name, title, icon }) => (
                <Tabs.Screen
                    key={name}
                    name={name}
                    options={{
                        title,
                        // Tonight draws its own header over its picture
                        headerShown: name !== "index",
                        tabBarButtonTestID: `tab-${title.toLowerCase()}`,
                        tabBarAccessibilityLabel: title,
                        tabBarIcon: ({ color }) => (
                            <AppIcon name={icon} size={24} color={color} />
                        )
                    }}
                />
            ))}
        </Tabs>
    );
};

export default TabsLayout;
