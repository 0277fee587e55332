export { closestApproach, findConjunctions } from "./conjunctions.js";
export { findParades, paradePlanets, paradeTitle } from "./parades.js";
export { viewToCome } from "./runs.js";
export { formatSeparation, listNames, telescopeWords, whereWords } from "./words.js";
