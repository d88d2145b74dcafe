import { z } from "zod";

import {
  MAX_ASSESSMENT_ANIMAL_COUNT,
  MAX_ASSESSMENT_SCORE_COUNT,
  MAX_COMMENT_LENGTH,
  MAX_NOTE_LENGTH,
} from "../limits.js";
import {
  createBoundedArraySchema,
  createTextSchema,
  dateSchema,
  instantSchema,
  measurementSchema,
  uuidSchema,
} from "../validation/scalars.js";

const commonFields = { id: uuidSchema, userId: uuidSchema, recordedAt: instantSchema };

const correctionFields = {
  rootEntryId: uuidSchema
    .nullable()
    .describe("Null on an original. On a correction, the id of the original."),
  correctionReason: createTextSchema(MAX_NOTE_LENGTH)
    .nullable()
    .describe("Required on a correction."),
  isVoid: z.boolean().describe("True on a correction that withdraws the original."),
};

export const checklistValueSchema = z
  .union([z.boolean(), measurementSchema, createTextSchema(MAX_NOTE_LENGTH), z.null()])
  .meta({ id: "ChecklistValue", description: "Null means no answer, and clears an earlier one." });

export const checklistEntrySchema = z
  .object({
    kind: z.literal("checklist"),
    ...commonFields,
    templateId: uuidSchema,
    enclosureId: uuidSchema,
    date: dateSchema,
    itemId: uuidSchema,
    value: checklistValueSchema,
    baseVersion: z.int32().min(0).describe("The cell version that the user saw; 0 if empty."),
    supersedesId: uuidSchema.nullable().describe("The queued entry that this one follows."),
  })
  .meta({ id: "ChecklistEntry" });

export const waterReadingSchema = z
  .object({
    kind: z.literal("reading"),
    ...commonFields,
    enclosureId: uuidSchema,
    parameterId: uuidSchema,
    value: measurementSchema,
    qualifier: z.enum(["<", ">"]).nullable(),
    rangeMin: z.number().nullable(),
    rangeMax: z.number().nullable(),
    outOfRange: z.boolean().describe("The server recomputes it from rangeMin and rangeMax."),
    note: createTextSchema(MAX_NOTE_LENGTH).nullable().describe("Required when out of range."),
    sampledAt: instantSchema,
    ...correctionFields,
  })
  .meta({ id: "WaterReading" });

const welfareScoreSchema = z
  .object({
    id: uuidSchema,
    animalId: uuidSchema,
    criterionId: uuidSchema,
    score: z.int32(),
    comment: createTextSchema(MAX_COMMENT_LENGTH).nullable(),
  })
  .meta({ id: "WelfareScore" });

export const welfareAssessmentSchema = z
  .object({
    kind: z.literal("welfare"),
    ...commonFields,
    protocolId: uuidSchema,
    mode: z.enum(["single", "group"]),
    animalIds: createBoundedArraySchema(uuidSchema, MAX_ASSESSMENT_ANIMAL_COUNT),
    assessedAt: instantSchema,
    scores: createBoundedArraySchema(welfareScoreSchema, MAX_ASSESSMENT_SCORE_COUNT),
    ...correctionFields,
  })
  .meta({ id: "WelfareAssessment" });

export const enclosureNoteSchema = z
  .object({
    kind: z.literal("note"),
    ...commonFields,
    enclosureId: uuidSchema,
    text: createTextSchema(MAX_NOTE_LENGTH).regex(/\S/, "must not be blank"),
    readingId: uuidSchema.nullable().describe("The reading that this note follows up."),
    ...correctionFields,
  })
  .meta({ id: "EnclosureNote" });

export const entrySchema = z
  .discriminatedUnion("kind", [
    checklistEntrySchema,
    waterReadingSchema,
    welfareAssessmentSchema,
    enclosureNoteSchema,
  ])
  .meta({ id: "Entry" });

export const acknowledgementSchema = z
  .object({
    id: uuidSchema,
    sequence: z.int(),
    receivedAt: instantSchema,
    version: z.int().nullable().describe("The cell version of a checklist entry; otherwise null."),
  })
  .meta({ id: "Acknowledgement" });

export type ChecklistValue = z.infer<typeof checklistValueSchema>;
export type ChecklistEntry = z.infer<typeof checklistEntrySchema>;
export type WaterReading = z.infer<typeof waterReadingSchema>;
export type WelfareAssessment = z.infer<typeof welfareAssessmentSchema>;
export type EnclosureNote = z.infer<typeof enclosureNoteSchema>;
export type Entry = z.infer<typeof entrySchema>;
export type EntryKind = Entry["kind"];

export const ENTRY_PATH_BY_KIND = {
  checklist: "/checklist-entries",
  reading: "/water-readings",
  welfare: "/welfare-assessments",
  note: "/enclosure-notes",
} as const satisfies Record<EntryKind, string>;
