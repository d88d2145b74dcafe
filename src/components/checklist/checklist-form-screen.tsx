import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChecklistDateChip } from "@/components/checklist/checklist-date-chip";
import { ChecklistFormBody } from "@/components/checklist/checklist-form-body";
import { ChecklistFormFooter } from "@/components/checklist/checklist-form-footer";
import { ChecklistNotice } from "@/components/checklist/checklist-notice";
import { NoChecklistMessage } from "@/components/checklist/empty-messages";
import { EnclosureSwitcher } from "@/components/checklist/enclosure-switcher";
import { FormScreen } from "@/components/ui/form-screen";
import { IconButton } from "@/components/ui/icon-button";
import { SkeletonList } from "@/components/ui/skeleton";
import { StackScreen } from "@/components/ui/stack-screen";
import { ErrorMessage, NotFoundMessage } from "@/components/ui/status-message";
import type { Enclosure } from "@/domain/reference";
import { useChecklistDate, type ChecklistDate } from "@/hooks/checklist/use-checklist-date";
import { useChecklistEditor } from "@/hooks/checklist/use-checklist-editor";
import { useHasChecklistItems } from "@/hooks/checklist/use-has-checklist-items";
import { useReference } from "@/hooks/session/use-reference";
import { useFormatters } from "@/hooks/use-formatters";

interface DatedFormProps {
  enclosure: Enclosure;
  checklistDate: ChecklistDate;
  onSwitchEnclosure: (enclosureId: string) => void;
}

function DatedForm({ enclosure, checklistDate, onSwitchEnclosure }: DatedFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const enclosures = useMemo(() => [enclosure], [enclosure]);
  const editor = useChecklistEditor({ enclosures, checklistDate });
  const [isAttaching, setIsAttaching] = useState(false);
  const hasItems = useHasChecklistItems(editor, enclosure.id);
  const isEditable = editor.status === "ready" && hasItems && editor.readOnlyReason === null;

  return (
    <FormScreen
      title={enclosure.name}
      subtitle={`${t("checklist.subtitle")} · ${formatShortDate(editor.date)}`}
      actions={
        isEditable && (
          <IconButton
            icon="paperclip"
            label={t("checklist.attachments")}
            onPress={() => setIsAttaching(true)}
          />
        )
      }
      footer={
        isEditable && (
          <ChecklistFormFooter key={enclosure.id} editor={editor} enclosureId={enclosure.id} />
        )
      }
    >
      <EnclosureSwitcher enclosureId={enclosure.id} date={editor.date} onSelect={onSwitchEnclosure}>
        <ChecklistDateChip checklistDate={checklistDate} />
      </EnclosureSwitcher>
      {editor.status === "loading" && <SkeletonList rowCount={6} />}
      {editor.status === "error" && <ErrorMessage onRetry={editor.retry} />}
      {editor.status === "ready" && !hasItems && <NoChecklistMessage />}
      {editor.status === "ready" && hasItems && (
        <>
          <ChecklistNotice editor={editor} />
          <ChecklistFormBody
            key={enclosure.id}
            editor={editor}
            enclosureId={enclosure.id}
            isAttaching={isAttaching}
            onCloseAttachments={() => setIsAttaching(false)}
          />
        </>
      )}
    </FormScreen>
  );
}

interface ChecklistFormScreenProps {
  initialEnclosureId: string;
  initialDate?: string;
}

export function ChecklistFormScreen({
  initialEnclosureId,
  initialDate,
}: ChecklistFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const [enclosureId, setEnclosureId] = useState(initialEnclosureId);
  const checklistDate = useChecklistDate(initialDate);
  const enclosure = useReference().enclosuresById.get(enclosureId);

  if (!enclosure) {
    return (
      <StackScreen title={t("checklist.title")}>
        <NotFoundMessage />
      </StackScreen>
    );
  }
  return (
    <DatedForm
      key={checklistDate.date}
      enclosure={enclosure}
      checklistDate={checklistDate}
      onSwitchEnclosure={setEnclosureId}
    />
  );
}
