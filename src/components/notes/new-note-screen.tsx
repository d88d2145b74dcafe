import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DiscardFormButton } from "@/components/forms/discard-form-button";
import { SaveFooter } from "@/components/forms/save-footer";
import { AttachButton } from "@/components/media/attach-button";
import { AttachmentStrip } from "@/components/media/attachment-strip";
import { NoteTextField } from "@/components/notes/note-text-field";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { FormScreen } from "@/components/ui/form-screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { StackScreen } from "@/components/ui/stack-screen";
import { ErrorMessage, NoPermissionMessage, NotFoundMessage } from "@/components/ui/status-message";
import { spacing } from "@/constants/layout";
import type { Enclosure } from "@/domain/reference";
import { MAX_NOTE_LENGTH } from "@/domain/text-limits";
import { useNoteForm } from "@/hooks/notes/use-note-form";
import { usePermission, useReference } from "@/hooks/session/use-reference";

function NoteFormScreen({ enclosure }: { enclosure: Enclosure }): ReactElement {
  const { t } = useTranslation();
  const { draft, text, setText, problem, canDiscard, attachmentTarget, save } = useNoteForm(
    enclosure.id,
  );
  return (
    <FormScreen
      title={enclosure.name}
      subtitle={t("notes.title")}
      actions={
        canDiscard && (
          <DiscardFormButton
            draft={draft}
            title={t("notes.discard.title")}
            message={t("notes.discard.message")}
            cancelLabel={t("notes.discard.cancel")}
          />
        )
      }
      footer={
        <SaveFooter
          label={t("notes.save")}
          hint={draft.status === "ready" ? problem : null}
          isDisabled={problem !== null}
          isSaving={draft.isSaving}
          hasSaveFailed={draft.hasSaveFailed}
          onSave={() => void save()}
        />
      }
    >
      {draft.status === "loading" && <SkeletonList rowCount={2} />}
      {draft.status === "error" && <ErrorMessage onRetry={draft.reload} />}
      {draft.status === "ready" && (
        <>
          <Card>
            <NoteTextField
              autoFocus
              value={text}
              onChangeText={setText}
              inputStyle={styles.input}
            />
            <View style={styles.tools}>
              <AttachButton isFilled target={attachmentTarget} subject={t("notes.title")} />
              <AppText
                variant="valueSmall"
                color="textSecondary"
              >{`${text.length}/${MAX_NOTE_LENGTH}`}</AppText>
            </View>
            <AttachmentStrip
              parentId={attachmentTarget.parentId}
              draftKey={attachmentTarget.draftKey}
            />
          </Card>
          <AppText variant="caption" color="textSecondary" style={styles.audience}>
            {t("notes.audience")}
          </AppText>
        </>
      )}
    </FormScreen>
  );
}

export function NewNoteScreen({ enclosureId }: { enclosureId: string }): ReactElement {
  const { t } = useTranslation();
  const enclosure = useReference().enclosuresById.get(enclosureId);
  const canWrite = usePermission("note.write");
  if (canWrite && enclosure) return <NoteFormScreen enclosure={enclosure} />;
  return (
    <StackScreen title={t("notes.title")}>
      {canWrite ? <NotFoundMessage /> : <NoPermissionMessage />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 150 },
  tools: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  audience: { paddingHorizontal: spacing.xs },
});
