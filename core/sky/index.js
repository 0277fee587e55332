export { aidNeeded } from "./bestView.js";
export {
    PLANETS,
    SUN_LEVELS,
    moonPhaseName,
    nightAt,
    nightSky,
    nightStart,
    tonightAt
} from "./night.js";
export { spanTotal } from "./spans.js";
export { tonightSky } from "./tonightSky.js";
