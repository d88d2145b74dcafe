import { createFakeFacility } from "../../fake-server/create-fake-facility";
import { findByName } from "../facility-definitions";
import { createDemoHistory } from "../history/create-demo-history";

const facility = createFakeFacility();

function getName(definitions: { id: string; name: string }[], id: string) {
  return definitions.find((definition) => definition.id === id)?.name;
}

describe.each([
  ["midnight", "2027-01-10", "2027-01-10T00:00:00-08:00"],
  ["early morning", "2027-01-13", "2027-01-13T05:30:00-08:00"],
  ["the last minute of the day", "2027-01-10", "2027-01-10T23:59:00-08:00"],
  ["the morning of a 23-hour day", "2027-03-14", "2027-03-14T09:45:00-07:00"],
])("at %s", (_title, today, instant) => {
  const now = new Date(instant);
  const entries = createDemoHistory(facility, now);

  it("has no entry in the future", () => {
    expect(entries.filter(({ recordedAt }) => new Date(recordedAt) > now)).toEqual([]);
  });

  it("leaves exactly two alerts open", () => {
    const readings = entries.filter((entry) => entry.kind === "reading");
    const latestReadings = new Map(
      readings.map((reading) => [
        `${getName(facility.enclosures, reading.enclosureId)} ${getName(facility.parameters, reading.parameterId)}`,
        reading,
      ]),
    );

    const alerts = [...latestReadings].filter(([, reading]) => reading.outOfRange);

    expect(alerts.map(([name]) => name).sort()).toEqual(["Amazon River Nitrite", "Coral Reef pH"]);
  });

  it("has four of today's answers for the coral reef", () => {
    const enclosureId = findByName(facility.enclosures, "Coral Reef").id;

    const answers = entries.filter(
      (entry) =>
        entry.kind === "checklist" && entry.date === today && entry.enclosureId === enclosureId,
    );

    expect(answers).toHaveLength(4);
  });
});

it("has the same ids twice on one day", () => {
  const getIds = (instant: string) =>
    new Set(createDemoHistory(facility, new Date(instant)).map(({ id }) => id));

  expect(getIds("2027-01-10T22:00:00-08:00")).toEqual(getIds("2027-01-10T01:00:00-08:00"));
});

it("adds no assessment on a later day", () => {
  const getIds = (instant: string) =>
    createDemoHistory(facility, new Date(instant))
      .filter(({ kind }) => kind === "welfare")
      .map(({ id }) => id);

  expect(getIds("2027-01-14T12:00:00-08:00")).toEqual(getIds("2027-01-10T12:00:00-08:00"));
});
