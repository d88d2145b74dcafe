import { toNameKey } from "../name-key.js";
import type { ReportIssue, UncheckedRow } from "./field-schemas.js";

const MAX_SCORE_COUNT = 21;

export const ZERO_WEIGHTS_MESSAGE = "weights must not sum to 0";

export function checkRange({ min, max }: UncheckedRow, report: ReportIssue): void {
  if (typeof min === "number" && typeof max === "number" && min > max) {
    report("min", `min (${min}) must not be above max (${max})`);
  }
}

export function checkAnimal({ isGroup, count }: UncheckedRow, report: ReportIssue): void {
  if (isGroup === false && typeof count === "number" && count > 1) {
    report("count", "must be 1 for an animal that is not a group");
  }
}

export function checkParameter(row: UncheckedRow, report: ReportIssue): void {
  checkRange(row, report);
  if (row.measurementType === "temperature" && row.unit !== "°C" && row.unit !== "°F") {
    report("unit", "must be °C or °F for the measurement type temperature");
  }
}

export function checkChecklistItem(row: UncheckedRow, report: ReportIssue): void {
  const { kind, choices, expectedValue } = row;
  if (kind === "number") checkRange(row, report);
  if (kind === "bool" || kind === "text" || kind === "choice") {
    for (const field of ["min", "max"].filter((name) => row[name] != null)) {
      report(field, "applies only to items of the kind number");
    }
  }

  if (kind === "choice") {
    const keys = Array.isArray(choices) ? choices.map((choice) => toNameKey(String(choice))) : [];
    if (keys.length < 2 || new Set(keys).size < keys.length) {
      report("choices", "must list at least 2 choices, each once");
    } else if (expectedValue != null && !(choices as unknown[]).includes(expectedValue)) {
      report("expectedValue", "must be one of the item's choices");
    }
  } else if (kind === "bool" || kind === "number" || kind === "text") {
    if (choices != null) report("choices", "applies only to items of the kind choice");
    if (expectedValue == null) return;
    if (kind !== "bool") report("expectedValue", "applies only to yes/no and choice items");
    else if (typeof expectedValue !== "boolean") report("expectedValue", "must be yes or no");
  }
}

export function checkProtocol(row: UncheckedRow, report: ReportIssue): void {
  const { scaleMin, scaleMax, scoreLabels, criteria } = row;
  if (Array.isArray(criteria) && criteria.length > 0) {
    const weights = (criteria as (UncheckedRow | null)[]).map((criterion) => criterion?.weight);
    if (weights.every((weight) => weight === 0)) report("criteria", ZERO_WEIGHTS_MESSAGE);
  }

  if (typeof scaleMin !== "number" || typeof scaleMax !== "number") return;
  const scoreCount = scaleMax - scaleMin + 1;
  if (scaleMax <= scaleMin) {
    report("scaleMax", `scaleMax (${scaleMax}) must be greater than scaleMin (${scaleMin})`);
  } else if (scoreCount > MAX_SCORE_COUNT) {
    report("scaleMax", `gives ${scoreCount} scores, but the limit is ${MAX_SCORE_COUNT}`);
  } else if (Array.isArray(scoreLabels) && scoreLabels.length !== scoreCount) {
    report("scoreLabels", `must have ${scoreCount} labels, one per score from the lowest`);
  }
}
