import { RAD, SECOND } from "@aurora/core";
import clamp from "lodash/clamp";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Marker, PROVIDER_GOOGLE } from "react-native-maps";

import { colors } from "@/theme";

import GoogleLayer from "./GoogleLayer";
import OutlineMap from "./OutlineMap";

// The map reports no tile errors, so tiles that take this long count as failed
const TILES_TIMEOUT_MS = 10 * SECOND;

const NIGHT_STYLE = [
    { elementType: "geometry", stylers: [{ color: colors.raised }] },
    { elementType: "labels.text.fill", stylers: [{ color: colors.muted }] },
    { elementType: "labels.text.stroke", stylers: [{ color: colors.night }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: colors.night }] },
    { featureType: "road", elementType: "geometry", stylers: [{ color: colors.line }] },
    { featureType: "poi", stylers: [{ visibility: "off" }] }
];

// Mercator stretches without end towards the poles, so the first view stops short of them
const regionFor = ({ lat, lon, radiusDeg }) => {
    const south = clamp(lat - radiusDeg, -78, 70);
    const north = clamp(lat + radiusDeg, -70, 78);
    return {
        latitude: (south + north) / 2,
        longitude: lon,
        latitudeDelta: north - south,
        longitudeDelta: Math.min(170, (2 * radiusDeg) / Math.cos(lat * RAD))
    };
};

/** The layers over Google's tiles. The outline covers it until they load, and stays if they don't. */
const GoogleMap = ({ layers, pin, focus }) => {
    const [tiles, setTiles] = useState("loading");
    useEffect(() => {
        if (tiles !== "loading") return;
        const timer = setTimeout(setTiles, TILES_TIMEOUT_MS, "failed");
        return () => clearTimeout(timer);
    }, [tiles]);

    return (
        <>
            {tiles !== "failed" && (
                <MapView
                    testID="google-map"
                    provider={PROVIDER_GOOGLE}
                    style={StyleSheet.absoluteFill}
                    customMapStyle={NIGHT_STYLE}
                    initialRegion={regionFor(focus)}
                    rotateEnabled={false}
                    pitchEnabled={false}
                    toolbarEnabled={false}
                    onMapLoaded={() => setTiles("loaded")}
                >
                    {layers.map(({ key, ...layer }, i) => (
                        <GoogleLayer key={key} zIndex={i} {...layer} />
                    ))}
                    {pin && (
                        <Marker coordinate={{ latitude: pin.lat, longitude: pin.lon }} />
                    )}
                </MapView>
            )}
            {tiles !== "loaded" && <OutlineMap layers={layers} pin={pin} focus={focus} />}
        </>
    );
};

export default GoogleMap;
