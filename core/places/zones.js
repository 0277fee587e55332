import moment from "moment-timezone";

/** How many minutes an IANA time zone is ahead of UTC at `time`, or null if it is unknown. */
export const zoneOffset = (zone, time) => {
    const rules = moment.tz.zone(zone);
    return rules ? 0 - rules.utcOffset(time) : null;
};
