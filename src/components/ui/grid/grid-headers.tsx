import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import type { GridColumn } from "@/components/ui/grid/grid-types";
import { Touchable } from "@/components/ui/touchable";
import type { ColorName } from "@/constants/color-tokens";
import { spacing } from "@/constants/layout";

interface GridColumnHeaderProps {
  column: GridColumn;
  /** Set when any column has a caption, so that all labels share a baseline. */
  isTopAligned: boolean;
}

export function GridColumnHeader({ column, isTopAligned }: GridColumnHeaderProps): ReactElement {
  const { label, caption, align = "right" } = column;
  return (
    <View style={[styles.columnHeader, isTopAligned && styles.topAligned]}>
      <AppText variant="captionStrong" align={align} numberOfLines={caption ? 1 : 2}>
        {label}
      </AppText>
      {caption ? (
        <AppText variant="caption" color="textSecondary" align={align} numberOfLines={1}>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

interface GridRowHeaderProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** A HabitatThumbnail of size 36. */
  leading?: ReactNode;
  /** Holds no control when the header has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  "aria-label"?: string;
}

export function GridRowHeader({
  title,
  subtitle,
  subtitleColor = "textSecondary",
  leading,
  trailing,
  ...containerProps
}: GridRowHeaderProps): ReactElement {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={styles.rowHeader} {...containerProps}>
      {leading}
      <View style={styles.rowText}>
        <AppText variant="bodyStrong" numberOfLines={subtitle ? 1 : 2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor} numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  columnHeader: { flex: 1, justifyContent: "center", paddingHorizontal: spacing.md },
  topAligned: { justifyContent: "flex-start", paddingTop: spacing.sm },
  rowHeader: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.md,
  },
  rowText: { flex: 1 },
});
