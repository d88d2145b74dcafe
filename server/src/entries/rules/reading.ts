import type { Problem } from "../../openapi/problem-schema.js";
import type { Definitions } from "../definitions.js";
import type { WaterReading } from "../schemas.js";
import { rejectField, rejectReference } from "./problems.js";

/** Bounds are inclusive, but `<x` lies below a minimum of x, and `>x` above a maximum of x. */
export function isReadingOutOfRange({
  value,
  qualifier,
  rangeMin,
  rangeMax,
}: WaterReading): boolean {
  const isAbove = rangeMax !== null && (qualifier === ">" ? value >= rangeMax : value > rangeMax);
  const isBelow = rangeMin !== null && (qualifier === "<" ? value <= rangeMin : value < rangeMin);
  return isAbove || isBelow;
}

/** Validates the reading against the range that it carries, since the configured one can have changed. */
export function checkReading(reading: WaterReading, definitions: Definitions): Problem | null {
  const { enclosureId, parameterId, rangeMin, rangeMax, value, note, isVoid } = reading;
  if (!definitions.enclosureIds.has(enclosureId))
    return rejectReference("enclosureId", enclosureId);
  if (!definitions.parameterIds.has(parameterId))
    return rejectReference("parameterId", parameterId);
  if (rangeMin !== null && rangeMax !== null && rangeMin > rangeMax) {
    return rejectField("rangeMin", `${rangeMin} must not be greater than rangeMax (${rangeMax})`);
  }
  if (isReadingOutOfRange(reading) && !isVoid && !note?.trim()) {
    return rejectField("note", `is required, because value (${value}) is out of range`);
  }
  return null;
}
