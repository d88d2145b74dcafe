import type { Schemas } from "../../api-types";
import { createFakeFacility } from "../../fake-server/create-fake-facility";
import { createDemoConfiguration } from "../create-demo-configuration";
import { createDemoHistory } from "../history/create-demo-history";
import { groupIntoBatches } from "../history/group-into-batches";

/** On this date, the author of the corrected reading also did that day's closing round. */
const DATE = "2027-01-11";

function getReferencedId(entry: Schemas["Entry"]) {
  if (entry.kind === "checklist") return null;
  return entry.rootEntryId ?? (entry.kind === "note" ? entry.readingId : null);
}

describe.each([
  ["UTC", "Z"],
  ["America/Chicago", "-06:00"],
  ["Asia/Kolkata", "+05:30"],
])("in %s", (timezone, offset) => {
  const facility = createFakeFacility(createDemoConfiguration(timezone));

  it.each(["00:00", "06:00", "15:00"])(
    "sends no entry before the one it refers to, at %s",
    (time) => {
      const history = createDemoHistory(facility, new Date(`${DATE}T${time}${offset}`));

      const entries = groupIntoBatches(history).flatMap((batch) => batch.entries);

      const ids = entries.map(({ id }) => id);
      const prematureEntries = entries.filter((entry, index) => {
        const referencedId = getReferencedId(entry);
        return referencedId !== null && !ids.slice(0, index).includes(referencedId);
      });
      expect(prematureEntries).toEqual([]);
    },
  );
});
