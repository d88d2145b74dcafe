import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { radii, spacing } from "@/constants/layout";
import type { UnionizedAmmonia } from "@/domain/sample-ammonia";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useAmmoniaText } from "@/hooks/water/use-ammonia-text";

export function AmmoniaResult({
  ammonia,
}: {
  ammonia: UnionizedAmmonia | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const text = useAmmoniaText(ammonia);
  if (!text) return null;
  return (
    <View accessible style={[styles.result, { backgroundColor: colors.accentTint }]}>
      <View style={styles.text}>
        <AppText variant="captionStrong" color="accent">
          {t("water.ammonia.title")}
        </AppText>
        <AppText variant="caption" color="accent">
          {t("water.ammonia.caption", text)}
        </AppText>
      </View>
      <AppText variant="valueLarge" color="accent">
        {text.share}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  result: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  text: { flex: 1 },
});
