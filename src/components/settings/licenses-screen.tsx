import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { ListRow } from "@/components/ui/list-row";
import { RowList } from "@/components/ui/row-list";
import { Sheet } from "@/components/ui/sheet";
import { StackScreen } from "@/components/ui/stack-screen";
import type { LicenseCatalog, LicensedPackage } from "@/constants/license-catalog";
import licenseCatalog from "@/constants/licenses.json";

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectedPackage, setSelectedPackage] = useState<LicensedPackage | null>(null);
  const { packages, texts }: LicenseCatalog = licenseCatalog;

  return (
    <StackScreen
      title={t("settings.licenses.title")}
      subtitle={t("settings.licenses.packages", { count: packages.length })}
      isScrollable={false}
    >
      <RowList
        sections={[{ key: "packages", items: packages }]}
        getItemKey={({ name }) => name}
        renderItem={(item) => (
          <ListRow
            title={item.name}
            subtitle={item.license}
            hasChevron
            onPress={() => setSelectedPackage(item)}
          />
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
