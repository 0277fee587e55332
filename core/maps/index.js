export { CLOUD_SHADES, cloudGridFocus, cloudShapes } from "./cloudGrid.js";
export { flatShapes } from "./flatShapes.js";
export { globeView } from "./globeView.js";
export { OVAL_LEVELS, findOvalBands, ovalFocus } from "./ovalBands.js";
