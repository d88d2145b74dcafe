import { randomUUID } from "node:crypto";

import { getFacilityDate } from "@/domain/facility-time";
import { isOutOfRange } from "@/domain/range";

import type { Schemas } from "../../dev/api-types";
import type { DemoUsername } from "../../dev/demo/accounts";
import {
  type FacilityDefinitions,
  findAnimal,
  findByName,
  findUser,
} from "../../dev/demo/facility-definitions";
import { NO_CORRECTION } from "../../dev/demo/history/history-context";

/** Definitions are given by name. Any field of the entry can be overridden. */
type EntryInput<Entry, Names> = Partial<Entry> & Names & { user: DemoUsername; enclosure: string };

export type ReadingInput = EntryInput<
  Schemas["WaterReading"],
  { parameter: string; value: number }
>;
export type NoteInput = EntryInput<Schemas["EnclosureNote"], { text: string }>;
export type AnswerInput = EntryInput<
  Schemas["ChecklistEntry"],
  { item: string; value: Schemas["ChecklistValue"] }
>;
export type AssessmentInput = Partial<Schemas["WelfareAssessment"]> & {
  user: DemoUsername;
  protocol: string;
  /** Identifiers. */
  animals: string[];
  /** Given to every animal on every criterion. */
  score: number;
};

function createCommonFields(definitions: FacilityDefinitions, user: string, enclosure: string) {
  return {
    id: randomUUID(),
    userId: findUser(definitions, user).id,
    enclosureId: findByName(definitions.enclosures, enclosure).id,
    recordedAt: new Date().toISOString(),
  };
}

export function buildReading(
  definitions: FacilityDefinitions,
  { user, enclosure, parameter, ...fields }: ReadingInput,
): Schemas["WaterReading"] {
  const common = createCommonFields(definitions, user, enclosure);
  const definition = findByName(definitions.parameters, parameter);
  const range =
    findByName(definitions.enclosures, enclosure).parameters.find(
      ({ parameterId }) => parameterId === definition.id,
    ) ?? definition;
  const outOfRange = isOutOfRange({ qualifier: null, ...fields }, range);
  return {
    kind: "reading",
    ...common,
    parameterId: definition.id,
    qualifier: null,
    rangeMin: range.min,
    rangeMax: range.max,
    outOfRange,
    note: outOfRange ? "Retesting" : null,
    sampledAt: common.recordedAt,
    ...NO_CORRECTION,
    ...fields,
  };
}

/** Answers the item with this label in the enclosure's first checklist that has one. */
export function buildAnswer(
  definitions: FacilityDefinitions,
  { user, enclosure, item, ...fields }: AnswerInput,
): Schemas["ChecklistEntry"] {
  const common = createCommonFields(definitions, user, enclosure);
  const items = definitions.templates
    .filter(({ enclosureIds }) => enclosureIds.includes(common.enclosureId))
    .flatMap(({ id: templateId, items }) =>
      items.map(({ id, label, isArchived }) => ({ id, name: label, isArchived, templateId })),
    );
  const { id: itemId, templateId } = findByName(items, item);
  return {
    kind: "checklist",
    ...common,
    templateId,
    itemId,
    date: getFacilityDate(new Date(), definitions.facility.timezone),
    baseVersion: 0,
    supersedesId: null,
    ...fields,
  };
}

export function buildNote(
  definitions: FacilityDefinitions,
  { user, enclosure, ...fields }: NoteInput,
): Schemas["EnclosureNote"] {
  const common = createCommonFields(definitions, user, enclosure);
  return { kind: "note", ...common, readingId: null, ...NO_CORRECTION, ...fields };
}

export function buildAssessment(
  definitions: FacilityDefinitions,
  { user, protocol, animals, score, ...fields }: AssessmentInput,
): Schemas["WelfareAssessment"] {
  const { id: protocolId, criteria } = findByName(definitions.protocols, protocol);
  const animalIds = animals.map((identifier) => findAnimal(definitions, identifier).id);
  const recordedAt = new Date().toISOString();
  return {
    kind: "welfare",
    id: randomUUID(),
    userId: findUser(definitions, user).id,
    recordedAt,
    assessedAt: recordedAt,
    protocolId,
    mode: animalIds.length === 1 ? "single" : "group",
    animalIds,
    scores: animalIds.flatMap((animalId) =>
      criteria.map(({ id }) => ({
        id: randomUUID(),
        animalId,
        criterionId: id,
        score,
        comment: null,
      })),
    ),
    ...NO_CORRECTION,
    ...fields,
  };
}
