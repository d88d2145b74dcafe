import { randomUUID } from "node:crypto";

import type { Config } from "../src/config.js";
import {
  type ChecklistEntry,
  type EnclosureNote,
  ENTRY_PATH_BY_KIND,
  type EntryKind,
  type WaterReading,
  type WelfareAssessment,
} from "../src/entries/schemas.js";
import { submitEntries } from "../src/entries/submit-entries.js";
import { startApp } from "./app.js";
import { database } from "./database.js";
import {
  createAnimal,
  createChecklistItem,
  createChecklistTemplate,
  createEnclosure,
  createParameter,
  createWelfareProtocol,
} from "./factories.js";

const NOT_A_CORRECTION = { rootEntryId: null, correctionReason: null, isVoid: false };

export function buildCorrection<Original extends WaterReading | WelfareAssessment | EnclosureNote>(
  original: Original,
  overrides: Partial<Original> = {},
): Original {
  const correction = { id: randomUUID(), rootEntryId: original.id, correctionReason: "Typo" };
  return { ...original, ...correction, ...overrides };
}

export function getInstantDaysAgo(dayCount: number) {
  return new Date(Date.now() - dayCount * 24 * 60 * 60 * 1000);
}

/**
 * Starts the app with a signed-in user and one definition of each kind. The `build` functions
 * return a valid entry of that user with a new id.
 */
export async function setUpFacility(configOverrides: Partial<Config> = {}) {
  const app = await startApp(configOverrides);
  const session = await app.signIn();
  const { facilityId, user, api } = session;
  const enclosure = await createEnclosure({ facilityId });
  const parameter = await createParameter({ facilityId });
  const animal = await createAnimal({ facilityId, enclosureId: enclosure.id });
  const template = await createChecklistTemplate({ facilityId, enclosureIds: [enclosure.id] });
  const item = await createChecklistItem({ facilityId, templateId: template.id });
  const { protocol, criteria } = await createWelfareProtocol({ facilityId });
  const now = new Date().toISOString();

  function buildCommonFields() {
    return { id: randomUUID(), userId: user.id, recordedAt: now };
  }

  function buildAnswer(overrides: Partial<ChecklistEntry> = {}): ChecklistEntry {
    return {
      kind: "checklist",
      ...buildCommonFields(),
      templateId: template.id,
      enclosureId: enclosure.id,
      date: "2027-01-10",
      itemId: item.id,
      value: true,
      baseVersion: 0,
      supersedesId: null,
      ...overrides,
    };
  }

  function buildReading(overrides: Partial<WaterReading> = {}): WaterReading {
    return {
      kind: "reading",
      ...buildCommonFields(),
      enclosureId: enclosure.id,
      parameterId: parameter.id,
      value: 8.1,
      qualifier: null,
      rangeMin: 7.8,
      rangeMax: 8.4,
      outOfRange: false,
      note: null,
      sampledAt: now,
      ...NOT_A_CORRECTION,
      ...overrides,
    };
  }

  function buildAssessment(overrides: Partial<WelfareAssessment> = {}): WelfareAssessment {
    const animalIds = overrides.animalIds ?? [animal.id];
    return {
      kind: "welfare",
      ...buildCommonFields(),
      protocolId: protocol.id,
      mode: animalIds.length === 1 ? "single" : "group",
      animalIds,
      assessedAt: now,
      scores: animalIds.flatMap((animalId) =>
        criteria.map(({ id }) => ({
          id: randomUUID(),
          animalId,
          criterionId: id,
          score: 3,
          comment: null,
        })),
      ),
      ...NOT_A_CORRECTION,
      ...overrides,
    };
  }

  function buildNote(overrides: Partial<EnclosureNote> = {}): EnclosureNote {
    return {
      kind: "note",
      ...buildCommonFields(),
      enclosureId: enclosure.id,
      text: "The tang is hiding behind the left rock.",
      readingId: null,
      ...NOT_A_CORRECTION,
      ...overrides,
    };
  }

  const builders = {
    checklist: buildAnswer,
    reading: buildReading,
    welfare: buildAssessment,
    note: buildNote,
  };

  return {
    app,
    ...session,
    enclosure,
    parameter,
    animal,
    template,
    item,
    protocol,
    criteria,
    buildAnswer,
    buildReading,
    buildAssessment,
    buildNote,
    buildEntry: (kind: EntryKind) => builders[kind](),
    postEntry: <Body extends { kind: EntryKind }>(entry: Body, sender = api) =>
      sender.post(ENTRY_PATH_BY_KIND[entry.kind]).send(entry),
    postBatch: (entries: unknown[]) => api.post("/entries/batch").send({ entries }),
    /** Stores `entries` as if the server had received them at `receivedAt`. */
    storeEntries: (entries: unknown[], receivedAt: Date) =>
      submitEntries(database, user, entries, receivedAt),
    listChanges: async () => (await api.get("/changes?cursor=0&limit=10000")).body.changes,
  };
}
