import { alertsAreOn } from "@aurora/core";
import { createSelector } from "@reduxjs/toolkit";

/** The AlertRule for "kp", "flare", "conjunction", "parade" or "eclipse". */
export const selectRule = (state, kind) => state.alerts.rules[kind];

/** Whether there is one location left, and alerts are on for it. */
export const selectLastPlaceIsNeeded = ({ alerts, locations }) =>
    locations.length === 1 && alertsAreOn(alerts.rules, locations);

/** A text that changes whenever the user changes anything that alerts depend on. */
export const selectAlertChoices = createSelector(
    [
        (state) => state.alerts.rules,
        (state) => state.locations,
        (state) => state.settings
    ],
    (rules, places, { quietStart, quietEnd, timeMode }) =>
        JSON.stringify([
            Object.values(rules).map((rule) => rule.enabled && rule.threshold),
            places
                .filter((place) => place.alertsEnabled)
                .map(({ id, name, lat, lon, isActive }) => [
                    id,
                    name,
                    lat,
                    lon,
                    isActive
                ]),
            quietStart,
            quietEnd,
            timeMode
        ])
);
