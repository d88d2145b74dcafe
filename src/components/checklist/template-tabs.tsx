import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { SegmentedControl } from "@/components/ui/segmented-control";
import type { ChecklistTemplate } from "@/domain/reference";
import type { ProgressByTemplateId } from "@/hooks/checklist/use-template-progress";

interface TemplateTabsProps {
  templates: ChecklistTemplate[];
  progressByTemplateId: ProgressByTemplateId;
  selectedId: string;
  onSelect: (templateId: string) => void;
}

/** The grid shows one template at a time, so each tab says how much of its template is saved. */
export function TemplateTabs({
  templates,
  progressByTemplateId,
  selectedId,
  onSelect,
}: TemplateTabsProps): ReactElement {
  const { t } = useTranslation();

  function getLabel({ id, name }: ChecklistTemplate): string {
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

const styles = StyleSheet.create({ scroller: { flexGrow: 0, flexShrink: 0 } });
