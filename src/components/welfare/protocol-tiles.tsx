import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconBadge } from "@/components/ui/icon-badge";
import { radii, spacing } from "@/constants/layout";
import type { WelfareProtocol } from "@/domain/reference";
import { useReference } from "@/hooks/session/use-reference";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

export function ProtocolTiles({
  onSelect,
}: {
  onSelect: (protocol: WelfareProtocol) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { protocols } = useReference();
  const { describeScale } = useWelfareText();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.tiles}>
      {protocols.map((protocol) => {
        const { id, name, criteria, intervalDays } = protocol;
        const facts = [
          t("welfare.criterionCount", { count: criteria.length }),
          intervalDays !== null && t("welfare.interval", { count: intervalDays }),
        ];
        return (
          <Card key={id} onPress={() => onSelect(protocol)} style={styles.tile}>
            {!isLargeText && (
              <IconBadge
                feature="welfare"
                icon={intervalDays === null ? "heart-pulse" : "calendar-heart"}
                size={48}
              />
            )}
            <View style={styles.text}>
              <AppText variant="titleSmall">{name}</AppText>
              <AppText variant="caption" color="textSecondary">
                {`${facts.filter(Boolean).join(" · ")}\n${describeScale(protocol)}`}
              </AppText>
            </View>
            <Icon name="chevron-right" color="textSecondary" />
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.md },
  tile: { flexDirection: "row", alignItems: "center", borderRadius: radii.tile },
  text: { flex: 1, gap: 2 },
});
