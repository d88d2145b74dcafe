import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { SheetHost } from "@/components/ui/sheet-host";
import { colorTokens } from "@/constants/color-tokens";
import { spacing } from "@/constants/layout";
import { ColorSchemeContext } from "@/hooks/use-color-tokens";

interface MediaModalProps {
  title: string;
  subtitle: string;
  actions?: ReactNode;
  onClose: () => void;
  /** Set while a sheet is open. A modal takes Android’s Back button, so the sheet never gets it. */
  onCloseSheet?: () => void;
  children: ReactNode;
}

/**
 * A modal, not a route, so that it also covers a sheet that holds an attach button. It is dark in
 * both themes, so that a bright screen neither tints the picture nor reflects in tank glass.
 */
export function MediaModal({
  title,
  subtitle,
  actions,
  onClose,
  onCloseSheet,
  children,
}: MediaModalProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={title}
      animationType={isMotionReduced ? "none" : "fade"}
      backdropColor={colorTokens.dark.page}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onCloseSheet ?? onClose}
    >
      <ColorSchemeContext value="dark">
        <StatusBar style="light" />
        {/* A modal is a native window of its own, with its own gesture root and insets. */}
        <GestureHandlerRootView style={styles.page}>
          <SafeAreaProvider>
            <SheetHost>
              <SafeAreaView style={styles.page}>
                <View style={styles.header}>
                  <IconButton icon="close" label={t("common.close")} onPress={onClose} />
                  <View style={styles.titles}>
                    <AppText role="heading" variant="title" numberOfLines={1}>
                      {title}
                    </AppText>
                    <AppText variant="caption" color="textSecondary" numberOfLines={2}>
                      {subtitle}
                    </AppText>
                  </View>
                  {actions}
                </View>
                {children}
              </SafeAreaView>
            </SheetHost>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ColorSchemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colorTokens.dark.page },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
});
