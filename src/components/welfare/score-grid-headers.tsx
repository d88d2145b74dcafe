import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { AnimalThumbnail } from "@/components/welfare/animal-thumbnail";
import { spacing } from "@/constants/layout";
import type { WelfareCriterion } from "@/domain/reference";
import { useReference } from "@/hooks/session/use-reference";
import { useIsTablet } from "@/hooks/use-is-tablet";
import type { AssessmentForm } from "@/hooks/welfare/use-assessment-form";
import { useAnimalTotal } from "@/hooks/welfare/use-score-cell";
import type { WelfareText } from "@/hooks/welfare/use-welfare-text";

interface AnimalRowHeaderProps {
  form: AssessmentForm;
  animalId: string;
  text: WelfareText;
}

export function AnimalRowHeader({ form, animalId, text }: AnimalRowHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const animal = useReference().animalsById.get(animalId);
  const total = useAnimalTotal(form, animalId);
  const identifier = text.getIdentifier(animalId);
  const groupSize = animal?.isGroup && t("welfare.groupOf", { count: animal.count });
  const caption = isTablet && animal ? text.describeSpecies(animal) : groupSize;
  const totalText = text.formatTotal(total);
  const accessibleName =
    total === null
      ? t("welfare.group.rowWithoutTotal", { identifier })
      : t("welfare.group.rowTotal", { identifier, total: totalText });
  return (
    <View accessible role="group" aria-label={accessibleName} style={styles.rowHeader}>
      {isTablet && <AnimalThumbnail animalId={animalId} size={36} />}
      <View style={styles.names}>
        <AppText
          variant="bodyStrong"
          numberOfLines={caption ? 1 : 2}
          ellipsizeMode="middle"
          adjustsFontSizeToFit
          minimumFontScale={0.75}
        >
          {identifier}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {caption}
          </AppText>
        ) : null}
      </View>
      <AppText variant="value" color={total === null ? "textSecondary" : "accent"}>
        {totalText}
      </AppText>
    </View>
  );
}

export function CriterionHeader({
  criterion,
  onPress,
}: {
  criterion: WelfareCriterion;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  return (
    <Touchable
      aria-label={t("welfare.applyToAll.label", { criterion: criterion.label })}
      onPress={onPress}
      style={styles.columnHeader}
    >
      <AppText
        variant="captionStrong"
        align="center"
        numberOfLines={2}
        style={!isTablet && styles.smallText}
      >
        {criterion.label}
      </AppText>
      <AppText
        variant="captionStrong"
        color="accent"
        align="center"
        numberOfLines={1}
        style={styles.smallText}
      >
        {t("welfare.applyToAll.action")}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  rowHeader: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  names: { flex: 1 },
  columnHeader: {
    flex: 1,
    justifyContent: "flex-end",
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
  smallText: { fontSize: 12, lineHeight: 15 },
});
