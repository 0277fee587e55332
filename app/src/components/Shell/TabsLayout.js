import { Tabs } from "expo-router";
import { enableScreens } from "react-native-screens";

import ScreenError from "./ScreenError";
import TabBar from "./TabBar";
import TabHeader from "./TabHeader";
import { TABS } from "./tabs";

// As on a phone. A browser would otherwise keep drawing the tabs behind the one in view.
enableScreens();

// The navigator's own bar and headers draw 250 components again, twice, on every switch
const tabBar = (props) => <TabBar {...props} />;
const SCREEN_OPTIONS = { header: ({ options }) => <TabHeader title={options.title} /> };

const TabsLayout = () => (
    <Tabs
        tabBar={tabBar}
        screenOptions={SCREEN_OPTIONS}
        unstable_screenErrorBoundary={ScreenError}
    >
        {TABS.map(({ name, title }) => (
            <Tabs.Screen
                key={name}
                name={name}
                // Tonight draws its header over its picture
                options={{ title, headerShown: name !== "index" }}
            />
        ))}
    </Tabs>
);

export default TabsLayout;
