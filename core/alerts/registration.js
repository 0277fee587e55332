import moment from "moment";

import { zoneOffset } from "../places/zones.js";
import { ALERT_FEEDS, dueEvents } from "./liveEvents.js";
import { liveAlert } from "./liveText.js";

/** The Android notification channel that the phone makes and the server addresses. */
export const ALERT_CHANNEL = "alerts";

/** The kinds of rule that are on and need live feeds: some of "kp" and "flare". */
export const liveKinds = (rules) =>
    Object.keys(ALERT_FEEDS).filter((kind) => rules[kind].enabled);

/**
 * The part of a DeviceRegistration that comes from the user's choices, or null when they
 * leave nothing for a backend to do. Positions are rounded to 1°, and have no names.
 */
export const registrationFields = ({ rules, places, settings }) => {
    const wanted = places.filter((place) => place.alertsEnabled);
    if (wanted.length === 0 || liveKinds(rules).length === 0) return null;
    const brief = ({ enabled, threshold }) => ({ enabled, threshold });
    return {
        locations: wanted.map(({ id, lat, lon }) => ({
            id,
            lat: Math.round(lat),
            lon: Math.round(lon)
        })),
        rules: { kp: brief(rules.kp), flare: brief(rules.flare) },
        quietStart: settings.quietStart,
        quietEnd: settings.quietEnd,
        timeMode: settings.timeMode
    };
};

/** The live events that are due for a DeviceRegistration, in its own time zone. */
export const dueForRegistration = (events, registration, ledger, now) =>
    registration.locations.length === 0
        ? []
        : dueEvents(events, registration, ledger, now, (time) =>
              zoneOffset(registration.timeZone, time)
          );

const degrees = (value, sides) => `${Math.abs(value)}° ${sides[Number(value < 0)]}`;

/** A live event's alert for a DeviceRegistration, whose places have only their positions. */
export const alertForRegistration = (event, registration, now, demo) =>
    liveAlert(event, {
        now,
        demo,
        places: registration.locations.map(({ lat, lon }) => ({
            lat,
            lon,
            name: `Your place near ${degrees(lat, "NS")}, ${degrees(lon, "EW")}`
        })),
        formatTime: (time) =>
            registration.timeMode === "utc"
                ? moment.utc(time).format("HH:mm [UTC]")
                : moment
                      .utc(time)
                      .add(zoneOffset(registration.timeZone, time), "minutes")
                      .format("HH:mm")
    });
