import type momentWithFullData from "moment-timezone";

import { moment } from "@/domain/zoned-moment";

const INSTANTS = [2015, 2027, 2050, 2100].flatMap((year) => [
  Date.UTC(year, 0, 15),
  Date.UTC(year, 6, 15),
]);

function describeZones({ tz }: typeof moment) {
  const offsets = tz
    .names()
    .map((name) => [name, INSTANTS.map((instant) => tz.zone(name)?.utcOffset(instant))]);
  return { version: tz.dataVersion, offsets };
}

test("the bundled time zones match the installed moment-timezone", () => {
  jest.resetModules();
  const fullMoment = jest.requireActual<typeof momentWithFullData>("moment-timezone");

  expect(describeZones(moment)).toEqual(describeZones(fullMoment));
});
