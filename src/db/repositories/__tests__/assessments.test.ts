import { listAssessmentDrafts } from "@/db/repositories/assessment-drafts";
import {
  getPreviousTotals,
  listAssessmentChains,
  listWorstScoreFlags,
} from "@/db/repositories/assessments";
import { saveDraft } from "@/db/repositories/drafts";
import type { WelfareAssessment } from "@/domain/entries";
import { getDraftKey } from "@/domain/welfare/subjects";

import { findByName } from "../../../../dev/demo/facility-definitions";
import { createTestFacility } from "../../../../test/fixtures/test-facility";

const NOW = Date.parse("2027-01-10T18:00:00Z");
const DAY_MS = 86_400_000;

async function openOfflineSession() {
  const facility = createTestFacility({ time: NOW });
  const { session, buildAssessment, setOnline } = await facility.openSession();
  setOnline(false);
  const { animals, protocols } = facility.server.state;
  const [first, second] = animals.map(({ id }) => id) as [string, string];

  async function save({
    daysAgo = 0,
    ...fields
  }: Partial<WelfareAssessment> & { score?: number; daysAgo?: number }) {
    const entry = buildAssessment({
      animalIds: [first],
      assessedAt: new Date(NOW - daysAgo * DAY_MS).toISOString(),
      ...fields,
    });
    await session.saveEntries({ entries: [entry] });
    return entry;
  }

  async function readTotals(before?: number) {
    const totals = await session.database.read((connection) =>
      getPreviousTotals(connection, findByName(protocols, "Quarterly review"), {
        animalIds: [first, second],
        before,
      }),
    );
    return [first, second].map((id) => totals.get(id)?.total);
  }

  function saveCorrectionDraft({ id, protocolId }: WelfareAssessment) {
    const target = { protocolId, correctedEntryId: id };
    return session.database.write((transaction) =>
      saveDraft(transaction, {
        userId: session.userId,
        key: getDraftKey(target),
        values: { values: { target } },
        updatedAt: NOW,
      }),
    );
  }

  return {
    session,
    saveCorrectionDraft,
    readDrafts: () =>
      session.database.read((connection) => listAssessmentDrafts(connection, session.userId)),
    first,
    second,
    protocols,
    save,
    readTotals,
    readFlags: () =>
      session.database.read((connection) =>
        listWorstScoreFlags(connection, [first, second], protocols),
      ),
    readChains: (animalId: string, limit?: number) =>
      session.database.read((connection) =>
        listAssessmentChains(connection, { animalIds: [animalId] }, limit),
      ),
  };
}

test("each animal's previous total comes from its own latest assessment", async () => {
  const { first, second, save, readTotals } = await openOfflineSession();
  await save({ animalIds: [first], score: 2, daysAgo: 1 });
  await save({ animalIds: [first, second], score: 4, daysAgo: 9 });

  expect(await readTotals()).toEqual([2, 4]);
});

test("the total before an assessment excludes that assessment", async () => {
  const { save, readTotals } = await openOfflineSession();
  await save({ score: 4, daysAgo: 9 });
  const latest = await save({ score: 2, daysAgo: 1 });

  expect(await readTotals(Date.parse(latest.assessedAt))).toEqual([4, undefined]);
});

test("an assessment on another protocol is no previous total", async () => {
  const { protocols, save, readTotals } = await openOfflineSession();
  await save({ protocolId: findByName(protocols, "Quick check").id });

  expect(await readTotals()).toEqual([undefined, undefined]);
});

test("a voided assessment is no previous total", async () => {
  const { save, readTotals } = await openOfflineSession();
  await save({ score: 4, daysAgo: 9 });
  const original = await save({ score: 2, daysAgo: 1 });
  await save({
    score: 2,
    daysAgo: 1,
    rootEntryId: original.id,
    correctionReason: "Wrong animal",
    isVoid: true,
  });

  expect(await readTotals()).toEqual([4, undefined]);
});

test("an animal stays flagged until its next assessment has no worst-possible score", async () => {
  const { first, second, save, readFlags } = await openOfflineSession();
  await save({ animalIds: [first, second], score: 1, daysAgo: 9 });
  await save({ animalIds: [first], score: 3, daysAgo: 1 });

  expect((await readFlags()).map(({ animalId }) => animalId)).toEqual([second]);
});

test("on a scale where lower is better, the maximum is flagged", async () => {
  const { first, second, protocols, save, readFlags } = await openOfflineSession();
  const protocolId = findByName(protocols, "Quick check").id;
  await save({ protocolId, animalIds: [first], score: 0 });
  await save({ protocolId, animalIds: [second], score: 2 });

  expect((await readFlags()).map(({ animalId }) => animalId)).toEqual([second]);
});

test("a page holds the newest assessments of an animal, each with its corrections", async () => {
  const { first, second, save, readChains } = await openOfflineSession();
  await save({ daysAgo: 9 });
  const original = await save({ daysAgo: 2 });
  const correction = await save({
    daysAgo: 2,
    score: 3,
    rootEntryId: original.id,
    correctionReason: "Wrong score",
  });
  await save({ animalIds: [second], daysAgo: 1 });

  const chains = await readChains(first, 1);

  expect(chains.map(({ versions }) => versions.map(({ entry }) => entry.id))).toEqual([
    [correction.id, original.id],
  ]);
});

test("a page includes the author's assessment of an animal outside the list", async () => {
  const { session, first, second, save } = await openOfflineSession();
  const assessment = await save({ animalIds: [second] });

  const chains = await session.database.read((connection) =>
    listAssessmentChains(connection, { animalIds: [first], authorId: session.userId }),
  );

  expect(chains.map(({ id }) => id)).toEqual([assessment.id]);
});

test("a correction draft is listed while its assessment exists", async () => {
  const { save, saveCorrectionDraft, readDrafts } = await openOfflineSession();

  await saveCorrectionDraft(await save({}));

  expect(await readDrafts()).toHaveLength(1);
});

test("a correction draft is not listed once its assessment is deleted", async () => {
  const { session, save, saveCorrectionDraft, readDrafts } = await openOfflineSession();
  const assessment = await save({});
  await saveCorrectionDraft(assessment);

  await session.deleteEntry(assessment.id);

  expect(await readDrafts()).toEqual([]);
});
