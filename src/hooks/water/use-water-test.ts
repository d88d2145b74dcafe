import { useEffect } from "react";

import type { AttachmentTarget } from "@/domain/media";
import type { Enclosure } from "@/domain/reference";
import { getSeriesKey, type SeriesId } from "@/domain/tested-parameters";
import {
  createReading,
  getSampledAt,
  hasValues,
  isReadyToSave,
  isSampleEmpty,
  listEnteredCells,
  type EnteredCell,
  type WaterDraft,
} from "@/domain/water-test";
import { useDraftForm, type DraftForm } from "@/hooks/forms/use-draft-form";
import { useDraftAttachmentCounts } from "@/hooks/media/use-attachments";
import { useReference } from "@/hooks/session/use-reference";
import { useSession } from "@/hooks/session/use-session";
import { useAppServices } from "@/hooks/use-app-services";
import { useFormatters } from "@/hooks/use-formatters";
import { useReadingsSavedNotice } from "@/hooks/water/use-readings-saved-notice";
import { WATER_DRAFT_KEY } from "@/hooks/water/use-water-draft";
import type { Formatters } from "@/utils/formatters";

type Samples = WaterDraft["samples"];

export interface WaterTest {
  draft: DraftForm<WaterDraft>;
  /** Shared, because a grid mounts too many cells for each to subscribe to locale and clock. */
  formatters: Formatters;
  setText(seriesId: SeriesId, text: string): void;
  setNote(seriesId: SeriesId, note: string): void;
  chooseSampleTime(enclosureIds: string[], sampledAt: number): void;
  getAttachmentTarget(seriesId: SeriesId): AttachmentTarget;
  hasAttachments(seriesId: SeriesId): boolean;
  listCells(samples: Samples, enclosures: Enclosure[]): EnteredCell[];
  /** Saves the readings of `enclosures` and keeps the rest of the draft. False if nothing was saved. */
  saveReadings(enclosures: Enclosure[]): Promise<boolean>;
  discardReadings(enclosures: Enclosure[]): Promise<void>;
}

function isDraftEmpty({ samples }: WaterDraft): boolean {
  return Object.values(samples).every(isSampleEmpty);
}

function omitSamples(samples: Samples, enclosures: Enclosure[]): Samples {
  const omittedIds = new Set(enclosures.map(({ id }) => id));
  return Object.fromEntries(Object.entries(samples).filter(([id]) => !omittedIds.has(id)));
}

/**
 * The water test of the phone form and the tablet grid. It subscribes to no value, so that a
 * keystroke re-renders only the components that watch the edited cell.
 */
export function useWaterTest(): WaterTest {
  const { clock } = useAppServices();
  const { userId } = useSession();
  const reference = useReference();
  const formatters = useFormatters();
  const { decimalSeparator } = formatters;
  const showSavedNotice = useReadingsSavedNotice();
  const draft = useDraftForm<WaterDraft>({
    draftKey: WATER_DRAFT_KEY,
    defaultValues: { samples: {} },
    isEmpty: isDraftEmpty,
  });
  const attachmentCounts = useDraftAttachmentCounts(WATER_DRAFT_KEY);
  const { form, status } = draft;

  // A time that an earlier visit chose for a sample without values must not date this visit's test.
  useEffect(() => {
    if (status !== "ready") return;
    for (const [enclosureId, sample] of Object.entries(form.getValues("samples"))) {
      if (sample?.time && !hasValues(sample)) form.setValue(`samples.${enclosureId}.time`, null);
    }
  }, [form, status]);

  const getReadingId = (seriesId: SeriesId) => draft.getEntryId(getSeriesKey(seriesId));
  const getCellReadingId = ({ enclosure, parameter }: EnteredCell) =>
    getReadingId({ enclosureId: enclosure.id, parameterId: parameter.id });
  const hasAttachments = (seriesId: SeriesId) =>
    attachmentCounts.size > 0 && attachmentCounts.has(getReadingId(seriesId));
  const listCells = (samples: Samples, enclosures: Enclosure[]) =>
    listEnteredCells(samples, enclosures, { reference, decimalSeparator, hasAttachments });

  function setText({ enclosureId, parameterId }: SeriesId, text: string): void {
    // The first value fixes the time, so that a draft saved hours later keeps its sample time.
    if (getSampledAt(form.getValues(`samples.${enclosureId}`)) === null) {
      form.setValue(`samples.${enclosureId}.time`, { sampledAt: clock.now(), isChosen: false });
    }
    form.setValue(`samples.${enclosureId}.cells.${parameterId}.text`, text);
  }

  function chooseSampleTime(enclosureIds: string[], sampledAt: number): void {
    const samples = { ...form.getValues("samples") };
    for (const id of enclosureIds)
      samples[id] = { ...samples[id], time: { sampledAt, isChosen: true } };
    form.reset({ samples });
  }

  async function saveReadings(enclosures: Enclosure[]): Promise<boolean> {
    const samples = form.getValues("samples");
    const cells = listCells(samples, enclosures);
    if (!cells.every(isReadyToSave)) return false;

    const recordedAt = clock.now();
    const readings = cells.map((cell) =>
      createReading(cell, {
        id: getCellReadingId(cell),
        userId,
        recordedAt,
        sampledAt: getSampledAt(samples[cell.enclosure.id]),
      }),
    );
    if (!(await draft.save(readings, { samples: omitSamples(samples, enclosures) }))) return false;
    // A value typed during the save belongs to the saved sample, whose time left the draft with it.
    for (const { id } of enclosures) {
      const keptSample = form.getValues(`samples.${id}`);
      if (hasValues(keptSample) && !keptSample?.time) {
        form.setValue(`samples.${id}.time`, samples[id]?.time);
      }
    }
    showSavedNotice(readings);
    return true;
  }

  function discardReadings(enclosures: Enclosure[]): Promise<void> {
    const samples = form.getValues("samples");
    return draft.discard({
      entryIds: listCells(samples, enclosures).map(getCellReadingId),
      remainingValues: { samples: omitSamples(samples, enclosures) },
    });
  }

  return {
    draft,
    formatters,
    setText,
    setNote: ({ enclosureId, parameterId }, note) =>
      form.setValue(`samples.${enclosureId}.cells.${parameterId}.note`, note),
    chooseSampleTime,
    getAttachmentTarget: (seriesId) => ({
      parentType: "reading",
      parentId: getReadingId(seriesId),
      draftKey: WATER_DRAFT_KEY,
    }),
    hasAttachments,
    listCells,
    saveReadings,
    discardReadings,
  };
}
