export { formatCoordinates, parseCoordinates, parseLatLon } from "./coordinates.js";
export { LOCATION_FIELDS, MAX_LOCATIONS, bortleOf, bortleWords } from "./location.js";
export { tz, zoneOffset } from "./zones.js";
