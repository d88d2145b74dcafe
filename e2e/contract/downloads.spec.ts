import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { type FacilityDefinitions, findByName } from "../../dev/demo/facility-definitions";
import { createFakeFacility } from "../../dev/fake-server/create-fake-facility";
import type { ApiClient } from "../support/api-client";
import { buildReading } from "../support/entry-builders";
import { test } from "./contract-fixtures";

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

async function postReadings(
  api: ApiClient,
  definitions: FacilityDefinitions,
  enclosures: string[],
) {
  const entries = enclosures.map((enclosure) =>
    buildReading(definitions, { user: "aquarist", enclosure, parameter: "pH", value: 8.1 }),
  );
  await api.POST("/entries/batch", { body: { entries } });
  return entries;
}

function maskIds(value: unknown) {
  return JSON.parse(JSON.stringify(value).replace(UUID, "id"));
}

test("serves the demo configuration as the same definitions", async ({ api }) => {
  const { enclosures, parameters, templates, protocols, animals } = createFakeFacility();

  const { data } = await api.GET("/reference");

  expect(maskIds(data)).toMatchObject(maskIds({ enclosures, parameters, templates, protocols }));
  expect(maskIds(data?.animals)).toEqual(expect.arrayContaining(maskIds(animals)));
});

test("serves the signed-in user without a password", async ({ api, target }) => {
  const { data } = await api.GET("/reference");

  expect(data?.user).toEqual({
    id: expect.any(String),
    facilityId: target.definitions.facility.id,
    username: "aquarist",
    displayName: "Demo Aquarist",
    roles: ["Aquarist"],
    permissions: expect.arrayContaining(["field.access", "water.write"]),
  });
});

test("answers 204 when the reference revision is current", async ({ api }) => {
  const query = { since: (await api.GET("/reference")).data?.revision };

  const { response } = await api.GET("/reference", { params: { query } });

  expect(response.status).toBe(204);
});

test("pages through the changes in commit order", async ({ api, target }) => {
  const entries = await postReadings(api, target.definitions, Array(3).fill("Coral Reef"));

  const first = await api.GET("/changes", { params: { query: { limit: 2 } } });
  const second = await api.GET("/changes", { params: { query: { cursor: first.data?.cursor } } });

  expect(first.data).toMatchObject({ changes: entries.slice(0, 2), hasMore: true });
  expect(second.data).toMatchObject({ changes: [{ ...entries[2], sequence: 3 }], hasMore: false });
});

test("skips changes after the cursor", async ({ api, target }) => {
  const entries = await postReadings(api, target.definitions, Array(3).fill("Coral Reef"));

  const { data } = await api.GET("/changes", { params: { query: { cursor: "0", skip: 2 } } });

  expect(data?.changes).toMatchObject([entries[2]!]);
});

test("keeps the cursor when nothing has changed", async ({ api, target }) => {
  await postReadings(api, target.definitions, ["Coral Reef"]);
  const cursor = (await api.GET("/changes")).data?.cursor;

  const { data } = await api.GET("/changes", { params: { query: { cursor } } });

  expect(data).toEqual({ changes: [], cursor, hasMore: false });
});

test("answers 410 to a cursor that matches no change", async ({ api, target }) => {
  await postReadings(api, target.definitions, ["Coral Reef"]);
  const query = { cursor: `1:${randomUUID()}:${Date.now()}` };

  const { error } = await api.GET("/changes", { params: { query } });

  expect(error).toMatchObject({ status: 410, code: "cursor_unknown" });
});

test("serves the history of the requested enclosures only", async ({ api, target }) => {
  const [reefReading] = await postReadings(api, target.definitions, ["Coral Reef", "Kelp Forest"]);
  const query = { enclosureIds: [findByName(target.definitions.enclosures, "Coral Reef").id] };

  const { data } = await api.GET("/history", { params: { query } });

  expect(data).toMatchObject({ changes: [{ ...reefReading, sequence: 1 }], nextCursor: null });
});
