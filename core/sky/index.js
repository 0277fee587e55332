export { aidNeeded } from "./bestView.js";
export { nextDarkNight } from "./darkness.js";
export {
    PLANETS,
    SUN_LEVELS,
    moonPhaseName,
    nightAt,
    nightSky,
    nightStart,
    tonightAt
} from "./night.js";
export { overlapSpans, spanTotal } from "./spans.js";
export { tonightSky } from "./tonightSky.js";
