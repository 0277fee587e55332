import donki from "./solar/donki.js";
import flares from "./solar/flares.js";
import images from "./solar/images.js";
import indices from "./solar/indices.js";
import reports from "./solar/reports.js";
import wind from "./solar/wind.js";

export default { ...wind, ...flares, ...reports, ...indices, ...donki, ...images };
