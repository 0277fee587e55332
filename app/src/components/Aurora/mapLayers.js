import { CLOUD_SHADES, OVAL_LEVELS } from "@aurora/core";

import { colors } from "@/theme";

// Each band lies over those below it
const BAND_PAINTS = [
    { color: colors.accent, opacity: 0.25 },
    { color: colors.accent, opacity: 0.5 },
    { color: colors.storm[1], opacity: 0.65 },
    { color: colors.storm[3], opacity: 0.8 },
    { color: colors.storm[5], opacity: 0.8 }
];
const CLOUD_OPACITIES = [0.3, 0.55, 0.8];

/** The oval's bands as map layers, each with its legend's `label`. */
export const ovalLayers = (bands) =>
    bands.map((geometry, i) => ({
        key: `oval-${i}`,
        label: `${OVAL_LEVELS[i]}%+`,
        geometry,
        ...BAND_PAINTS[i]
    }));

/** The cloud's shapes as map layers, each with its legend's `label`. */
export const cloudLayers = ({ shades, unknown, edge }) =>
    [
        ...shades.map((geometry, i) => ({
            key: `cloud-${i}`,
            label: `Cloud ${CLOUD_SHADES[i]}%+`,
            geometry,
            color: colors.cloud,
            opacity: CLOUD_OPACITIES[i]
        })),
        unknown.coordinates.length > 0 && {
            key: "unknown",
            label: "Cloud unknown",
            geometry: unknown,
            color: colors.violet,
            opacity: 0.5
        },
        {
            key: "edge",
            label: "Edge of the forecast",
            shape: "line",
            geometry: edge,
            color: colors.cloud
        }
    ].filter(Boolean);
