export { cometPosition } from "./position.js";
export { FAINTEST_COMET, searchComets } from "./tonight.js";
