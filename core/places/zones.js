import moment from "moment-timezone/moment-timezone.js";

import { ZONES } from "../data/zones.generated.js";

moment.tz.load(ZONES);

/** moment-timezone's `tz`, with the rules for 2024 to 2100. */
export const { tz } = moment;

/** How many minutes an IANA time zone is ahead of UTC at `time`, or null if it is unknown. */
export const zoneOffset = (zone, time) => {
    const rules = tz.zone(zone);
    return rules ? 0 - rules.utcOffset(time) : null;
};
