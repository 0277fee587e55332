export { flatShapes } from "./flatShapes.js";
export { globeView } from "./globeView.js";
