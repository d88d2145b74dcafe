import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ExhibitScopeControl } from "@/components/exhibits/exhibit-scope-control";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { FieldError } from "@/components/ui/field-error";
import { FormScreen } from "@/components/ui/form-screen";
import { HabitatThumbnail } from "@/components/ui/habitat-thumbnail";
import { RowList } from "@/components/ui/row-list";
import { SectionLabel } from "@/components/ui/section-label";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SelectableRow } from "@/components/ui/selectable-row";
import { EmptyMessage } from "@/components/ui/status-message";
import { spacing } from "@/constants/layout";
import { useTagPrinting, type TagPrinting } from "@/hooks/tags/use-tag-printing";

function PrintFooter({ printing }: { printing: TagPrinting }): ReactElement {
  const { t } = useTranslation();
  const { selectedEnclosures, pageCount, runningAction, runAction, hasFailed } = printing;
  const isDisabled = selectedEnclosures.length === 0;
  const summary = `${t("enclosures.tags.tagCount", { count: selectedEnclosures.length })} · ${t("enclosures.tags.pageCount", { count: pageCount })}`;
  return (
    <>
      {hasFailed && !isDisabled ? (
        <FieldError message={t("enclosures.tags.failed")} />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center">
          {isDisabled ? t("enclosures.tags.noneSelected") : summary}
        </AppText>
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="share-variant"
          label={t("enclosures.tags.share")}
          isDisabled={isDisabled}
          isLoading={runningAction === "share"}
          onPress={() => runAction("share")}
          style={styles.button}
        />
        <Button
          icon="printer"
          label={t("enclosures.tags.print")}
          isDisabled={isDisabled}
          isLoading={runningAction === "print"}
          onPress={() => runAction("print")}
          style={styles.button}
        />
      </View>
    </>
  );
}

export function PrintTagsScreen(): ReactElement {
  const { t } = useTranslation();
  const printing = useTagPrinting();
  const { scope, areAllSelected } = printing;
  const hasEnclosures = scope.enclosures.length > 0;
  return (
    <FormScreen
      isScrollable={false}
      title={t("enclosures.tags.title")}
      subtitle={t("enclosures.tags.subtitle")}
      footer={hasEnclosures && <PrintFooter printing={printing} />}
    >
      <RowList
        header={
          <>
            {hasEnclosures && (
              <>
                <SectionLabel title={t("enclosures.tags.paper")} />
                <SegmentedControl
                  label={t("enclosures.tags.paper")}
                  options={[
                    { value: "a4", label: t("enclosures.tags.a4") },
                    { value: "letter", label: t("enclosures.tags.letter") },
                  ]}
                  value={printing.paperName}
                  onChange={printing.setPaperName}
                />
              </>
            )}
            <ExhibitScopeControl state={scope} />
          </>
        }
        sections={[
          {
            key: "enclosures",
            header: (
              <SectionLabel
                title={t("home.tabs.enclosures")}
                trailing={
                  <Chip
                    label={t(
                      areAllSelected ? "enclosures.tags.selectNone" : "enclosures.tags.selectAll",
                    )}
                    onPress={printing.toggleAll}
                  />
                }
              />
            ),
            items: scope.enclosures,
          },
        ]}
        getItemKey={({ id }) => id}
        renderItem={(enclosure) => (
          <SelectableRow
            role="checkbox"
            title={enclosure.name}
            leading={<HabitatThumbnail enclosure={enclosure} size={38} />}
            isSelected={printing.isSelected(enclosure.id)}
            onPress={() => printing.toggleEnclosure(enclosure.id)}
          />
        )}
        emptyMessage={
          <EmptyMessage
            habitat="kelp"
            title={t("home.empty.title")}
            message={t("home.empty.message")}
          />
        }
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.md },
});
