import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { HabitatBackdrop } from "@/components/ui/habitat-backdrop";
import { Icon } from "@/components/ui/icon";
import { IconBadge } from "@/components/ui/icon-badge";
import { ARTWORK_FOREGROUND_COLOR } from "@/constants/color-tokens";
import { getHabitatArtwork } from "@/constants/habitat-artwork";
import type { IconName } from "@/constants/icons";
import { radii } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";

export interface ArtworkSubject {
  habitat: string | null;
  /** An enclosure type. "holding" adds a badge, so that a quarantine tank differs from its exhibit. */
  type?: string;
}

interface HabitatThumbnailProps {
  enclosure: ArtworkSubject | undefined;
  size?: number;
  /** Replaces the habitat's animal. */
  icon?: IconName;
}

export const HOLDING_ICON: IconName = "shield-plus";

export function HabitatThumbnail({
  enclosure,
  size = 48,
  icon,
}: HabitatThumbnailProps): ReactElement {
  const colors = useColorTokens();
  const artwork = getHabitatArtwork(enclosure?.habitat);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View style={[styles.picture, { borderRadius: size * 0.28 }]}>
        <HabitatBackdrop artwork={artwork} />
        <Icon name={icon ?? artwork.icon} size={Math.round(size * 0.62)} style={styles.glyph} />
      </View>
      {enclosure?.type === "holding" && (
        <View style={[styles.holdingBadge, { borderColor: colors.card }]}>
          <IconBadge feature="sync" icon={HOLDING_ICON} size={Math.round(size * 0.42)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  glyph: { position: "relative", color: ARTWORK_FOREGROUND_COLOR },
  holdingBadge: {
    position: "absolute",
    right: -5,
    bottom: -5,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
