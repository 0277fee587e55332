export { REPEAT_GAP_MS, hasFired, kindOfKey, mergeLedgers } from "./ledger.js";
export {
    ALERT_FEEDS,
    ALERT_LIFE_MS,
    dueEvents,
    flareEvent,
    isLive,
    liveEvents,
    stormEvent
} from "./liveEvents.js";
export { liveAlert } from "./liveText.js";
export { isQuiet, parseTimeOfDay } from "./quietHours.js";
export {
    ALERT_CHANNEL,
    alertForRegistration,
    dueForRegistration,
    liveKinds,
    registrationFields
} from "./registration.js";
export { planReminders } from "./reminders.js";
export {
    DEFAULT_RULES,
    KP_RANGE,
    PARADE_RANGE,
    alertsAreOn,
    parseFlareThreshold,
    parseSeparation,
    rulesFrom
} from "./rules.js";
export { findSkyNotices } from "./skyNotices.js";
