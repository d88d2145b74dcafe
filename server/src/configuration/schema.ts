import { z } from "zod";

import {
  CHECKLIST_ITEM_KINDS,
  ENCLOSURE_TYPES,
  HABITATS,
  MEASUREMENT_TYPES,
  PERMISSIONS,
  SCORE_DIRECTIONS,
} from "../models/enums.js";
import {
  createEnumSchema,
  createIntegerSchema,
  createReferenceSchema,
  createRowCheck,
  createUniquenessCheck,
  nameSchema,
  textSchema,
  timezoneSchema,
} from "./field-schemas.js";
import {
  checkAnimal,
  checkChecklistItem,
  checkParameter,
  checkProtocol,
  checkRange,
} from "./row-rules.js";

const MAX_CRITERION_COUNT = 50;

/** The name keys that a row may refer to. */
export interface KnownKeys {
  users: Set<string>;
  enclosures: Set<string>;
  parameters: Set<string>;
}

export const facilityInputSchema = z.strictObject({ name: nameSchema, timezone: timezoneSchema });

const rangeFields = { min: z.number().nullish(), max: z.number().nullish() };
const intervalDaysSchema = createIntegerSchema(1, 3650).nullish();

const userSchema = z.strictObject({
  username: nameSchema,
  displayName: nameSchema,
  roles: z.array(nameSchema).optional(),
  permissions: z.array(createEnumSchema(PERMISSIONS), "is required"),
});

const parameterSchema = z
  .strictObject({
    name: nameSchema,
    unit: textSchema,
    ...rangeFields,
    decimals: createIntegerSchema(0, 6),
    measurementType: createEnumSchema(MEASUREMENT_TYPES).nullish(),
  })
  .check(createRowCheck(checkParameter));

const checklistItemSchema = z
  .strictObject({
    label: nameSchema,
    kind: createEnumSchema(CHECKLIST_ITEM_KINDS),
    unit: nameSchema.nullish(),
    choices: z.array(nameSchema).nullish(),
    required: z.boolean().optional(),
    expectedValue: z.union([z.boolean(), nameSchema]).nullish(),
    ...rangeFields,
  })
  .check(createRowCheck(checkChecklistItem));

const criterionSchema = z.strictObject({
  label: nameSchema,
  weight: z.number("must be a number from 0 to 1000").min(0).max(1000).optional(),
});

const protocolSchema = z
  .strictObject({
    name: nameSchema,
    scaleMin: createIntegerSchema(-100, 100),
    scaleMax: createIntegerSchema(-100, 100),
    scoreDirection: createEnumSchema(SCORE_DIRECTIONS).optional(),
    scoreLabels: z.array(textSchema).nullish(),
    intervalDays: intervalDaysSchema,
    criteria: z
      .array(criterionSchema, `must have 1 to ${MAX_CRITERION_COUNT} criteria`)
      .min(1)
      .max(MAX_CRITERION_COUNT)
      .check(createUniquenessCheck("label")),
  })
  .check(createRowCheck(checkProtocol));

function createSectionSchema<Row extends z.ZodType>(rowSchema: Row, ...keyFields: string[]) {
  return z
    .array(rowSchema)
    .check(createUniquenessCheck(...keyFields))
    .optional();
}

function createConfigurationSchema(knownKeys: KnownKeys) {
  const enclosureReference = createReferenceSchema("enclosures", knownKeys.enclosures);

  const enclosureSchema = z.strictObject({
    name: nameSchema,
    previousName: nameSchema.nullish(),
    type: createEnumSchema(ENCLOSURE_TYPES).optional(),
    habitat: createEnumSchema(HABITATS).nullish(),
    sortOrder: createIntegerSchema(0, 1_000_000).optional(),
    assignedUsers: z.array(createReferenceSchema("users", knownKeys.users)).optional(),
  });

  const animalSchema = z
    .strictObject({
      identifier: nameSchema,
      enclosure: enclosureReference,
      taxon: nameSchema,
      commonName: nameSchema.nullish(),
      isGroup: z.boolean().optional(),
      count: createIntegerSchema(0, 1_000_000_000).optional(),
    })
    .check(createRowCheck(checkAnimal));

  const rangeSchema = z
    .strictObject({
      enclosure: enclosureReference,
      parameter: createReferenceSchema("parameters", knownKeys.parameters),
      ...rangeFields,
      intervalDays: intervalDaysSchema,
    })
    .check(createRowCheck(checkRange));

  const checklistSchema = z.strictObject({
    name: nameSchema,
    enclosures: z.union(
      [z.literal("all"), z.array(enclosureReference)],
      'must list enclosures, or be "all"',
    ),
    weekdays: z.array(createIntegerSchema(1, 7)).min(1).nullish(),
    items: z.array(checklistItemSchema).min(1).check(createUniquenessCheck("label")),
  });

  return z.strictObject({
    facility: facilityInputSchema.optional(),
    users: createSectionSchema(userSchema, "username"),
    enclosures: createSectionSchema(enclosureSchema, "name"),
    animals: createSectionSchema(animalSchema, "identifier"),
    parameters: createSectionSchema(parameterSchema, "name"),
    ranges: createSectionSchema(rangeSchema, "enclosure", "parameter"),
    checklists: createSectionSchema(checklistSchema, "name"),
    protocols: createSectionSchema(protocolSchema, "name"),
  });
}

type ConfigurationSchema = ReturnType<typeof createConfigurationSchema>;

/** The JSON document. An omitted section or field keeps what is stored; null clears a field. */
export type ConfigurationInput = z.input<ConfigurationSchema>;
export type Configuration = z.output<ConfigurationSchema>;
export type Section = Exclude<keyof Configuration, "facility">;

export function parseConfiguration(
  document: unknown,
  knownKeys: KnownKeys,
): z.ZodSafeParseResult<Configuration> {
  return createConfigurationSchema(knownKeys).safeParse(document);
}
