import { indexById } from "../collections.js";
import type { Enclosure } from "../models/enclosure.js";
import type { EnclosureParameter, Parameter } from "../models/parameter.js";
import { toNameKey } from "../name-key.js";
import { ConfigurationError, type ConfigurationIssue } from "./configuration-error.js";
import { createIdResolver, type MergeContext, toBounds } from "./merge-context.js";
import { mergeDefinitions, type MergeResult, omitUndefined } from "./merge-definitions.js";
import { getRangeKey } from "./snapshot.js";

export function mergeParameters(context: MergeContext): MergeResult<Parameter> {
  const { facilityId, stored, configuration, shouldArchiveMissing } = context;
  return mergeDefinitions<Parameter>({
    table: "parameters",
    parentId: facilityId,
    storedRows: stored.parameters,
    inputs: configuration.parameters?.map((input) => ({
      name: input.name,
      fields: { ...input, ...toBounds(input) },
      isCompatible: (parameter) => toNameKey(parameter.unit) === toNameKey(input.unit),
      meaning: [toNameKey(input.unit)],
      getInheritedFields: ({ measurementType }) => ({ measurementType }),
    })),
    defaults: { facilityId, min: null, max: null, measurementType: null, sortOrder: 0 },
    getName: (parameter) => parameter.name,
    shouldArchiveMissing,
  });
}

export function mergeRanges(
  context: MergeContext,
  enclosures: Enclosure[],
  parameters: MergeResult<Parameter>,
): EnclosureParameter[] {
  const { facilityId, stored, configuration, shouldArchiveMissing } = context;
  const resolveEnclosureId = createIdResolver(enclosures);
  const resolveParameterId = createIdResolver(parameters.rows);

  const rangeByKey = new Map<string, EnclosureParameter>();
  // Bounds that were stated in a parameter's former unit.
  const staleKeys = new Set<string>();
  for (const storedRange of stored.ranges) {
    const successorId = parameters.successorIds.get(storedRange.parameterId);
    const range = successorId
      ? { ...storedRange, parameterId: successorId, min: null, max: null }
      : storedRange;
    rangeByKey.set(getRangeKey(range), range);
    if (successorId && (storedRange.min ?? storedRange.max) !== null) {
      staleKeys.add(getRangeKey(range));
    }
  }

  const listedKeys = new Set<string>();
  for (const input of configuration.ranges ?? []) {
    const ids = {
      enclosureId: resolveEnclosureId(input.enclosure),
      parameterId: resolveParameterId(input.parameter),
    };
    const key = getRangeKey(ids);
    const fields: Partial<EnclosureParameter> = {
      ...toBounds(input),
      intervalDays: input.intervalDays,
    };
    rangeByKey.set(key, {
      ...(rangeByKey.get(key) ?? { facilityId, ...ids, min: null, max: null, intervalDays: null }),
      ...omitUndefined(fields),
    });
    listedKeys.add(key);
    if ("min" in fields) staleKeys.delete(key);
  }

  const shouldKeepUnlisted = !(shouldArchiveMissing && configuration.ranges);
  const ranges = [...rangeByKey.values()].filter(
    (range) => shouldKeepUnlisted || listedKeys.has(getRangeKey(range)),
  );
  const staleRanges = ranges.filter((range) => staleKeys.has(getRangeKey(range)));
  const issues = describeStaleRanges(staleRanges, enclosures, parameters.listedRows);
  if (issues.length > 0) throw new ConfigurationError(issues);
  return ranges;
}

function describeStaleRanges(
  staleRanges: EnclosureParameter[],
  enclosures: Enclosure[],
  listedParameters: Parameter[],
): ConfigurationIssue[] {
  const enclosureById = indexById(enclosures);
  return staleRanges.flatMap(({ enclosureId, parameterId }) => {
    const enclosure = enclosureById.get(enclosureId);
    if (!enclosure || enclosure.isArchived) return [];
    const index = listedParameters.findIndex((parameter) => parameter.id === parameterId);
    return {
      path: ["parameters", index, "unit"],
      message: `is a new unit, so the same import must give the range of ${enclosure.name} again`,
    };
  });
}
