import { useMutation } from "@tanstack/react-query";
import { useLocales } from "expo-localization";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Enclosure } from "@/domain/reference";
import { useReference } from "@/hooks/session/use-reference";
import { useAppServices } from "@/hooks/use-app-services";
import { useExhibitScope, type ExhibitScopeState } from "@/hooks/use-exhibit-scope";
import {
  createTagSheetHtml,
  PAGE_DIMENSIONS,
  TAGS_PER_PAGE,
  type PaperName,
} from "@/utils/tag-sheet";
import { toggleMember } from "@/utils/toggle-member";

type TagAction = "print" | "share";

export interface TagPrinting {
  scope: ExhibitScopeState;
  selectedEnclosures: Enclosure[];
  isSelected(enclosureId: string): boolean;
  toggleEnclosure(enclosureId: string): void;
  areAllSelected: boolean;
  toggleAll(): void;
  pageCount: number;
  paperName: PaperName;
  setPaperName(paperName: PaperName): void;
  runAction(action: TagAction): void;
  runningAction: TagAction | null;
  hasFailed: boolean;
}

const LETTER_REGION_CODES = ["US", "CA", "MX", "CL", "CO", "CR", "PH", "PR"];

export function useTagPrinting(): TagPrinting {
  const { t, i18n } = useTranslation();
  const { device, reportError } = useAppServices();
  const { facility } = useReference();
  const [{ regionCode }] = useLocales();
  const scope = useExhibitScope();
  const [paperName, setPaperName] = useState<PaperName>(
    LETTER_REGION_CODES.includes(regionCode ?? "") ? "letter" : "a4",
  );
  // Until the user chooses, the selection is the whole scope, and follows a change of scope.
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string> | null>(null);
  const selectedIds = chosenIds ?? new Set(scope.enclosures.map(({ id }) => id));
  const isSelected = (enclosureId: string): boolean => selectedIds.has(enclosureId);
  const enclosures = scope.enclosures.filter(({ id }) => isSelected(id));
  const areAllSelected = enclosures.length === scope.enclosures.length;

  const output = useMutation({
    async mutationFn(action: TagAction) {
      const labels = {
        language: i18n.language,
        instruction: t("enclosures.tags.instruction"),
        holding: t("common.holding"),
      };
      const html = createTagSheetHtml({ facility, enclosures, paperName, labels });
      const uri = await device.documents.createPdf(html, PAGE_DIMENSIONS[paperName]);
      if (action === "print") return device.documents.printPdf(uri);
      return device.documents.shareFile(uri, {
        mimeType: "application/pdf",
        uniformTypeIdentifier: "com.adobe.pdf",
        title: t("enclosures.tags.title"),
      });
    },
    onError: (error) => reportError(error),
  });

  return {
    scope,
    selectedEnclosures: enclosures,
    isSelected,
    toggleEnclosure: (id) => setChosenIds(toggleMember(selectedIds, id)),
    areAllSelected,
    toggleAll: () => setChosenIds(areAllSelected ? new Set() : null),
    pageCount: Math.ceil(enclosures.length / TAGS_PER_PAGE),
    paperName,
    setPaperName,
    runAction: (action) => output.mutate(action),
    runningAction: output.isPending ? output.variables : null,
    hasFailed: output.isError,
  };
}
