import { isRunningInExpoGo } from "expo";
import { useSelector } from "react-redux";

import env from "@/env";
import { selectOffline } from "@/state/selectors/feedSelectors";

import GoogleMap from "./GoogleMap";
import OutlineMap from "./OutlineMap";

/** Google's map where it can work. With no key it crashes Android, and Expo Go lacks our key. */
const BaseMap = (props) => {
    const offline = useSelector(selectOffline);
    const { lat, lon, radiusDeg } = props.focus;
    return env.HAS_MAPS_KEY && !isRunningInExpoGo() && !offline ? (
        <GoogleMap key={`${lat},${lon},${radiusDeg}`} {...props} />
    ) : (
        <OutlineMap {...props} />
    );
};

export default BaseMap;
