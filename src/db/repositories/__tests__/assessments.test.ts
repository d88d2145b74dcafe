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
  const [firstAnimalId, secondAnimalId] = animals.map(({ id }) => id) as [string, string];

  async function saveAssessment({
    daysAgo = 0,
    ...fields
  }: Partial<WelfareAssessment> & { score?: number; daysAgo?: number }) {
    const entry = buildAssessment({
      animalIds: [firstAnimalId],
      assessedAt: new Date(NOW - daysAgo * DAY_MS).toISOString(),
      ...fields,
    });
    await session.saveEntries({ entries: [entry] });
    return entry;
  }

  async function readTotals(before?: number) {
    const totals = await session.database.read((connection) =>
      getPreviousTotals(connection, findByName(protocols, "Quarterly review"), {
        animalIds: [firstAnimalId, secondAnimalId],
        before,
      }),
    );
    return [firstAnimalId, secondAnimalId].map((id) => totals.get(id)?.total);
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
    firstAnimalId,
    secondAnimalId,
    protocols,
    saveAssessment,
    readTotals,
    readFlags: () =>
      session.database.read((connection) =>
        listWorstScoreFlags(connection, [firstAnimalId, secondAnimalId], protocols),
      ),
    readChains: (animalId: string, limit?: number) =>
      session.database.read((connection) =>
        listAssessmentChains(connection, { animalIds: [animalId] }, limit),
      ),
  };
}

test("each animal's previous total comes from its own latest assessment", async () => {
  const { firstAnimalId, secondAnimalId, saveAssessment, readTotals } = await openOfflineSession();
  await saveAssessment({ animalIds: [firstAnimalId], score: 2, daysAgo: 1 });
  await saveAssessment({ animalIds: [firstAnimalId, secondAnimalId], score: 4, daysAgo: 9 });

  expect(await readTotals()).toEqual([2, 4]);
});

test("the total before an assessment excludes that assessment", async () => {
  const { saveAssessment, readTotals } = await openOfflineSession();
  await saveAssessment({ score: 4, daysAgo: 9 });
  const latest = await saveAssessment({ score: 2, daysAgo: 1 });

  expect(await readTotals(Date.parse(latest.assessedAt))).toEqual([4, undefined]);
});

test("an assessment on another protocol is no previous total", async () => {
  const { protocols, saveAssessment, readTotals } = await openOfflineSession();
  await saveAssessment({ protocolId: findByName(protocols, "Quick check").id });

  expect(await readTotals()).toEqual([undefined, undefined]);
});

test("a voided assessment is no previous total", async () => {
  const { saveAssessment, readTotals } = await openOfflineSession();
  await saveAssessment({ score: 4, daysAgo: 9 });
  const original = await saveAssessment({ score: 2, daysAgo: 1 });
  await saveAssessment({
    score: 2,
    daysAgo: 1,
    rootEntryId: original.id,
    correctionReason: "Wrong animal",
    isVoid: true,
  });

  expect(await readTotals()).toEqual([4, undefined]);
});

test("an animal stays flagged until its next assessment has no worst-possible score", async () => {
  const { firstAnimalId, secondAnimalId, saveAssessment, readFlags } = await openOfflineSession();
  await saveAssessment({ animalIds: [firstAnimalId, secondAnimalId], score: 1, daysAgo: 9 });
  await saveAssessment({ animalIds: [firstAnimalId], score: 3, daysAgo: 1 });

  expect((await readFlags()).map(({ animalId }) => animalId)).toEqual([secondAnimalId]);
});

test("on a scale where lower is better, the maximum is flagged", async () => {
  const { firstAnimalId, secondAnimalId, protocols, saveAssessment, readFlags } =
    await openOfflineSession();
  const protocolId = findByName(protocols, "Quick check").id;
  await saveAssessment({ protocolId, animalIds: [firstAnimalId], score: 0 });
  await saveAssessment({ protocolId, animalIds: [secondAnimalId], score: 2 });

  expect((await readFlags()).map(({ animalId }) => animalId)).toEqual([secondAnimalId]);
});

test("a page holds the newest assessments of an animal, each with its corrections", async () => {
  const { firstAnimalId, secondAnimalId, saveAssessment, readChains } = await openOfflineSession();
  await saveAssessment({ daysAgo: 9 });
  const original = await saveAssessment({ daysAgo: 2 });
  const correction = await saveAssessment({
    daysAgo: 2,
    score: 3,
    rootEntryId: original.id,
    correctionReason: "Wrong score",
  });
  await saveAssessment({ animalIds: [secondAnimalId], daysAgo: 1 });

  const chains = await readChains(firstAnimalId, 1);

  expect(chains.map(({ versions }) => versions.map(({ entry }) => entry.id))).toEqual([
    [correction.id, original.id],
  ]);
});

test("a page includes the author's assessment of an animal outside the list", async () => {
  const { session, firstAnimalId, secondAnimalId, saveAssessment } = await openOfflineSession();
  const assessment = await saveAssessment({ animalIds: [secondAnimalId] });

  const chains = await session.database.read((connection) =>
    listAssessmentChains(connection, { animalIds: [firstAnimalId], authorId: session.userId }),
  );

  expect(chains.map(({ id }) => id)).toEqual([assessment.id]);
});

test("a correction draft is listed while its assessment exists", async () => {
  const { saveAssessment, saveCorrectionDraft, readDrafts } = await openOfflineSession();

  await saveCorrectionDraft(await saveAssessment({}));

  expect(await readDrafts()).toHaveLength(1);
});

test("a correction draft is not listed once its assessment is deleted", async () => {
  const { session, saveAssessment, saveCorrectionDraft, readDrafts } = await openOfflineSession();
  const assessment = await saveAssessment({});
  await saveCorrectionDraft(assessment);

  await session.deleteEntry(assessment.id);

  expect(await readDrafts()).toEqual([]);
});
