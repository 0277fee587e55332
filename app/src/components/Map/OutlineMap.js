import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import useSearch from "@/hooks/useSearch";
import { colors } from "@/theme";

import OutlineLayer from "./OutlineLayer";
import { OUTLINE_SIZE, drawOutline, outlinePath } from "./outline";

/** The layers over the bundled coastline. It needs no key and no network. */
const OutlineMap = ({ layers, pin, focus: { lat, lon, radiusDeg } }) => {
    const path = useMemo(
        () => outlinePath({ lat, lon, radiusDeg }),
        [lat, lon, radiusDeg]
    );
    const { result: base } = useSearch(`outline:${lat},${lon},${radiusDeg}`, () =>
        drawOutline({ lat, lon, radiusDeg })
    );
    const [x, y] = pin
        ? path.centroid({ type: "Point", coordinates: [pin.lon, pin.lat] })
        : [];

    return (
        <View style={styles.sea} testID="outline-map">
            {base && (
                <Svg
                    width="100%"
                    height="100%"
                    viewBox={`0 0 ${OUTLINE_SIZE} ${OUTLINE_SIZE}`}
                >
                    <Path d={base.land} fill={colors.raised} />
                    <Path
                        d={base.grid}
                        fill="none"
                        stroke={colors.line}
                        strokeWidth={0.5}
                    />
                    {layers.map(({ key, ...layer }) => (
                        <OutlineLayer key={key} path={path} {...layer} />
                    ))}
                    {/* A dark edge keeps the coast visible over bright layers */}
                    <Path
                        d={base.land}
                        fill="none"
                        stroke={colors.night}
                        strokeOpacity={0.6}
                        strokeWidth={1.8}
                    />
                    <Path
                        d={base.land}
                        fill="none"
                        stroke={colors.outline}
                        strokeWidth={0.7}
                    />
                    {Number.isFinite(x) && (
                        <Circle
                            testID="map-pin"
                            cx={x}
                            cy={y}
                            r={6}
                            fill={colors.text}
                            stroke={colors.night}
                            strokeWidth={3}
                        />
                    )}
                </Svg>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    sea: { position: "absolute", inset: 0, backgroundColor: colors.night }
});

export default OutlineMap;
