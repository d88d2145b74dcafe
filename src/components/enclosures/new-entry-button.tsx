import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MaxFontScaleContext } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { IconBadge } from "@/components/ui/icon-badge";
import { OptionTile, OptionTileGrid } from "@/components/ui/option-tile";
import { Sheet } from "@/components/ui/sheet";
import { LARGE_FONT_SCALE, spacing } from "@/constants/layout";
import type { Enclosure } from "@/domain/reference";
import { useEntryOptions } from "@/hooks/enclosures/use-entry-options";

/** Renders nothing for a user who may record nothing here. */
export function NewEntryButton({ enclosure }: { enclosure: Enclosure }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const options = useEntryOptions(enclosure);
  const [isOpen, setIsOpen] = useState(false);
  if (options.length === 0) return null;
  return (
    <>
      <MaxFontScaleContext value={LARGE_FONT_SCALE}>
        <Button
          icon="plus"
          label={t("enclosures.newEntry")}
          onPress={() => setIsOpen(true)}
          style={styles.button}
        />
      </MaxFontScaleContext>
      <Sheet
        isOpen={isOpen}
        title={t("enclosures.newEntry")}
        message={enclosure.name}
        onClose={() => setIsOpen(false)}
      >
        <OptionTileGrid>
          {options.map(({ kind, feature, href }) => (
            <OptionTile
              key={kind}
              badge={<IconBadge feature={feature} size={42} />}
              title={t(`enclosures.kinds.${kind}`)}
              caption={t(`enclosures.kindHints.${kind}`)}
              onPress={() => {
                setIsOpen(false);
                router.push(href);
              }}
            />
          ))}
        </OptionTileGrid>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { marginVertical: spacing.md } });
