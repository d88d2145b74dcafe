import { randomUUID } from "node:crypto";

import { expect, test, vi } from "vitest";

import { database } from "../../../test/database.js";
import { setUpFacility } from "../../../test/entries.js";
import { createUser } from "../../../test/factories.js";
import type { AuthenticatedUser } from "../../middleware/authentication.js";
import { loadDefinitions } from "../definitions.js";
import { commitSubmission } from "../group-commit.js";
import type { Entry } from "../schemas.js";
import type { Submission } from "../store-submissions.js";

async function buildSubmission(user: AuthenticatedUser, entries: Entry[], predecessorId?: string) {
  const definitions = await loadDefinitions(database, user.facilityId, entries);
  return { user, entries, definitions, receivedAt: new Date().toISOString(), predecessorId };
}

/** Submits all in one tick, before any transaction has the lock. Returns each entry's outcome. */
async function commitTogether(...submissions: Submission[]) {
  const results = await Promise.all(submissions.map((each) => commitSubmission(database, each)));
  return results.map(
    (decisions) => decisions && [...decisions.values()].map(({ outcome }) => outcome),
  );
}

async function countTransactions(run: () => Promise<unknown>) {
  const transaction = vi.spyOn(database.sequelize, "transaction");
  await run();
  const transactionCount = transaction.mock.calls.length;
  transaction.mockRestore();
  return transactionCount;
}

test("concurrent submissions share one transaction", async () => {
  const { user, buildReading } = await setUpFacility();
  const first = await buildSubmission(user, [buildReading()]);
  const second = await buildSubmission(user, [buildReading()]);

  expect(await countTransactions(() => commitTogether(first, second))).toBe(1);
});

test("a full batch shares no transaction", async () => {
  const { user, buildReading } = await setUpFacility();
  const readings = Array.from({ length: 1000 }, () => buildReading());
  const batch = await buildSubmission(user, readings);
  const single = await buildSubmission(user, [buildReading()]);

  expect(await countTransactions(() => commitTogether(batch, single))).toBe(2);
});

test("each facility gets only its own entries", async () => {
  const [ownFacility, otherFacility] = [await setUpFacility(), await setUpFacility()];
  const [ownNote, otherNote] = [ownFacility.buildNote(), otherFacility.buildNote()];

  await commitTogether(
    await buildSubmission(ownFacility.user, [ownNote]),
    await buildSubmission(otherFacility.user, [otherNote]),
  );

  expect(await ownFacility.listChanges()).toMatchObject([{ id: ownNote.id, sequence: 1 }]);
  expect(await otherFacility.listChanges()).toMatchObject([{ id: otherNote.id, sequence: 1 }]);
});

test("each submission of a group is checked against its own user", async () => {
  const { user, facilityId, buildNote } = await setUpFacility();
  const colleague = await createUser({ facilityId, permissions: ["field.access"] });

  const outcomes = await commitTogether(
    await buildSubmission(user, [buildNote()]),
    await buildSubmission(colleague, [buildNote({ userId: colleague.id })]),
  );

  expect(outcomes).toEqual([["accepted"], ["rejected"]]);
});

test("an entry that is repeated within a group is stored once", async () => {
  const { user, buildAssessment } = await setUpFacility();
  const submission = await buildSubmission(user, [buildAssessment()]);

  expect(await commitTogether(submission, submission)).toEqual([["accepted"], ["repeated"]]);
});

test("two answers to one cell conflict within a group", async () => {
  const { user, buildAnswer } = await setUpFacility();

  const outcomes = await commitTogether(
    await buildSubmission(user, [buildAnswer({ value: true })]),
    await buildSubmission(user, [buildAnswer({ value: false })]),
  );

  expect(outcomes).toEqual([["accepted"], ["rejected"]]);
});

test("a missing predecessor refuses only its own submission", async () => {
  const { user, buildReading } = await setUpFacility();

  const outcomes = await commitTogether(
    await buildSubmission(user, [buildReading()], randomUUID()),
    await buildSubmission(user, [buildReading()]),
  );

  expect(outcomes).toEqual([null, ["accepted"]]);
});

test("extreme values that the schema allows do not fail their group", async () => {
  const { user, buildAssessment, buildNote, buildReading } = await setUpFacility();
  const assessment = buildAssessment();
  const repeatedId = randomUUID();
  const entries = [
    { ...assessment, scores: assessment.scores.map((score) => ({ ...score, id: repeatedId })) },
    buildNote({ text: "NH₃ 🐧 \u0001 \uffff \\u0000 $1" }),
    buildReading({ value: Number.MIN_VALUE, rangeMin: 0, rangeMax: Number.MAX_VALUE }),
  ];
  const submissions = await Promise.all(entries.map((entry) => buildSubmission(user, [entry])));

  expect(await commitTogether(...submissions)).toEqual([["accepted"], ["accepted"], ["accepted"]]);
});

test("a submission does not join a transaction that failed to start", async () => {
  const { user, buildReading } = await setUpFacility();
  const submission = await buildSubmission(user, [buildReading()]);
  vi.spyOn(database.sequelize, "transaction").mockRejectedValueOnce(new Error("pool is closed"));
  await expect(commitTogether(submission)).rejects.toThrow("pool is closed");

  expect(await commitTogether(submission)).toEqual([["accepted"]]);
});
