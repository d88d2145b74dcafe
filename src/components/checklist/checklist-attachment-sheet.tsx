import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import type { ChecklistCellAddress } from "@/domain/checklist-draft";
import { getCellAttachments } from "@/hooks/checklist/cell-attachments";
import type { ChecklistEditor } from "@/hooks/checklist/use-checklist-editor";
import { useMediaOverlay } from "@/hooks/media/use-media-overlay";

interface ChecklistAttachmentSheetProps {
  editor: ChecklistEditor;
  cells: ChecklistCellAddress[];
  isOpen: boolean;
  onClose: () => void;
}

/** Asks which item an attachment belongs to, then offers its sources. */
export function ChecklistAttachmentSheet({
  editor,
  cells,
  isOpen,
  onClose,
}: ChecklistAttachmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const overlay$ = useMediaOverlay();

  function openSources(cell: ChecklistCellAddress): void {
    onClose();
    overlay$.sources.set({
      target: getCellAttachments(editor, cell).target,
      subject: cell.item.label,
    });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("checklist.attachments")}
      message={t("checklist.attachmentsMessage")}
    >
      <RowGroup>
        {cells.map((cell) => (
          <ListRow
            key={cell.item.id}
            title={cell.item.label}
            trailing={<Icon name="camera-plus-outline" color="accent" />}
            onPress={() => openSources(cell)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
