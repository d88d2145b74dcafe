import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import type { NumberPadTarget } from "@/components/ui/number-pad-context";

const SIGN_KEY = { key: "-", icon: "minus", labelKey: "common.numberPad.minus" } as const;
const QUALIFIER_KEYS = [
  { key: "<", icon: "less-than", labelKey: "common.numberPad.lessThan" },
  { key: ">", icon: "greater-than", labelKey: "common.numberPad.greaterThan" },
] as const;

/** The buttons for the characters that a decimal pad lacks, to be placed in a row. */
export function NumberPadKeys({
  hasQualifierKeys,
  onKey,
}: Omit<NumberPadTarget, "onNext">): ReactElement {
  const { t } = useTranslation();
  const keys = hasQualifierKeys ? [SIGN_KEY, ...QUALIFIER_KEYS] : [SIGN_KEY];
  return (
    <>
      {keys.map(({ key, icon, labelKey }) => (
        <IconButton
          key={key}
          isFilled
          icon={icon}
          iconSize={20}
          label={t(labelKey)}
          onPress={() => onKey(key)}
        />
      ))}
    </>
  );
}
