import { useDeferredValue, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { SegmentedControl } from "@/components/ui/segmented-control";
import { radii } from "@/constants/layout";
import type { ChecklistTemplate } from "@/domain/reference";
import type { ChecklistEditor } from "@/hooks/checklist/use-checklist-editor";
import { useEditedTemplateIds } from "@/hooks/checklist/use-edited-template-ids";
import { useTemplateProgress } from "@/hooks/checklist/use-template-progress";

interface TemplateTabsProps {
  editor: ChecklistEditor;
  templates: ChecklistTemplate[];
  selectedId: string;
  onSelect: (templateId: string) => void;
}

/** The grid shows one template at a time, so each tab says whether and how much of its template is saved. */
export function TemplateTabs({
  editor,
  templates,
  selectedId,
  onSelect,
}: TemplateTabsProps): ReactElement {
  const { t } = useTranslation();
  const editedTemplateIds = useEditedTemplateIds(editor, templates);
  // Deferred, so that the count over all rows is read after the answers of the visible ones.
  const progressByTemplateId = useTemplateProgress(
    useDeferredValue(templates),
    useDeferredValue(editor.enclosures),
    editor.date,
  );

  function getLabel({ id, name }: ChecklistTemplate): string {
    if (editedTemplateIds.includes(id)) return `${name} · ${t("common.notSaved")}`;
    const { doneCount, requiredCount = 0 } = progressByTemplateId[id] ?? {};
    return requiredCount > 0 ? `${name} · ${doneCount}/${requiredCount}` : name;
  }

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <SegmentedControl
        isCompact
        label={t("checklist.grid.template")}
        options={templates.map((template) => ({ value: template.id, label: getLabel(template) }))}
        value={selectedId}
        onChange={onSelect}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The radius rounds the edge at which overflowing tabs are clipped.
  scroller: { flexGrow: 0, flexShrink: 0, borderRadius: radii.input },
});
