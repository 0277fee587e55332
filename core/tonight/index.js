export { auroraFromKp } from "./kpCurve.js";
export { KP_PERIOD_MS, kpNow, kpPeriods, stormLevel } from "./kpTimeline.js";
export { magneticCoordinates, magneticLatitude, magneticLocalTime } from "./magnetic.js";
export { LENS_FIELDS, SETUP_MINUTES, departure, photoSettings } from "./photo.js";
export { TERM_MAXIMA, scoreLabel } from "./score.js";
export { spaceWeatherNotes } from "./spaceWeather.js";
export { recentStorms, watchedLevel } from "./storms.js";
export { comingNights, tonightVerdict } from "./verdict.js";
export { formatKp } from "./words.js";
