import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { ErrorMessage } from "@/components/ui/status-message";
import { TabScreen } from "@/components/ui/tab-screen";
import { spacing } from "@/constants/layout";

interface FailureScreenProps {
  title: string;
  message: string;
  retryLabel: string;
  onRetry: () => void;
  onSignOut: () => void;
}

/** Replaces the whole app. It uses neither the navigator nor the database. */
export function FailureScreen({
  title,
  message,
  retryLabel,
  onRetry,
  onSignOut,
}: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen>
      <View style={styles.content}>
        <View>
          <ErrorMessage title={title} message={message} />
        </View>
        <View style={styles.actions}>
          <Button label={retryLabel} onPress={onRetry} />
          <Button variant="text" label={t("system.signOut")} onPress={onSignOut} />
        </View>
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
  actions: { alignSelf: "center", width: "100%", maxWidth: 320, gap: spacing.sm },
});
