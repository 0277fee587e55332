import moment from "moment";

/** The minutes by which the phone's clock is ahead of UTC at a time. */
export const phoneOffset = (time) => moment(time).utcOffset();

/** The phone's IANA time zone. */
export const phoneZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
