/** Writes the time zone rules that the app bundles. Run it after updating moment-timezone. */
import { writeFileSync } from "node:fs";
import path from "node:path";

import moment from "moment-timezone";
import "moment-timezone/moment-timezone-utils";

const OUTPUT_FILE = path.resolve(__dirname, "../src/domain/time-zones.json");
const FIRST_YEAR = 2015;
const LAST_YEAR = 2100;

const zones = moment.tz.names().flatMap((name) => moment.tz.zone(name) ?? []);
const bundle = { version: moment.tz.dataVersion, zones, links: [], countries: [] };
const {
  version,
  zones: packedZones,
  links,
} = moment.tz.filterLinkPack(bundle, FIRST_YEAR, LAST_YEAR);

writeFileSync(OUTPUT_FILE, `${JSON.stringify({ version, zones: packedZones, links }, null, 2)}\n`);
