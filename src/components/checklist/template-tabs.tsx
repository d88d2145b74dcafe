import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { SegmentedControl } from "@/components/ui/segmented-control";
import { calculateSavedProgress, sumProgress } from "@/domain/checklist";
import type { ChecklistTemplate } from "@/domain/reference";
import type { ChecklistEditor } from "@/hooks/checklist/use-checklist-editor";

interface TemplateTabsProps {
  editor: ChecklistEditor;
  templates: ChecklistTemplate[];
  selectedId: string;
  onSelect: (templateId: string) => void;
}

/** The grid shows one template at a time, so each tab says how much of its template is saved. */
export function TemplateTabs({
  editor: { answers, enclosures },
  templates,
  selectedId,
  onSelect,
}: TemplateTabsProps): ReactElement {
  const { t } = useTranslation();
  const visibleIds = new Set(enclosures.map(({ id }) => id));

  function getLabel({ name, items, enclosureIds }: ChecklistTemplate): string {
    const { doneCount, requiredCount } = sumProgress(
      enclosureIds
        .filter((id) => visibleIds.has(id))
        .map((id) => calculateSavedProgress(items, answers[id])),
    );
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

const styles = StyleSheet.create({ scroller: { flexGrow: 0, flexShrink: 0 } });
