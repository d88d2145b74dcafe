import { v7 as createTimeOrderedUuid, version as getUuidVersion } from "uuid";

import { deriveEntryId } from "@/hooks/forms/draft-store";

function createIdentity(msecs: number) {
  return { seed: createTimeOrderedUuid({ msecs, random: new Uint8Array(16) }), savedEntryIds: [] };
}

it("derives a version 7 uuid", () => {
  expect(getUuidVersion(deriveEntryId(createIdentity(1000), "note"))).toBe(7);
});

it("orders the ids by the time at which their drafts were created", () => {
  const ids = Array.from({ length: 20 }, (_, msecs) =>
    deriveEntryId(createIdentity(msecs), "note"),
  );

  expect([...ids].sort()).toEqual(ids);
});

it("derives another id for each field", () => {
  const identity = createIdentity(1000);

  expect(deriveEntryId(identity, "pH")).not.toBe(deriveEntryId(identity, "nitrite"));
});

it("derives another id once the field's entry is saved", () => {
  const identity = createIdentity(1000);
  const savedId = deriveEntryId(identity, "pH");

  expect(deriveEntryId({ ...identity, savedEntryIds: [savedId] }, "pH")).not.toBe(savedId);
});
