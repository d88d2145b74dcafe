import { describe, expect, test } from "vitest";

import { setUpImport } from "../../../test/admin.js";
import type { ConfigurationInput } from "../schema.js";

const celsius = { name: "Temperature", unit: "°C", decimals: 1 };
const fahrenheit = { ...celsius, unit: "°F" };
const reefRange = { enclosure: "Reef", parameter: "Temperature", min: 24, max: 26 };

function buildChecklist(item: object): ConfigurationInput {
  const items = [
    { label: "Appetite", kind: "choice" as const, choices: ["Good", "Poor"], ...item },
  ];
  return { checklists: [{ name: "Morning", enclosures: "all", items }] };
}

function buildProtocol(fields: object): ConfigurationInput {
  const criteria = [{ label: "Skin" }, { label: "Gait" }];
  return { protocols: [{ name: "Review", scaleMin: 1, scaleMax: 5, criteria, ...fields }] };
}

async function listActions(subject: string, first: ConfigurationInput, second: ConfigurationInput) {
  const { importDocument } = await setUpImport();
  await importDocument(first);
  const changes = await importDocument(second);
  return changes.filter((change) => change.subject === subject).map((change) => change.action);
}

describe("a new definition replaces", () => {
  test("a parameter whose unit changes", async () => {
    const actions = await listActions(
      "parameter",
      { parameters: [celsius] },
      { parameters: [fahrenheit] },
    );

    expect(actions).toEqual(["add", "archive"]);
  });

  test.each([
    ["kind changes", { kind: "text", choices: null }],
    ["choice is removed", { choices: ["Good", "None"] }],
  ])("an item whose %s", async (_title, item) => {
    const actions = await listActions("checklist item", buildChecklist({}), buildChecklist(item));

    expect(actions).toEqual(["add", "archive"]);
  });

  test.each([
    ["scale", { scaleMax: 10 }],
    ["direction", { scoreDirection: "lowerIsBetter" }],
    ["criteria", { criteria: [{ label: "Skin" }] }],
    ["weights", { criteria: [{ label: "Skin", weight: 2 }, { label: "Gait" }] }],
  ])("a protocol with a change of %s", async (_title, fields) => {
    const actions = await listActions("protocol", buildProtocol({}), buildProtocol(fields));

    expect(actions).toEqual(["add", "archive"]);
  });
});

describe("a definition keeps its id when", () => {
  test("a parameter's range changes", async () => {
    const parameters = [{ ...celsius, max: 30 }];

    expect(await listActions("parameter", { parameters: [celsius] }, { parameters })).toEqual([
      "change",
    ]);
  });

  test("an item gains a choice", async () => {
    const extended = buildChecklist({ choices: ["Good", "Fair", "Poor"] });

    expect(await listActions("checklist item", buildChecklist({}), extended)).toEqual(["change"]);
  });

  test("a protocol's criteria are reordered", async () => {
    const reordered = buildProtocol({ criteria: [{ label: "Gait" }, { label: "Skin" }] });

    expect(await listActions("criterion", buildProtocol({}), reordered)).toEqual([
      "change",
      "change",
    ]);
  });
});

test("a protocol's successor keeps a direction that the import omits", async () => {
  const { importDocument, readStored } = await setUpImport();
  await importDocument(buildProtocol({ scoreDirection: "lowerIsBetter" }));

  await importDocument(buildProtocol({ scaleMax: 10 }));

  const successor = (await readStored()).protocols.find((protocol) => !protocol.isArchived);
  expect(successor).toMatchObject({ scaleMax: 10, scoreDirection: "lowerIsBetter" });
});

test("a protocol keeps the weights that the import omits", async () => {
  const { importDocument } = await setUpImport();
  await importDocument(
    buildProtocol({ criteria: [{ label: "Skin", weight: 2 }, { label: "Gait" }] }),
  );

  expect(await importDocument(buildProtocol({}))).toEqual([]);
});

test("refuses a protocol whose remaining stored weights sum to 0", async () => {
  const { importDocument } = await setUpImport();
  await importDocument(
    buildProtocol({ criteria: [{ label: "Skin", weight: 0 }, { label: "Gait" }] }),
  );

  await expect(importDocument(buildProtocol({ criteria: [{ label: "Skin" }] }))).rejects.toThrow(
    "must not sum to 0",
  );
});

test("a protocol's successor on the same scale keeps an omitted interval and labels", async () => {
  const { importDocument, readStored } = await setUpImport();
  const fields = { intervalDays: 30, scoreLabels: ["Poor", "", "", "", "Good"] };
  await importDocument(buildProtocol(fields));

  await importDocument(buildProtocol({ criteria: [{ label: "Skin" }] }));

  expect((await readStored()).protocols).toMatchObject([fields, fields]);
});

test("a parameter's successor keeps an omitted measurement type", async () => {
  const { importDocument, readStored } = await setUpImport();
  const fields = { measurementType: "temperature" as const };
  await importDocument({ parameters: [{ ...celsius, ...fields }] });

  await importDocument({ parameters: [fahrenheit] });

  expect((await readStored()).parameters).toMatchObject([fields, fields]);
});

test("an optional item's successor stays optional", async () => {
  const { importDocument, readStored } = await setUpImport();
  await importDocument(buildChecklist({ required: false }));

  await importDocument(buildChecklist({ choices: ["Good", "None"] }));

  expect((await readStored()).items).toMatchObject([{ required: false }, { required: false }]);
});

describe("a new unit", () => {
  const stored = { enclosures: [{ name: "Reef" }], parameters: [celsius], ranges: [reefRange] };

  test("is refused while an enclosure's range is in the former unit", async () => {
    const { importDocument } = await setUpImport();
    await importDocument(stored);

    await expect(importDocument({ parameters: [fahrenheit] })).rejects.toThrow("range of Reef");
  });

  test("takes over the enclosure's range when that is given again", async () => {
    const { importDocument, readStored } = await setUpImport();
    await importDocument(stored);

    await importDocument({
      parameters: [fahrenheit],
      ranges: [{ ...reefRange, min: 75, max: 79 }],
    });

    const { parameters, ranges } = await readStored();
    const successor = parameters.find((parameter) => parameter.unit === "°F");
    expect(ranges).toMatchObject([{ parameterId: successor?.id, min: 75, max: 79 }]);
  });
});

test.each([
  ["no criteria", { criteria: [] }, "must have 1 to 50 criteria"],
  ["weights that sum to 0", { criteria: [{ label: "Skin", weight: 0 }] }, "must not sum to 0"],
  [
    "an inverted scale",
    { scaleMin: 5, scaleMax: 3 },
    "scaleMax (3) must be greater than scaleMin (5)",
  ],
  ["too few labels", { scoreLabels: ["Poor", "Good"] }, "must have 5 labels"],
])("refuses a protocol with %s", async (_title, fields, message) => {
  const { importDocument } = await setUpImport();

  await expect(importDocument(buildProtocol(fields))).rejects.toThrow(message);
});
