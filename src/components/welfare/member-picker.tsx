import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { FormScreen } from "@/components/ui/form-screen";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { RowList } from "@/components/ui/row-list";
import { SelectableRow } from "@/components/ui/selectable-row";
import { SkeletonList } from "@/components/ui/skeleton";
import { NotFoundMessage } from "@/components/ui/status-message";
import { AnimalThumbnail } from "@/components/welfare/animal-thumbnail";
import { WelfareStatusScreen } from "@/components/welfare/welfare-status-screen";
import { spacing } from "@/constants/layout";
import type { WelfareProtocol } from "@/domain/reference";
import type { AssessmentTarget } from "@/domain/welfare/subjects";
import { useMemberSelection } from "@/hooks/welfare/use-member-selection";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

interface MemberPickerProps {
  title: string;
  protocol: WelfareProtocol;
  target: AssessmentTarget;
  startsWithDue: boolean;
  onStart: (animalIds: string[]) => void;
}

export function MemberPicker({
  title,
  protocol,
  target,
  startsWithDue,
  onStart,
}: MemberPickerProps): ReactElement {
  const { t } = useTranslation();
  const { describeAnimal, describeSpecies } = useWelfareText();
  const {
    members,
    dueMembers,
    isLoading,
    selectedIds,
    selectedMembers,
    maxCount,
    selectOnly,
    toggleAnimal,
  } = useMemberSelection(protocol, target, startsWithDue);
  const count = selectedMembers.length;
  const isTooLarge = count > maxCount;

  if (members.length === 0 || isLoading) {
    return (
      <WelfareStatusScreen>
        {isLoading ? (
          <SkeletonList />
        ) : (
          <NotFoundMessage
            title={t("welfare.members.empty")}
            message={t("welfare.members.emptyMessage")}
          />
        )}
      </WelfareStatusScreen>
    );
  }
  return (
    <FormScreen
      title={title}
      subtitle={protocol.name}
      isScrollable={false}
      footer={
        <>
          <AppText variant="caption" color="textSecondary" align="center">
            {t(count === 0 ? "welfare.members.noneSelected" : "welfare.members.fixedHint")}
          </AppText>
          <Button
            label={t("welfare.members.start", { count })}
            isDisabled={count === 0 || isTooLarge}
            onPress={() => onStart(selectedMembers.map(({ id }) => id))}
          />
        </>
      }
    >
      {isTooLarge && (
        <NoticeBanner
          tone="danger"
          title={t("welfare.members.tooLarge", { maxCount })}
          message={t("welfare.members.tooLargeMessage", { count: count - maxCount })}
        />
      )}
      <View style={styles.shortcuts}>
        <Chip label={t("welfare.members.selectAll")} onPress={() => selectOnly(members)} />
        <Chip label={t("welfare.members.selectNone")} onPress={() => selectOnly([])} />
        {dueMembers.length > 0 && dueMembers.length < members.length && (
          <Chip
            label={t("welfare.members.selectDue", { count: dueMembers.length })}
            onPress={() => selectOnly(dueMembers)}
          />
        )}
        {isTooLarge && (
          <Chip
            tone="accent"
            label={t("welfare.members.selectFirst", { maxCount })}
            onPress={() => selectOnly(selectedMembers.slice(0, maxCount))}
          />
        )}
      </View>
      <RowList
        sections={[{ key: "members", items: members }]}
        getItemKey={({ id }) => id}
        renderItem={(animal) => (
          <SelectableRow
            role="checkbox"
            title={animal.identifier}
            subtitle={target.enclosureId ? describeSpecies(animal) : describeAnimal(animal)}
            leading={<AnimalThumbnail animalId={animal.id} size={38} />}
            isSelected={selectedIds.has(animal.id)}
            onPress={() => toggleAnimal(animal.id)}
          />
        )}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    marginVertical: -spacing.sm,
  },
});
