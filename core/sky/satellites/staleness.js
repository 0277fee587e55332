import { DAY } from "../../units.js";

export const STALE_ELEMENTS_MS = 14 * DAY;

/** Whether an element set is too far from `now` to predict from. */
export const hasStaleElements = ({ epoch }, now) =>
    !(Math.abs(now - epoch) < STALE_ELEMENTS_MS);
