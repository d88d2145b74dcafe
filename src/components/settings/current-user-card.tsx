import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { spacing } from "@/constants/layout";
import { useReference } from "@/hooks/session/use-reference";

export function CurrentUserCard(): ReactElement {
  const { facility, user } = useReference();
  const details = [user.roles.join(", "), facility.name].filter(Boolean).join(" · ");
  return (
    <Card accessible style={styles.card}>
      <Avatar name={user.displayName} size={60} />
      <View style={styles.text}>
        <AppText variant="title">{user.displayName}</AppText>
        <AppText color="textSecondary">{details}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  text: { flex: 1, gap: 2 },
});
