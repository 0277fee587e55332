import { startStandIn } from "./index.js";
import { standInOptions } from "./options.js";

const { url, scenario } = await startStandIn(standInOptions("quiet"));
console.log(`Stand-in feeds (${scenario}): FEEDS_URL=${url}`);
