import { expect, test } from "vitest";

import { database } from "../../../test/database.js";
import { setUpFacility } from "../../../test/entries.js";

test.each([
  [{ value: 7.8 }, false],
  [{ value: 8.4 }, false],
  [{ value: 8.41 }, true],
  [{ value: 7.79 }, true],
  [{ value: 9, rangeMax: null }, false],
  [{ value: -18, rangeMin: null }, false],
  [{ value: 7.8, qualifier: "<" }, true],
  [{ value: 8.4, qualifier: "<" }, false],
  [{ value: 8.5, qualifier: "<" }, true],
  [{ value: 8.4, qualifier: ">" }, true],
  [{ value: 7.8, qualifier: ">" }, false],
] as const)(
  "%j against 7.8 to 8.4 has outOfRange %s, whatever the client says",
  async (fields, outOfRange) => {
    const { buildReading, postEntry, listChanges } = await setUpFacility();

    await postEntry(buildReading({ ...fields, outOfRange: !outOfRange, note: "Retesting" }));

    expect(await listChanges()).toMatchObject([{ outOfRange }]);
  },
);

test.each([
  [{ value: 8.7, note: null }, "note"],
  [{ value: 8.7, note: "  " }, "note"],
  [{ value: 8.1234567 }, "value"],
  [{ value: 10_000_000 }, "value"],
  [{ rangeMin: 9 }, "rangeMin"],
  [{ sampledAt: "0000-01-01T00:00:00Z" }, "sampledAt"],
  [{ note: "\ud800" }, "note"],
])("%j is refused, naming %s", async (fields, field) => {
  const { buildReading, postEntry } = await setUpFacility();

  const response = await postEntry(buildReading(fields));

  expect(response.body).toMatchObject({ status: 422, errors: [{ field }] });
});

test("a value that overflows to infinity is refused", async () => {
  const { api, buildReading } = await setUpFacility();
  const body = JSON.stringify(buildReading()).replace('"value":8.1', '"value":1e999');

  const response = await api.post("/water-readings").type("json").send(body);

  expect(response.body).toMatchObject({ status: 422, errors: [{ field: "value" }] });
});

test("a reading is stored with the range that it carries, though the range has changed", async () => {
  const { facilityId, parameter, buildReading, postEntry } = await setUpFacility();
  await parameter.update({ min: 6, max: 7 });
  const reading = buildReading({ value: 8.123456, note: "Lámpara 🐠 'x' $1 \\" });

  await postEntry(reading);

  expect(await database.models.WaterReading.findOne({ where: { facilityId } })).toMatchObject({
    value: 8.123456,
    rangeMax: 8.4,
    outOfRange: false,
    note: reading.note,
    sampledAt: new Date(reading.sampledAt),
  });
});
