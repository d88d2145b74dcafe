import { useMemo, useState } from "react";

import { getTemplatesOnDate } from "@/domain/checklist";
import type { CalendarDate } from "@/domain/facility-time";
import type { ChecklistItem, ChecklistTemplate, Enclosure } from "@/domain/reference";
import { useReference } from "@/hooks/session/use-reference";

export interface ChecklistGridLayout {
  /** The templates that apply to at least one of the enclosures on this date. */
  templates: ChecklistTemplate[];
  template: ChecklistTemplate | undefined;
  selectTemplate(templateId: string): void;
  items: ChecklistItem[];
  /** The enclosures that `template` applies to come first, each group in walking order. */
  enclosures: Enclosure[];
  appliesTo(enclosureId: string): boolean;
}

export function useChecklistGrid(enclosures: Enclosure[], date: CalendarDate): ChecklistGridLayout {
  const allTemplates = useReference().templates;
  const [templateId, selectTemplate] = useState<string>();

  return useMemo(() => {
    const visibleIds = new Set(enclosures.map(({ id }) => id));
    const templates = getTemplatesOnDate(allTemplates, date).filter(({ enclosureIds }) =>
      enclosureIds.some((id) => visibleIds.has(id)),
    );
    const template = templates.find(({ id }) => id === templateId) ?? templates[0];
    const applicableIds = new Set(template?.enclosureIds);
    const appliesTo = (enclosureId: string): boolean => applicableIds.has(enclosureId);
    return {
      templates,
      template,
      selectTemplate,
      items: template?.items ?? [],
      enclosures: [
        ...enclosures.filter(({ id }) => appliesTo(id)),
        ...enclosures.filter(({ id }) => !appliesTo(id)),
      ],
      appliesTo,
    };
  }, [allTemplates, enclosures, date, templateId]);
}
