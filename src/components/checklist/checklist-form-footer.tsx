import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SaveFooter } from "@/components/forms/save-footer";
import { findFirstUnfinished, listEnclosuresAfter } from "@/domain/checklist";
import type { ChecklistEditor } from "@/hooks/checklist/use-checklist-editor";
import { useChecklistRound } from "@/hooks/checklist/use-checklist-round";
import { useChecklistSave } from "@/hooks/checklist/use-checklist-save";
import { useScopeOfEnclosure } from "@/hooks/checklist/use-scope-of-enclosure";
import { useGoBack } from "@/hooks/use-go-back";
import { useToast } from "@/hooks/use-toast";

interface ChecklistFormFooterProps {
  editor: ChecklistEditor;
  enclosureId: string;
}

/** Bounds the read behind the offer of the next enclosure, in a round of all exhibits. */
const MAX_CANDIDATE_COUNT = 30;

export function ChecklistFormFooter({
  editor,
  enclosureId,
}: ChecklistFormFooterProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useToast();
  const { date, draft } = editor;
  const { label, hint, isDisabled, save } = useChecklistSave(editor);
  const { enclosures } = useScopeOfEnclosure(enclosureId);
  const candidates = listEnclosuresAfter(enclosures, enclosureId).slice(0, MAX_CANDIDATE_COUNT);
  const { rows } = useChecklistRound(candidates, date);

  async function saveAndLeave(): Promise<void> {
    if (!(await save())) return;
    const next = findFirstUnfinished(rows)?.enclosure;
    goBack();
    showToast({
      message: t("common.savedOnDevice"),
      action: next && {
        label: t("checklist.next", { name: next.name }),
        onPress: () =>
          router.navigate({
            pathname: "/checklists/[enclosureId]",
            params: { enclosureId: next.id, date },
          }),
      },
    });
  }

  return (
    <SaveFooter
      label={label}
      hint={hint}
      isDisabled={isDisabled}
      isSaving={draft.isSaving}
      hasSaveFailed={draft.hasSaveFailed}
      onSave={() => void saveAndLeave()}
    />
  );
}
