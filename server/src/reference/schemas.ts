import { z } from "zod";

import { checklistValueSchema } from "../entries/schemas.js";
import {
  CHECKLIST_ITEM_KINDS,
  ENCLOSURE_TYPES,
  HABITATS,
  MEASUREMENT_TYPES,
  PERMISSIONS,
  SCORE_DIRECTIONS,
} from "../models/enums.js";
import { createTextSchema, uuidSchema } from "../validation/scalars.js";

const boundSchema = z.number().nullable();

const permissionSchema = z.enum(PERMISSIONS).meta({ id: "Permission" });

const habitatSchema = z.enum(HABITATS).meta({ id: "Habitat" });

const measurementTypeSchema = z
  .enum(MEASUREMENT_TYPES)
  .meta({ id: "MeasurementType", description: "A temperature's unit is °C or °F." });

export const facilitySchema = z
  .object({ id: uuidSchema, name: z.string(), timezone: z.string() })
  .meta({ id: "Facility" });

const currentUserSchema = z
  .object({
    id: uuidSchema,
    facilityId: uuidSchema,
    username: z.string(),
    displayName: z.string(),
    roles: z.array(z.string()),
    permissions: z.array(permissionSchema),
  })
  .meta({ id: "CurrentUser" });

const colleagueSchema = z
  .object({ id: uuidSchema, displayName: z.string() })
  .meta({ id: "Colleague" });

const enclosureParameterSchema = z
  .object({
    parameterId: uuidSchema,
    min: boundSchema,
    max: boundSchema,
    intervalDays: z.int().nullable(),
  })
  .meta({
    id: "EnclosureParameter",
    description: "`min` and `max` are the range in force: the enclosure's own, or the default.",
  });

const enclosureSchema = z
  .object({
    id: uuidSchema,
    name: z.string(),
    type: z.enum(ENCLOSURE_TYPES),
    habitat: z.union([habitatSchema, z.null()]),
    sortOrder: z.int(),
    assignedUserIds: z.array(uuidSchema),
    parameters: z
      .array(enclosureParameterSchema)
      .describe("If empty, the enclosure tests every parameter at its default range."),
    isArchived: z.boolean(),
  })
  .meta({ id: "Enclosure" });

const animalSchema = z
  .object({
    id: uuidSchema,
    enclosureId: uuidSchema,
    identifier: z.string(),
    taxon: z.string(),
    commonName: z.string().nullable(),
    isGroup: z.boolean(),
    count: z.int(),
    isArchived: z.boolean(),
  })
  .meta({ id: "Animal" });

const checklistItemSchema = z
  .object({
    id: uuidSchema,
    label: z.string(),
    kind: z.enum(CHECKLIST_ITEM_KINDS),
    unit: z.string().nullable(),
    choices: z.array(z.string()).nullable(),
    required: z.boolean(),
    expectedValue: checklistValueSchema,
    min: boundSchema,
    max: boundSchema,
    isArchived: z.boolean(),
  })
  .meta({ id: "ChecklistItem" });

const checklistTemplateSchema = z
  .object({
    id: uuidSchema,
    name: z.string(),
    enclosureIds: z.array(uuidSchema),
    weekdays: z.array(z.int()).nullable().describe("1 is Monday, 7 is Sunday. Null: every day."),
    items: z.array(checklistItemSchema),
    isArchived: z.boolean(),
  })
  .meta({ id: "ChecklistTemplate" });

const parameterSchema = z
  .object({
    id: uuidSchema,
    name: z.string(),
    unit: z.string(),
    min: boundSchema,
    max: boundSchema,
    decimals: z.int(),
    measurementType: z.union([measurementTypeSchema, z.null()]),
    isArchived: z.boolean(),
  })
  .meta({ id: "Parameter" });

const welfareCriterionSchema = z
  .object({ id: uuidSchema, label: z.string(), weight: z.number() })
  .meta({ id: "WelfareCriterion" });

const welfareProtocolSchema = z
  .object({
    id: uuidSchema,
    name: z.string(),
    scaleMin: z.int(),
    scaleMax: z.int(),
    scoreDirection: z.enum(SCORE_DIRECTIONS),
    scoreLabels: z
      .array(z.string())
      .nullable()
      .describe("One label per score from scaleMin to scaleMax; empty for an unlabeled score."),
    intervalDays: z.int().nullable(),
    criteria: z.array(welfareCriterionSchema),
    isArchived: z.boolean(),
  })
  .meta({ id: "WelfareProtocol" });

export const referenceDataSchema = z
  .object({
    revision: z.string(),
    facility: facilitySchema,
    user: currentUserSchema,
    colleagues: z
      .array(colleagueSchema)
      .describe("Every user, also this one and deactivated ones."),
    enclosures: z.array(enclosureSchema),
    animals: z.array(animalSchema),
    templates: z.array(checklistTemplateSchema),
    parameters: z.array(parameterSchema),
    protocols: z.array(welfareProtocolSchema),
  })
  .meta({ id: "ReferenceData", description: "Every list is in display order." });

export const referenceQuerySchema = z.object({
  since: createTextSchema(200).optional().describe("The `revision` that the device holds."),
});

export type ReferenceData = z.infer<typeof referenceDataSchema>;
