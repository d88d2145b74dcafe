import { randomInt, randomUUID } from "node:crypto";

import { describe, expect, test, vi } from "vitest";

import { createTestConfig } from "../../../test/config.js";
import { database } from "../../../test/database.js";
import { createFacility, createUser } from "../../../test/factories.js";
import { PASSWORD, setUpOAuthClient } from "../../../test/oauth.js";

const PREVIEW_URI = "http://localhost:8082/return.html";

describe("the sign-in page", () => {
  test("failure scenario 16: it asks the next user of the browser for credentials", async () => {
    const { openPage, submitForm } = await setUpOAuthClient();
    const firstResponses = [await openPage(), await submitForm().expect(303)];

    const page = await openPage();

    expect(firstResponses.map((response) => response.get("Set-Cookie"))).toEqual([
      undefined,
      undefined,
    ]);
    expect(page.text).toContain('type="password"');
    expect(page.get("Cache-Control")).toBe("no-store");
  });

  test("shows the facility's name and the username as text", async () => {
    const facility = await createFacility({ name: `<b>Zoo</b> ${randomUUID()}` });
    const { submitForm } = await setUpOAuthClient({ facilityId: facility.id });

    const page = await submitForm({ username: '"><i>' });

    expect(page.text).toContain("&#60;b&#62;Zoo");
    expect(page.text).toContain('value="&#34;&#62;&#60;i&#62;"');
  });

  test.each([
    [undefined, "es-MX,en;q=0.5", "Contraseña"],
    ["es", "en", "Contraseña"],
    ["en", "es", "Password"],
    [undefined, "fr", "Password"],
  ])("with ui_locales %s and Accept-Language %s says %s", async (uiLocales, header, label) => {
    const { openPage } = await setUpOAuthClient();

    const page = await openPage({ ui_locales: uiLocales }).set("Accept-Language", header);

    expect(page.text).toContain(`>${label}</label>`);
  });

  test("shows a page, and no JSON, when the database fails", async () => {
    const { openPage } = await setUpOAuthClient();
    vi.spyOn(database.models.Facility, "findByPk").mockRejectedValueOnce(
      new Error("connection reset"),
    );

    const page = await openPage().expect(500);

    expect(page.text).toContain("<h2>Something went wrong</h2>");
  });

  test("links only to assets that this server has", async () => {
    const { api, openPage } = await setUpOAuthClient();
    const paths = [...(await openPage()).text.matchAll(/(?:href|src)="([^"]+)"/g)];

    const responses = await Promise.all(paths.map(([, path]) => api.get(String(path))));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  test("allows the form to redirect to each registered URI", async () => {
    const { openPage } = await setUpOAuthClient({}, { extraRedirectUris: [PREVIEW_URI] });

    const page = await openPage({ redirect_uri: PREVIEW_URI }).expect(200);

    expect(page.get("Content-Security-Policy")).toContain(
      "form-action 'self' app.tidefern: http://localhost:8082",
    );
  });
});

describe("the sign-in form", () => {
  test("redirects with a code and the unchanged state", async () => {
    const { query, getRedirectParameters } = await setUpOAuthClient();

    expect(await getRedirectParameters()).toEqual({ code: expect.any(String), state: query.state });
  });

  test("accepts the username with a capital and a trailing space", async () => {
    const { submitForm } = await setUpOAuthClient({ username: "keeper" });

    expect((await submitForm({ username: "Keeper " })).status).toBe(303);
  });

  test.each([
    [{ permissions: [] }, "no_field_access"],
    [{ isActive: false }, "account_deactivated"],
  ])("redirects a user with %j with the error %s", async (userOverrides, error) => {
    const { query, getRedirectParameters } = await setUpOAuthClient(userOverrides);

    expect(await getRedirectParameters()).toEqual({ error, state: query.state });
  });

  test.each([
    ["a wrong password", {}, { password: "wrong" }],
    ["an unknown username", {}, { username: "nobody" }],
    ["a user who has no password yet", { passwordHash: null }, { password: "" }],
    ["a deactivated user's wrong password", { isActive: false }, { password: "wrong" }],
  ])("shows the same message for %s", async (_title, userOverrides, fields) => {
    const { submitForm } = await setUpOAuthClient(userOverrides);

    const page = await submitForm(fields).expect(400);

    expect(page.text).toContain("That username and password don’t match.");
  });

  test.each([
    { redirect_uri: PREVIEW_URI },
    { redirect_uri: "app.tidefern://oauth/callback/other" },
    { code_challenge: undefined },
    { code_challenge_method: "plain" },
    { state: undefined },
    { facility_id: randomUUID() },
  ])("does not redirect with %o", async (queryOverrides) => {
    const { submitForm } = await setUpOAuthClient();

    const page = await submitForm({}, queryOverrides).expect(400);

    expect(page.text).toContain("This link doesn’t work");
  });
});

describe("the limit on failed sign-ins", () => {
  // The counters are in the shared database, so each test has an address of its own.
  async function setUpLimits() {
    const { rateLimits } = createTestConfig();
    const client = await setUpOAuthClient(
      {},
      {
        trustedProxies: ["loopback"],
        rateLimits: { ...rateLimits, signInFailuresPerAccount: 2, signInFailuresPerAddress: 4 },
      },
    );
    const address = `2001:db8::${randomInt(9999)}:${randomInt(9999)}`;

    async function listStatuses(attempts: object[]) {
      const statuses = [];
      for (const fields of attempts) {
        statuses.push((await client.submitForm(fields).set("X-Forwarded-For", address)).status);
      }
      return statuses;
    }
    return { ...client, listStatuses };
  }
  const wrongPassword = { password: "wrong" };

  test("blocks an account, also for the right password", async () => {
    const { listStatuses } = await setUpLimits();

    expect(await listStatuses([wrongPassword, wrongPassword, {}])).toEqual([400, 400, 429]);
  });

  test("does not block a colleague at the same address, however often the blocked user tries", async () => {
    const { user, listStatuses } = await setUpLimits();
    const { username } = await createUser({ facilityId: user.facilityId, password: PASSWORD });
    await listStatuses(Array(6).fill(wrongPassword));

    expect(await listStatuses([{ username }])).toEqual([303]);
  });

  test("blocks an address that tries many usernames", async () => {
    const { listStatuses } = await setUpLimits();
    const attempts = ["a", "b", "c", "d", "e"].map((username) => ({ username }));

    expect(await listStatuses(attempts)).toEqual([400, 400, 400, 400, 429]);
  });

  test("does not count successful sign-ins", async () => {
    const { listStatuses } = await setUpLimits();

    expect(await listStatuses(Array(6).fill({}))).toEqual(Array(6).fill(303));
  });
});
