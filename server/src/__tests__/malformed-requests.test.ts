import fc from "fast-check";
import { expect, test } from "vitest";

import { setUpFacility } from "../../test/entries.js";
import { setUpOAuthClient } from "../../test/oauth.js";
import { routes } from "../../test/routes.js";
import { EXPORT_KINDS } from "../export/schemas.js";
import { setUpMedia } from "../media/__tests__/media-fixture.js";
import { createOpenApiDocument } from "../openapi/document.js";

const SEED = 20_270_110;

const EDGE_TEXTS = ["", " ", "\0", "\ud800", "%", "$1", "'", "__proto__", "x".repeat(2001)];
const EDGE_NUMBERS = [-0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324, "999999999999999999999"];
const EDGE_DATES = [
  "2027-02-30",
  "0000-01-01",
  "9999-12-31T23:59:59-23:59",
  "2027-01-10T00:00:00.123456789Z",
];
const EDGE_IDS = ["00000000-0000-0000-0000-000000000000", "../../package.json"];
const OTHER_TYPES = [undefined, null, true, [], [null], {}, { toString: null }];

const edgeValue = fc.constantFrom<unknown>(
  ...EDGE_TEXTS,
  ...EDGE_NUMBERS,
  ...EDGE_DATES,
  ...EDGE_IDS,
  ...OTHER_TYPES,
);
const anyValue = fc.oneof({ arbitrary: edgeValue, weight: 3 }, fc.jsonValue({ maxDepth: 2 }));

function replaceOneField<Valid extends object>(valid: Valid) {
  return fc
    .tuple(fc.constantFrom(...Object.keys(valid)), anyValue)
    .map(([name, value]) => ({ ...valid, [name]: value }));
}

/** Unlike encodeURIComponent, URLSearchParams accepts an unpaired surrogate. */
function encodeFields(fields: object) {
  const pairs = Object.entries(fields).map(([name, value]): [string, string] => [
    name,
    typeof value === "string" ? value : JSON.stringify(value),
  ]);
  return new URLSearchParams(pairs).toString();
}

async function expectNoServerError<Input>(
  arbitrary: fc.Arbitrary<Input>,
  runCount: number,
  send: (input: Input) => Promise<{ status: number }>,
) {
  const property = fc.asyncProperty(arbitrary, async (input) => {
    expect((await send(input)).status).toBeLessThan(500);
  });
  await fc.assert(property, { seed: SEED, numRuns: runCount });
}

const document = createOpenApiDocument();

test.each(routes)(
  "$title gives no 5xx for arbitrary parameters and bodies",
  async ({ method, template }) => {
    const { api } = await setUpFacility();
    const parameters = document.paths?.[template]?.[method]?.parameters ?? [];
    const names = parameters.flatMap((parameter) => ("name" in parameter ? parameter.name : []));
    const request = fc.record({
      segment: fc.constantFrom("00000000-0000-0000-0000-000000000000", "%00", "%ff", "readings"),
      query: fc.dictionary(fc.constantFrom("unknown", ...names), anyValue).map(encodeFields),
      type: fc.constantFrom("json", "form", "text/plain", "application/json; charset=latin1"),
      body: fc.oneof(fc.json({ maxDepth: 2 }), fc.string({ unit: "binary" })),
    });

    await expectNoServerError(request, 40, ({ segment, query, type, body }) => {
      const pending = api[method](`${template.replace(/\{\w+\}/g, segment)}?${query}`);
      return method === "get" ? pending : pending.type(type).send(body);
    });
  },
);

test.each(["checklist", "reading", "welfare", "note"] as const)(
  "a batch gives no 5xx for %s entries with one arbitrary field",
  async (kind) => {
    const { buildEntry, postBatch } = await setUpFacility();
    const entry = fc.uuid().chain((id) => replaceOneField({ ...buildEntry(kind), id }));

    await expectNoServerError(fc.array(entry, { minLength: 100, maxLength: 100 }), 20, postBatch);
  },
);

test("an assessment gives no 5xx for a score with one arbitrary field", async () => {
  const { buildAssessment, postBatch } = await setUpFacility();
  const [first, second] = buildAssessment().scores;
  const assessment = replaceOneField({ ...second }).map((score) => ({
    ...buildAssessment(),
    scores: [first, score],
  }));

  await expectNoServerError(fc.array(assessment, { minLength: 100, maxLength: 100 }), 5, postBatch);
});

test("a media registration gives no 5xx for one arbitrary field", async () => {
  const { attachment, register } = await setUpMedia();
  const fields = fc.uuid().chain((id) => replaceOneField({ ...attachment, id }));

  await expectNoServerError(fields, 100, (input) => register(input));
});

test.each(EXPORT_KINDS)("the %s export gives no 5xx for one arbitrary parameter", async (kind) => {
  const { api, enclosure } = await setUpFacility();
  const period = { from: "2027-01-01", to: "2027-01-31" };
  const fields = replaceOneField({ ...period, enclosureIds: enclosure.id, delimiter: "comma" });

  await expectNoServerError(fields, 30, (input) =>
    api.get(`/exports/${kind}?${encodeFields(input)}`),
  );
});

test("the sign-in page gives no 5xx for one arbitrary parameter", async () => {
  const { api, query } = await setUpOAuthClient();
  const fields = replaceOneField({ ...query, ui_locales: "es", login_hint: "keeper" });

  await expectNoServerError(fields, 100, (input) =>
    api.get(`/oauth/authorize?${encodeFields(input)}`),
  );
});

test("the sign-in form gives no 5xx for one arbitrary field", async () => {
  const { api, query } = await setUpOAuthClient();
  const fields = replaceOneField({ username: "keeper", password: "password" });

  await expectNoServerError(fields, 30, (input) =>
    api.post("/oauth/authorize").query(query).type("form").send(encodeFields(input)),
  );
});

test("a token request gives no 5xx for one arbitrary field", async () => {
  const { api, query, signIn } = await setUpOAuthClient();
  const { client_id, redirect_uri } = query;
  const fields = fc.oneof(
    replaceOneField({
      grant_type: "refresh_token",
      client_id,
      refresh_token: (await signIn()).refresh_token,
    }),
    replaceOneField({
      grant_type: "authorization_code",
      client_id,
      redirect_uri,
      code: "a",
      code_verifier: "b",
    }),
  );

  await expectNoServerError(fields, 100, (input) =>
    api.post("/oauth/token").type("form").send(encodeFields(input)),
  );
});
