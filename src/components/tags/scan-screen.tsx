import { CameraView, type BarcodeSettings } from "expo-camera";
import { useIsFocused } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PermissionGate } from "@/components/media/permission-gate";
import { Chip } from "@/components/ui/chip";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { StackScreen } from "@/components/ui/stack-screen";
import { ErrorMessage } from "@/components/ui/status-message";
import { ARTWORK_FOREGROUND_COLOR, colorTokens } from "@/constants/color-tokens";
import { radii, spacing } from "@/constants/layout";
import { useTagScanner } from "@/hooks/tags/use-tag-scanner";

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };

function Viewfinder(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { problem, handleCode } = useTagScanner();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (isUnavailable) {
    return (
      <ErrorMessage
        title={t("media.capture.unavailableTitle")}
        message={t("media.capture.unavailableMessage")}
        onRetry={() => setIsUnavailable(false)}
      />
    );
  }
  return (
    <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
      <View style={styles.camera}>
        {isFocused && (
          <CameraView
            facing="back"
            enableTorch={isTorchOn}
            barcodeScannerSettings={BARCODE_SETTINGS}
            onBarcodeScanned={({ data }) => handleCode(data)}
            onMountError={() => setIsUnavailable(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.frame} />
        <View style={styles.torch}>
          <Chip
            tone="neutral"
            icon="flashlight"
            label={t("media.capture.torch")}
            isSelected={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      {problem ? (
        <NoticeBanner
          tone="danger"
          title={t(`enclosures.problems.${problem}.title`)}
          message={t(`enclosures.problems.${problem}.message`)}
        />
      ) : (
        <NoticeBanner
          tone="accent"
          icon="qrcode-scan"
          title={t("enclosures.scan.instruction")}
          message={t("enclosures.scan.worksOffline")}
        />
      )}
    </View>
  );
}

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen isScrollable={false} title={t("enclosures.scan.title")}>
      <PermissionGate permission="camera" message={t("enclosures.scan.permission")}>
        <Viewfinder />
      </PermissionGate>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md },
  camera: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.sheet,
    backgroundColor: colorTokens.dark.page,
  },
  torch: { position: "absolute", right: spacing.lg, bottom: spacing.sm },
  frame: {
    width: 220,
    height: 220,
    maxHeight: "80%",
    borderWidth: 3,
    borderRadius: radii.sheet,
    borderColor: ARTWORK_FOREGROUND_COLOR,
    // Dims everything outside the frame.
    boxShadow: "0 0 0 1000px rgba(0, 0, 0, 0.5)",
  },
});
