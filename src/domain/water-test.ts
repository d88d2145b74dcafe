import type { WaterReading } from "@/domain/entries";
import {
  parseNumberInput,
  type DecimalSeparator,
  type InvalidNumberReason,
  type Measurement,
} from "@/domain/number-input";
import { getRangeStatus, isOutOfRange, type RangeStatus } from "@/domain/range";
import type { Enclosure, Reference } from "@/domain/reference";
import {
  listSampleParameters,
  type SeriesId,
  type TestedParameter,
} from "@/domain/tested-parameters";
import { isTooLong, MAX_NOTE_LENGTH } from "@/domain/text-limits";

/** One reading, as typed. */
export interface CellDraft {
  text?: string;
  note?: string;
}

export interface SampleTime {
  /** Epoch milliseconds. */
  sampledAt: number;
  /** False for the default, which is the moment that the first value was typed. */
  isChosen: boolean;
}

/** The unsaved readings of one enclosure. */
export interface SampleDraft {
  time?: SampleTime | null;
  /** Keyed by parameter id. */
  cells?: Record<string, CellDraft | undefined>;
}

/** One draft serves the phone form and the grid, so a change of layout loses nothing. */
export interface WaterDraft {
  /** Keyed by enclosure id. */
  samples: Record<string, SampleDraft | undefined>;
}

export type CellEvaluation =
  | { status: "empty" }
  | { status: "invalid"; reason: InvalidNumberReason }
  | { status: RangeStatus; measurement: Measurement };

export type CellProblem = "invalidNumber" | "missingNote" | "missingValue" | "noteTooLong";

export interface EnteredCell {
  enclosure: Enclosure;
  parameter: TestedParameter;
  /** Null unless the text is a valid number. */
  measurement: Measurement | null;
  note: string;
  problem: CellProblem | null;
}

export function isBlank(text: string | undefined): boolean {
  return !text?.trim();
}

export function hasValues(sample: SampleDraft | undefined): boolean {
  return Object.values(sample?.cells ?? {}).some((cell) => !isBlank(cell?.text));
}

export function isSampleEmpty(sample: SampleDraft | undefined): boolean {
  return Object.values(sample?.cells ?? {}).every(
    (cell) => isBlank(cell?.text) && isBlank(cell?.note),
  );
}

export function listEnteredParameterIds(sample: SampleDraft | undefined): string[] {
  return Object.keys(sample?.cells ?? {});
}

/** `enclosures`, then any others that have unsaved input, including archived ones. */
export function includeDraftEnclosures(
  enclosures: Enclosure[],
  samples: WaterDraft["samples"],
  { enclosuresById }: Pick<Reference, "enclosuresById">,
): Enclosure[] {
  const listedIds = new Set(enclosures.map(({ id }) => id));
  const draftEnclosures = Object.keys(samples)
    .filter((id) => !listedIds.has(id) && !isSampleEmpty(samples[id]))
    .flatMap((id) => enclosuresById.get(id) ?? []);
  // The same array keeps the callers' memoized queries valid while the draft changes.
  return draftEnclosures.length === 0 ? enclosures : [...enclosures, ...draftEnclosures];
}

/** Null means now. A default time lapses when the values that fixed it are cleared. */
export function getSampledAt(sample: SampleDraft | undefined): number | null {
  return sample?.time && (sample.time.isChosen || hasValues(sample)) ? sample.time.sampledAt : null;
}

export function evaluateCell(
  text: string,
  parameter: Pick<TestedParameter, "decimals" | "min" | "max">,
  decimalSeparator: DecimalSeparator,
): CellEvaluation {
  const result = parseNumberInput(text, { decimals: parameter.decimals, decimalSeparator });
  if (result.status !== "valid") return result;
  const measurement = { value: result.value, qualifier: result.qualifier };
  return { status: getRangeStatus(measurement, parameter), measurement };
}

export function isFlagged({ status }: CellEvaluation): boolean {
  return status === "above" || status === "below";
}

export function getCellProblem(evaluation: CellEvaluation, note: string): CellProblem | null {
  if (evaluation.status === "empty") return "missingValue";
  if (evaluation.status === "invalid") return "invalidNumber";
  if (isTooLong(note, MAX_NOTE_LENGTH)) return "noteTooLong";
  return isFlagged(evaluation) && isBlank(note) ? "missingNote" : null;
}

interface EvaluationContext {
  reference: Pick<Reference, "parameters" | "parametersById">;
  decimalSeparator: DecimalSeparator;
  hasAttachments: (seriesId: SeriesId) => boolean;
}

/** The cells of `enclosures` that hold a value, a note or an attachment, in display order. */
export function listEnteredCells(
  samples: WaterDraft["samples"],
  enclosures: Enclosure[],
  { reference, decimalSeparator, hasAttachments }: EvaluationContext,
): EnteredCell[] {
  return enclosures.flatMap((enclosure) => {
    const cells = samples[enclosure.id]?.cells;
    if (!cells) return [];
    return listSampleParameters(enclosure, Object.keys(cells), reference).flatMap((parameter) => {
      const cell = cells[parameter.id];
      if (!cell) return [];
      const { text = "", note = "" } = cell;
      const seriesId = { enclosureId: enclosure.id, parameterId: parameter.id };
      if (isBlank(text) && isBlank(note) && !hasAttachments(seriesId)) return [];

      const evaluation = evaluateCell(text, parameter, decimalSeparator);
      const measurement = "measurement" in evaluation ? evaluation.measurement : null;
      return { enclosure, parameter, measurement, note, problem: getCellProblem(evaluation, note) };
    });
  });
}

type ReadyCell = EnteredCell & { measurement: Measurement };

export function isReadyToSave(cell: EnteredCell): cell is ReadyCell {
  return cell.measurement !== null && cell.problem === null;
}

interface ReadingDetails {
  id: string;
  userId: string;
  /** Epoch milliseconds, like `sampledAt`. */
  recordedAt: number;
  sampledAt: number | null;
}

export function createReading(
  { enclosure, parameter, measurement, note }: ReadyCell,
  { id, userId, recordedAt, sampledAt }: ReadingDetails,
): WaterReading {
  return {
    kind: "reading",
    id,
    userId,
    recordedAt: new Date(recordedAt).toISOString(),
    // A clock correction after the first keystroke can leave the sample time in the future.
    sampledAt: new Date(Math.min(sampledAt ?? recordedAt, recordedAt)).toISOString(),
    enclosureId: enclosure.id,
    parameterId: parameter.id,
    ...measurement,
    rangeMin: parameter.min,
    rangeMax: parameter.max,
    outOfRange: isOutOfRange(measurement, parameter),
    note: note.trim() || null,
    rootEntryId: null,
    correctionReason: null,
    isVoid: false,
  };
}
