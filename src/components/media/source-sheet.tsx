import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AttachmentStrip } from "@/components/media/attachment-strip";
import { mediaKindIcons } from "@/components/media/media-icons";
import { AppText } from "@/components/ui/app-text";
import { IconBadge } from "@/components/ui/icon-badge";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { Sheet } from "@/components/ui/sheet";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icons";
import { radii, spacing } from "@/constants/layout";
import type { MediaKind } from "@/domain/media";
import { useLibraryImport } from "@/hooks/media/use-library-import";
import type { AttachRequest } from "@/hooks/media/use-media-overlay";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useIsLargeText } from "@/hooks/use-is-large-text";

type Source = MediaKind | "library";

const SOURCES: Source[] = ["photo", "video", "audio", "library"];
const SOURCE_ICONS: Record<Source, IconName> = { ...mediaKindIcons, library: "image-multiple" };

interface SourceTileProps {
  source: Source;
  isDisabled: boolean;
  onPress: () => void;
}

function SourceTile({ source, isDisabled, onPress }: SourceTileProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.tile,
        {
          flexBasis: isLargeText ? "100%" : "40%",
          backgroundColor: colors.page,
          borderColor: colors.border,
        },
        isDisabled && styles.disabled,
      ]}
    >
      <IconBadge tone="accent" icon={SOURCE_ICONS[source]} size={42} />
      <View>
        <AppText variant="heading">{t(`media.sources.${source}`)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`media.sources.${source}Hint`)}
        </AppText>
      </View>
    </Touchable>
  );
}

interface SourceSheetProps extends AttachRequest {
  onCapture: (kind: MediaKind) => void;
  onClose: () => void;
}

export function SourceSheet({
  target,
  subject,
  onCapture,
  onClose,
}: SourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { isImporting, problems, importFromLibrary } = useLibraryImport(target, onClose);
  return (
    <Sheet isOpen title={t("media.sources.title")} message={subject} onClose={onClose}>
      <AttachmentStrip parentId={target.parentId} draftKey={target.draftKey} />
      {isImporting && (
        <NoticeBanner tone="accent" icon="progress-clock" title={t("media.sources.importing")} />
      )}
      {problems.map((problem, index) => (
        <NoticeBanner key={index} tone="danger" {...problem} />
      ))}
      <View style={styles.tiles}>
        {SOURCES.map((source) => (
          <SourceTile
            key={source}
            source={source}
            isDisabled={isImporting}
            onPress={source === "library" ? importFromLibrary : () => onCapture(source)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  tile: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  disabled: { opacity: 0.5 },
});
