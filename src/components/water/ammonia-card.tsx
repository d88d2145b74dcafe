import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import type { UnionizedAmmonia } from "@/domain/sample-ammonia";
import { useAmmoniaText } from "@/hooks/water/use-ammonia-text";

export function AmmoniaCard({ ammonia }: { ammonia: UnionizedAmmonia | null }): ReactElement | null {
  const { t } = useTranslation();
  const text = useAmmoniaText(ammonia);
  if (!text) return null;
  return (
    <RowGroup>
      <ListRow
        title={t("water.ammonia.title")}
        subtitle={t("water.ammonia.caption", text)}
        trailing={
          <AppText variant="valueLarge" color="accent">
            {text.share}
          </AppText>
        }
      />
    </RowGroup>
  );
}
