import { isRunningInExpoGo } from "expo";
import { useIsFocused } from "expo-router";
import { useSelector } from "react-redux";

import env from "@/env";
import { selectOffline } from "@/state/selectors/feedSelectors";

import GoogleMap from "./GoogleMap";
import OutlineMap from "./OutlineMap";
import { drawingKey } from "./drawingKey";

/**
 * Google's map where it can work. With no key it crashes Android, and Expo Go lacks our key.
 *
 * react-native-maps 1.27 loses track of a map's shapes when they change or its screen is
 * hidden: Android keeps the old ones, and iOS ignores new corners if their count is the same.
 * So each drawing gets a new map, which lasts only while its screen is in view.
 */
const BaseMap = (props) => {
    const offline = useSelector(selectOffline);
    const inView = useIsFocused();
    return env.HAS_MAPS_KEY && !isRunningInExpoGo() && !offline && inView ? (
        <GoogleMap key={drawingKey(props)} {...props} />
    ) : (
        <OutlineMap {...props} />
    );
};

export default BaseMap;
