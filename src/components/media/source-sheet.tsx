import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AttachmentStrip } from "@/components/media/attachment-strip";
import { mediaKindIcons } from "@/components/media/media-icons";
import { IconBadge } from "@/components/ui/icon-badge";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { OptionTile, OptionTileGrid } from "@/components/ui/option-tile";
import { Sheet } from "@/components/ui/sheet";
import type { IconName } from "@/constants/icons";
import type { MediaKind } from "@/domain/media";
import { useLibraryImport } from "@/hooks/media/use-library-import";
import type { AttachRequest } from "@/hooks/media/use-media-overlay";

type Source = MediaKind | "library";

const SOURCES: Source[] = ["photo", "video", "audio", "library"];
const SOURCE_ICONS: Record<Source, IconName> = { ...mediaKindIcons, library: "image-multiple" };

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
      <OptionTileGrid>
        {SOURCES.map((source) => (
          <OptionTile
            key={source}
            badge={<IconBadge tone="accent" icon={SOURCE_ICONS[source]} size={42} />}
            title={t(`media.sources.${source}`)}
            caption={t(`media.sources.${source}Hint`)}
            isDisabled={isImporting}
            onPress={source === "library" ? importFromLibrary : () => onCapture(source)}
          />
        ))}
      </OptionTileGrid>
    </Sheet>
  );
}
