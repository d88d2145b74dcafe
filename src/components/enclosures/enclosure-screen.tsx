import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedScrollHandler, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EnclosureSections } from "@/components/enclosures/enclosure-sections";
import { EnclosureTopBar } from "@/components/enclosures/enclosure-top-bar";
import { NewEntryButton } from "@/components/enclosures/new-entry-button";
import { HabitatHeader } from "@/components/ui/habitat-header";
import { StackScreen } from "@/components/ui/stack-screen";
import { NotFoundMessage } from "@/components/ui/status-message";
import { useContentStyle } from "@/components/ui/use-content-style";
import { spacing } from "@/constants/layout";
import type { Enclosure } from "@/domain/reference";
import { useEnclosureSummary } from "@/hooks/enclosures/use-enclosure-summary";
import { useEntryOptions } from "@/hooks/enclosures/use-entry-options";
import { useReference } from "@/hooks/session/use-reference";
import { useColorTokens } from "@/hooks/use-color-tokens";

const HEADER_HEIGHT = 220;

function EnclosureOverview({ enclosure }: { enclosure: Enclosure }): ReactElement {
  const colors = useColorTokens();
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle();
  const summary = useEnclosureSummary(enclosure);
  const hasFooter = useEntryOptions(enclosure).length > 0;
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollOffset.set(contentOffset.y),
  );
  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      <EnclosureTopBar enclosure={enclosure} scrollOffset={scrollOffset} />
      <Animated.ScrollView contentInsetAdjustmentBehavior="never" onScroll={handleScroll}>
        <HabitatHeader
          enclosure={enclosure}
          title={enclosure.name}
          subtitle={summary}
          height={HEADER_HEIGHT}
        />
        <View style={[styles.content, contentStyle]}>
          <EnclosureSections enclosure={enclosure} />
        </View>
      </Animated.ScrollView>
      <View
        style={[
          contentStyle,
          { paddingBottom: insets.bottom },
          hasFooter && [
            styles.footer,
            { backgroundColor: colors.card, borderColor: colors.border },
          ],
        ]}
      >
        <NewEntryButton enclosure={enclosure} />
      </View>
    </View>
  );
}

export function EnclosureScreen({ enclosureId }: { enclosureId: string }): ReactElement {
  const { t } = useTranslation();
  const enclosure = useReference().enclosuresById.get(enclosureId);
  if (enclosure) return <EnclosureOverview key={enclosure.id} enclosure={enclosure} />;
  return (
    <StackScreen title={t("home.tabs.enclosures")}>
      <NotFoundMessage />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.md, paddingVertical: spacing.lg },
  footer: { borderTopWidth: 1 },
});
