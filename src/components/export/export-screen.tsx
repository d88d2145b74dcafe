import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExportEnclosures } from "@/components/export/export-enclosures";
import { ExportFooter } from "@/components/export/export-footer";
import { ExportPeriodFields } from "@/components/export/export-period-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { IconBadge } from "@/components/ui/icon-badge";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { RowGroup } from "@/components/ui/row-group";
import { SectionLabel } from "@/components/ui/section-label";
import { SelectableRow } from "@/components/ui/selectable-row";
import { StackScreen } from "@/components/ui/stack-screen";
import { NoPermissionMessage } from "@/components/ui/status-message";
import type { Feature } from "@/constants/color-tokens";
import type { ExportKind } from "@/domain/record-export";
import { useExportForm } from "@/hooks/export/use-export-form";
import { usePermission, useReference } from "@/hooks/session/use-reference";

const KIND_OPTIONS: { kind: ExportKind; feature: Feature }[] = [
  { kind: "readings", feature: "water" },
  { kind: "checklists", feature: "checklist" },
  { kind: "welfare", feature: "welfare" },
  { kind: "notes", feature: "note" },
];

function ExportFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { facility } = useReference();
  const form = useExportForm();

  return (
    <FormScreen
      title={t("export.title")}
      subtitle={facility.name}
      footer={<ExportFooter form={form} />}
    >
      {form.pendingCount > 0 && (
        <NoticeBanner
          tone="warning"
          icon="cloud-upload-outline"
          title={t("export.pending.title", { count: form.pendingCount })}
          message={t("export.pending.message")}
        />
      )}

      <SectionLabel title={t("export.records")} />
      <RowGroup>
        {KIND_OPTIONS.map(({ kind, feature }) => (
          <SelectableRow
            key={kind}
            title={t(`export.kinds.${kind}.title`)}
            subtitle={t(`export.kinds.${kind}.description`)}
            leading={<IconBadge feature={feature} />}
            isSelected={kind === form.kind}
            onPress={() => form.setKind(kind)}
          />
        ))}
      </RowGroup>

      <SectionLabel title={t("export.period.title")} />
      <ExportPeriodFields form={form} />

      <SectionLabel title={t("export.enclosures.title")} />
      <ExportEnclosures selectedIds={form.enclosureIds} onChange={form.setEnclosureIds} />
    </FormScreen>
  );
}

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  if (usePermission("records.export")) return <ExportFormScreen />;
  return (
    <StackScreen title={t("export.title")}>
      <NoPermissionMessage />
    </StackScreen>
  );
}
