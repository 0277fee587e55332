import { useMemo } from "react";
import { Path } from "react-native-svg";

const OutlineLayer = ({ path, geometry, color, opacity = 1 }) => {
    const d = useMemo(() => path(geometry), [geometry, path]);
    if (!d) return null;
    return geometry.type.endsWith("LineString") ? (
        <Path d={d} fill="none" stroke={color} strokeOpacity={opacity} strokeWidth={2} />
    ) : (
        <Path d={d} fill={color} fillOpacity={opacity} />
    );
};

export default OutlineLayer;
