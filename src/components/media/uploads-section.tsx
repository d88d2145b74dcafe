import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { UploadRow } from "@/components/media/upload-row";
import { AppText } from "@/components/ui/app-text";
import { RowGroup } from "@/components/ui/row-group";
import { SectionLabel } from "@/components/ui/section-label";
import { spacing } from "@/constants/layout";
import type { Entry } from "@/domain/entries";
import { useQueuedUploads } from "@/hooks/media/use-queued-uploads";

/** The rows are not virtualized, and each one decodes a photo. */
const MAX_ROW_COUNT = 30;

/** The Sync Queue's list of unfinished uploads. Renders nothing when there are none. */
export function UploadsSection({
  describeParent,
}: {
  describeParent: (entry: Entry) => string;
}): ReactElement | null {
  const { t } = useTranslation();
  const uploads = useQueuedUploads();
  if (uploads.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionLabel title={t("media.uploads.title")} count={uploads.length} />
      <RowGroup>
        {uploads.slice(0, MAX_ROW_COUNT).map((upload) => (
          <UploadRow
            key={upload.attachment.id}
            upload={upload}
            subject={upload.parent && describeParent(upload.parent)}
          />
        ))}
      </RowGroup>
      {uploads.length > MAX_ROW_COUNT && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t("media.uploads.more", { count: uploads.length - MAX_ROW_COUNT })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
