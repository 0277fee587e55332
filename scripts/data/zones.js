// Builds the time zone rules for the years that the app covers, a small part of the full set.
import moment from "moment-timezone";
import "moment-timezone/moment-timezone-utils.js";

import { writeModule } from "./writeModule.js";

const { tz } = moment;
const zones = tz.names().map((name) => ({ ...tz.zone(name), name }));
const unpacked = { version: tz.dataVersion, zones, links: [], countries: [] };

writeModule(
    "core/data/zones.generated.js",
    `IANA time zone database ${tz.dataVersion} (public domain), through moment-timezone.`,
    { ZONES: tz.filterLinkPack(unpacked, 2024, 2100) }
);
