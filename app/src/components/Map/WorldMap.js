import { StyleSheet, View } from "react-native";

import { RADIUS } from "@/theme";

import BaseMap from "./BaseMap";

/**
 * A square map.
 *
 * - `layers`: `[{ key, geometry, color, opacity }]`, lowest first. A geometry is a GeoJSON
 *   Polygon, MultiPolygon or LineString with clockwise outer rings, and may cross 180° or hold
 *   a pole. It is drawn again only when its identity changes. `color` is "#rrggbb".
 * - `pin`: `{ lat, lon }`, or null.
 * - `focus`: `{ lat, lon, radiusDeg }`, the centre and the arc to each edge, up to 90°.
 * - `label`: what the map shows, in words.
 */
const WorldMap = ({ label, ...props }) => (
    <View
        style={styles.frame}
        accessible
        role="img"
        aria-label={label}
        testID="world-map"
    >
        <BaseMap {...props} />
    </View>
);

const styles = StyleSheet.create({
    frame: { width: "100%", aspectRatio: 1, borderRadius: RADIUS / 2, overflow: "hidden" }
});

export default WorldMap;
