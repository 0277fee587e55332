export { eclipseSeenFrom, solarEclipseAt } from "./local.js";
export {
    ECLIPSE_YEARS,
    eclipseById,
    eclipsesBetween,
    parseEclipseYear
} from "./table.js";
export { eclipseTitle } from "./words.js";
