import type { ReactElement } from "react";

import { ChoiceButtons } from "@/components/ui/choice-buttons";
import type { WelfareProtocol } from "@/domain/reference";
import { getScoreLabel, listScores } from "@/domain/welfare/scale";
import { useIsTablet } from "@/hooks/use-is-tablet";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

interface ScoreButtonsProps {
  protocol: WelfareProtocol;
  /** The accessible name of the group. */
  label: string;
  value: number | undefined;
  onChange: (score: number) => void;
}

/** On a longer scale the buttons are too narrow for the labels. */
const MAX_CAPTION_COUNT = { phone: 3, tablet: 5 };

export function ScoreButtons({ protocol, ...choiceProps }: ScoreButtonsProps): ReactElement {
  const { describeScore } = useWelfareText();
  const scores = listScores(protocol);
  const hasCaptions = scores.length <= MAX_CAPTION_COUNT[useIsTablet() ? "tablet" : "phone"];
  const options = scores.map((score) => ({
    value: score,
    label: String(score),
    caption: hasCaptions ? getScoreLabel(protocol, score) : null,
    "aria-label": describeScore(protocol, score),
  }));
  return <ChoiceButtons variant="score" options={options} {...choiceProps} />;
}
