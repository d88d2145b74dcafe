import { type Href, useRouter } from "expo-router";
import type { ReactElement } from "react";

import { IconBadge } from "@/components/ui/icon-badge";
import { ListRow } from "@/components/ui/list-row";
import type { IconName } from "@/constants/icons";

interface SettingsLinkProps {
  href: Href;
  icon: IconName;
  title: string;
  subtitle?: string;
}

export function SettingsLink({ href, icon, title, subtitle }: SettingsLinkProps): ReactElement {
  const router = useRouter();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconBadge tone="accent" icon={icon} />}
      hasChevron
      onPress={() => router.navigate(href)}
    />
  );
}
