import { addDays, getStartOfDate, type CalendarDate } from "@/domain/facility-time";
import type { ValueRange } from "@/domain/range";
import type { Enclosure, Parameter, Reference } from "@/domain/reference";

/** A parameter as one enclosure tests it: `min` and `max` are that enclosure's range. */
export interface TestedParameter extends Parameter, ValueRange {
  intervalDays: number | null;
  /** Set when only an unsaved reading keeps the parameter in the form. */
  isRemoved?: boolean;
}

/** Identifies the readings of one parameter in one enclosure. */
export interface SeriesId {
  enclosureId: string;
  parameterId: string;
}

export function getSeriesKey({ enclosureId, parameterId }: SeriesId): string {
  return `${enclosureId}/${parameterId}`;
}

/** An enclosure without parameters of its own tests every parameter at its default range. */
export function findTestedParameter(
  enclosure: Enclosure,
  parameter: Parameter,
): TestedParameter | undefined {
  if (enclosure.parameters.length === 0) return { ...parameter, intervalDays: null };
  const settings = enclosure.parameters.find(({ parameterId }) => parameterId === parameter.id);
  return (
    settings && {
      ...parameter,
      min: settings.min,
      max: settings.max,
      intervalDays: settings.intervalDays,
    }
  );
}

/** In the facility's parameter order, without archived parameters. */
export function listTestedParameters(
  enclosure: Enclosure,
  { parameters }: Pick<Reference, "parameters">,
): TestedParameter[] {
  return parameters.flatMap((parameter) => findTestedParameter(enclosure, parameter) ?? []);
}

/**
 * Also lists the `enteredParameterIds` that the enclosure no longer tests, last and without a
 * range, so that a change of configuration hides no unsaved value.
 */
export function listSampleParameters(
  enclosure: Enclosure,
  enteredParameterIds: string[],
  reference: Pick<Reference, "parameters" | "parametersById">,
): TestedParameter[] {
  const testedParameters = listTestedParameters(enclosure, reference);
  const removedParameters = enteredParameterIds
    .filter((enteredId) => testedParameters.every(({ id }) => id !== enteredId))
    .flatMap((enteredId) => reference.parametersById.get(enteredId) ?? [])
    .map((parameter) => ({
      ...parameter,
      min: null,
      max: null,
      intervalDays: null,
      isRemoved: true,
    }));
  return [...testedParameters, ...removedParameters];
}

export function listSeriesIds(enclosure: Enclosure, reference: Reference): SeriesId[] {
  return listTestedParameters(enclosure, reference).map(({ id }) => ({
    enclosureId: enclosure.id,
    parameterId: id,
  }));
}

export type DueCheck = (intervalDays: number | null, lastSampledAt: number | undefined) => boolean;

/** Intervals count facility days: a daily test is due again from the next midnight. */
export function createDueCheck(today: CalendarDate, timezone: string): DueCheck {
  const cutoffsByInterval = new Map<number, number>();
  return (intervalDays, lastSampledAt = -Infinity) => {
    if (intervalDays === null) return false;
    const cutoff =
      cutoffsByInterval.get(intervalDays) ??
      getStartOfDate(addDays(today, 1 - intervalDays), timezone).getTime();
    cutoffsByInterval.set(intervalDays, cutoff);
    return lastSampledAt < cutoff;
  };
}
