import type { TFunction } from "i18next";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  type AttachmentTarget,
  findVideoRefusal,
  formatClipDuration,
  formatByteCount,
  type LibraryItem,
  MAX_VIDEO_BYTES,
  MAX_VIDEO_DURATION_MS,
  type VideoRefusal,
} from "@/domain/media";
import { reducePhoto } from "@/hooks/media/reduce-photo";
import { useSession } from "@/hooks/session/use-session";
import { useAppServices } from "@/hooks/use-app-services";
import { useToast } from "@/hooks/use-toast";

export interface ImportProblem {
  title: string;
  message: string;
}

export interface LibraryImport {
  isImporting: boolean;
  /** One for each chosen file that was not attached. */
  problems: ImportProblem[];
  importFromLibrary(): void;
}

function describeRefusal(t: TFunction, refusal: VideoRefusal): ImportProblem {
  const title = t(`media.refusal.${refusal.reason}Title`);
  switch (refusal.reason) {
    case "tooLong": {
      const duration = formatClipDuration(refusal.durationMs);
      const limit = formatClipDuration(MAX_VIDEO_DURATION_MS);
      return { title, message: t("media.refusal.tooLong", { duration, limit }) };
    }
    case "tooLarge": {
      const size = formatByteCount(refusal.bytes);
      const limit = formatByteCount(MAX_VIDEO_BYTES);
      return { title, message: t("media.refusal.tooLarge", { size, limit }) };
    }
    case "unsupported":
      return { title, message: t("media.refusal.unsupported") };
  }
}

export function useLibraryImport(target: AttachmentTarget, onImported: () => void): LibraryImport {
  const { t } = useTranslation();
  const { device, reportError } = useAppServices();
  const { media } = useSession();
  const [isImporting, setIsImporting] = useState(false);
  const [problems, setProblems] = useState<ImportProblem[]>([]);
  const showToast = useToast();
  const isMountedRef = useRef(false);
  const unsupportedProblem = describeRefusal(t, { reason: "unsupported" });

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function importItem(item: LibraryItem): Promise<ImportProblem | null> {
    const refusal = item.kind === "video" ? findVideoRefusal(item) : null;
    if (refusal) return describeRefusal(t, refusal);
    const capture =
      item.kind === "video"
        ? item
        : await reducePhoto(device.media.files, item.uri).catch(() => null);
    if (!capture) return unsupportedProblem;
    try {
      await media.addAttachment(target, capture);
      return null;
    } catch (error) {
      reportError(error);
      return { title: t("media.saveFailed.title"), message: t("media.saveFailed.message") };
    }
  }

  async function importItems(items: LibraryItem[]): Promise<void> {
    const newProblems: ImportProblem[] = [];
    // One at a time, because decoding several photos at once can exhaust a phone's memory.
    for (const item of items) {
      const problem = await importItem(item);
      if (!problem) continue;
      newProblems.push(problem);
      // `item.uri` is the picker's own copy, and that of a refused video can be gigabytes.
      await device.media.files.deleteTemporaryFile(item.uri).catch(reportError);
    }
    if (!isMountedRef.current) {
      // The sheet was closed meanwhile, and `onImported` would close the next one.
      const [problem] = newProblems;
      if (problem) showToast({ tone: "danger", message: problem.title, detail: problem.message });
      return;
    }
    setProblems(newProblems);
    if (items.length > 0 && newProblems.length === 0) onImported();
  }

  function importFromLibrary(): void {
    setProblems([]);
    setIsImporting(true);
    void device.media
      .pickFromLibrary()
      .then(importItems, () => setProblems([unsupportedProblem]))
      .finally(() => setIsImporting(false));
  }

  return { isImporting, problems, importFromLibrary };
}
