import moment from "moment-timezone/moment-timezone";

import timeZones from "@/domain/time-zones.json";

// The library's full data adds 700 kB to the bundle, and its smaller builds end around 2030.
// `npm run generate:time-zones` writes this subset: every zone, from 2015 to 2100.
moment.tz.load(timeZones);

export { moment };
