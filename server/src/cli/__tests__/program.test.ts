import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";

import { describe, expect, test } from "vitest";

import { EXAMPLE_DIRECTORY, runAdmin } from "../../../test/admin.js";
import { startApp } from "../../../test/app.js";
import { database } from "../../../test/database.js";
import { setUpFacility } from "../../../test/entries.js";
import { createEnclosure, createFacility, createUser } from "../../../test/factories.js";
import { createTemporaryDirectory } from "../../../test/temporary-directory.js";
import { verifyPassword } from "../../users/password.js";

const PASSWORD = "correct horse battery";

async function setUpUser() {
  const facility = await createFacility();
  const session = await (await startApp()).signIn({ facilityId: facility.id, username: "keeper" });
  const runCommand = (commandArguments: string[], input?: string) =>
    runAdmin([...commandArguments, "--facility", facility.name], input);
  return { ...session, runCommand };
}

describe("create-facility", () => {
  test("makes the facility resolvable by its name", async () => {
    const name = `Acuario Nº ${randomUUID()}`;

    await runAdmin(["create-facility", name, "--timezone", "europe/madrid"]);

    expect(await database.models.Facility.findOne({ where: { name } })).toMatchObject({
      timezone: "Europe/Madrid",
    });
  });

  test("refuses a name that differs from another only in case", async () => {
    const { name } = await createFacility();

    await expect(
      runAdmin(["create-facility", name.toUpperCase(), "--timezone", "UTC"]),
    ).rejects.toThrow("already exists");
  });

  test("refuses an unknown time zone", async () => {
    await expect(runAdmin(["create-facility", "Zoo", "--timezone", "Pacific"])).rejects.toThrow(
      'timezone ("Pacific") must be an IANA time zone',
    );
  });
});

test("import prints each change and a summary", async () => {
  const { name } = await createFacility();

  const output = await runAdmin(["import", EXAMPLE_DIRECTORY, "--facility", name, "--dry-run"]);

  expect(output).toContain('add     range "Coral Reef / Temperature"\n');
  expect(output).toMatch(/Dry run, nothing was written: add \d+\.\n$/);
});

describe("import-json", () => {
  async function importDocument(document: object) {
    const directory = await createTemporaryDirectory({ "zoo.json": JSON.stringify(document) });
    return runAdmin(["import-json", path.join(directory, "zoo.json")]);
  }

  test("creates the facility that the file names", async () => {
    const facility = { name: randomUUID(), timezone: "UTC" };

    expect(await importDocument({ facility })).toContain(`add     facility "${facility.name}"`);
  });

  test("reports a problem's path and value, and creates nothing", async () => {
    const facility = { name: randomUUID(), timezone: "UTC" };

    await expect(
      importDocument({ facility, enclosures: [{ name: "Reef", type: "pond" }] }),
    ).rejects.toThrow('enclosures[0].type, value "pond": must be one of');

    expect(await database.models.Facility.count({ where: { name: facility.name } })).toBe(0);
  });
});

test("list-users shows the status of this facility's users only", async () => {
  const { runCommand } = await setUpUser();
  await createUser({ username: "other-facility-user" });

  const lines = (await runCommand(["list-users"])).trimEnd().split("\n");

  expect(lines.slice(1)).toEqual([expect.stringMatching(/^keeper +Keeper +active +not set/)]);
});

test("deactivate-user refuses the user's next request with the reason", async () => {
  const { api, runCommand } = await setUpUser();

  await runCommand(["deactivate-user", "Keeper"]);

  expect((await api.get("/reference")).body.code).toBe("account_deactivated");
});

test("reactivate-user does not restore the logins from before the deactivation", async () => {
  const { api, user, runCommand } = await setUpUser();
  await runCommand(["deactivate-user", "keeper"]);

  await runCommand(["reactivate-user", "keeper"]);

  expect((await user.reload()).isActive).toBe(true);
  expect((await api.get("/reference")).body.code).toBe("unauthenticated");
});

test("revoke-logins ends the user's logins", async () => {
  const { api, runCommand } = await setUpUser();

  await runCommand(["revoke-logins", "keeper"]);

  expect((await api.get("/reference")).status).toBe(401);
});

test("password-link without a username covers the active users who have no password", async () => {
  const { facilityId, runCommand } = await setUpUser();
  await createUser({ facilityId, passwordHash: "hash" });
  await createUser({ facilityId, isActive: false });

  expect(await runCommand(["password-link"])).toMatch(
    /^keeper +https:\/\/tidefern.test\/set-password\?token=[\w-]{43}\n$/,
  );
});

test("password-link without a username does not replace a link that is still valid", async () => {
  const { facilityId, runCommand } = await setUpUser();
  await runCommand(["password-link"]);
  await createUser({ facilityId, username: "aquarist" });

  expect(await runCommand(["password-link"])).toMatch(/^aquarist +\S+\n$/);
});

describe("set-password", () => {
  test("stores a hash of the line on standard input", async () => {
    const { user, runCommand } = await setUpUser();

    await runCommand(["set-password", "keeper"], `${PASSWORD}\r\n`);

    expect(await verifyPassword(String((await user.reload()).passwordHash), PASSWORD)).toBe(true);
  });

  test("refuses a short password without repeating it", async () => {
    const { runCommand } = await setUpUser();

    await expect(runCommand(["set-password", "keeper"], "secret\n")).rejects.toThrow(
      /^The password of "keeper" must have 10 to 200 characters\.$/,
    );
  });
});

describe("export", () => {
  async function setUpExport() {
    const context = await setUpFacility();
    const facility = await database.models.Facility.findByPk(context.facilityId, {
      rejectOnEmpty: true,
    });
    const period = ["--from", "2026-03-01", "--to", "2026-03-01"];
    const runExport = (...flags: string[]) =>
      runAdmin(["export", "notes", "--facility", facility.name, ...period, ...flags]);
    return { ...context, runExport };
  }

  test("writes the named enclosure's records to a file", async () => {
    const { facilityId, buildNote, postBatch, runExport } = await setUpExport();
    const { id: enclosureId } = await createEnclosure({ facilityId, name: "Río" });
    const recordedAt = "2026-03-01T20:00:00.000Z";
    await postBatch([
      buildNote({ recordedAt }),
      buildNote({ recordedAt, enclosureId, text: "Fed" }),
    ]);
    const filePath = path.join(await createTemporaryDirectory(), "notes.csv");

    await runExport("--enclosure", "rio", "--output", filePath);

    const lines = (await readFile(filePath, "utf8")).trimEnd().split("\r\n");
    expect(lines.slice(1)).toEqual([expect.stringMatching(/^2026-03-01,Río,Fed,/)]);
  });

  test("names a date that it cannot read", async () => {
    const { runExport } = await setUpExport();

    await expect(runExport("--to", "1/3/2026")).rejects.toThrow("--to:");
  });
});
