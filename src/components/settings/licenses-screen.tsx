import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { ListRow } from "@/components/ui/list-row";
import { GroupedRow } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { StackScreen } from "@/components/ui/stack-screen";
import { spacing } from "@/constants/layout";
import type { LicenseCatalog, LicensedPackage } from "@/constants/license-catalog";
import licenseCatalog from "@/constants/licenses.json";

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [selectedPackage, setSelectedPackage] = useState<LicensedPackage | null>(null);
  const { packages, texts }: LicenseCatalog = licenseCatalog;

  return (
    <StackScreen
      title={t("settings.licenses.title")}
      subtitle={t("settings.licenses.packages", { count: packages.length })}
      isScrollable={false}
    >
      <FlashList
        data={packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === packages.length - 1}>
            <ListRow
              title={item.name}
              subtitle={item.license}
              hasChevron
              onPress={() => setSelectedPackage(item)}
            />
          </GroupedRow>
        )}
      />
      {selectedPackage && (
        <Sheet
          isOpen
          onClose={() => setSelectedPackage(null)}
          title={selectedPackage.name}
          message={selectedPackage.copyright}
        >
          <AppText variant="caption">
            {texts[selectedPackage.textIndex] ||
              t("settings.licenses.licensedUnder", { license: selectedPackage.license })}
          </AppText>
        </Sheet>
      )}
    </StackScreen>
  );
}
