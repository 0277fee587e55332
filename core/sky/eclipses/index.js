export { greatestEclipse } from "./greatest.js";
export { eclipsesFrom, surveyEclipses } from "./list.js";
export { eclipseSeenFrom, solarEclipseAt } from "./local.js";
export { eclipseMapView, findEclipseMap } from "./map.js";
export {
    ECLIPSE_YEARS,
    eclipseById,
    eclipsesBetween,
    parseEclipseYear
} from "./table.js";
export { eclipseTimeDoubt, eclipseTimeline } from "./timeline.js";
export { eclipseSummary, eclipseTitle, eclipsedBody, obscurationText } from "./words.js";
