import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { StatusPill } from "@/components/ui/status-pill";
import { AnimalThumbnail } from "@/components/welfare/animal-thumbnail";
import { spacing } from "@/constants/layout";
import type { Animal } from "@/domain/reference";
import { useReference } from "@/hooks/session/use-reference";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useDueAssessments } from "@/hooks/welfare/use-due-assessments";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

/** The species, a link to the enclosure, and the protocols that are due. */
export function AnimalProfile({ animal }: { animal: Animal }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const enclosure = useReference().enclosuresById.get(animal.enclosureId);
  const { describeSpecies } = useWelfareText();
  const { dueAssessments = [] } = useDueAssessments(animal.isArchived ? [] : [animal]);
  return (
    <Card style={styles.profile}>
      {!isLargeText && <AnimalThumbnail animalId={animal.id} size={76} />}
      <View style={styles.names}>
        <AppText variant="titleSmall">{describeSpecies(animal)}</AppText>
        {animal.commonName !== null && (
          <AppText variant="caption" color="textSecondary" style={styles.taxon}>
            {animal.taxon}
          </AppText>
        )}
        {enclosure && (
          <View style={styles.enclosureLink}>
            <Chip
              tone="accent"
              icon="map-marker"
              label={enclosure.name}
              onPress={() => router.push(`/enclosure/${enclosure.id}`)}
            />
          </View>
        )}
        {animal.isArchived && (
          <StatusPill tone="neutral" icon="archive-outline" label={t("welfare.animal.archived")} />
        )}
        {dueAssessments.map(({ protocol }) => (
          <StatusPill
            key={protocol.id}
            tone="warning"
            icon="clock-outline"
            label={t("welfare.animal.due", { protocol: protocol.name })}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  names: { flex: 1, alignItems: "flex-start", gap: 2 },
  taxon: { fontStyle: "italic" },
  // A chip's touch target is taller than the pill that it draws.
  enclosureLink: { maxWidth: "100%", marginBottom: -spacing.xs },
});
