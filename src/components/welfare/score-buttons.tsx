import type { ReactElement } from "react";

import { ChoiceButtons } from "@/components/ui/choice-buttons";
import type { WelfareProtocol } from "@/domain/reference";
import { getScoreLabel, listScores } from "@/domain/welfare/scale";
import { useHasScoreCaptions } from "@/hooks/welfare/use-has-score-captions";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

interface ScoreButtonsProps {
  protocol: WelfareProtocol;
  /** The accessible name of the group. */
  label: string;
  value: number | undefined;
  onChange: (score: number) => void;
}

export function ScoreButtons({ protocol, ...choiceProps }: ScoreButtonsProps): ReactElement {
  const { describeScore } = useWelfareText();
  const hasCaptions = useHasScoreCaptions(protocol);
  const options = listScores(protocol).map((score) => ({
    value: score,
    label: String(score),
    caption: hasCaptions ? getScoreLabel(protocol, score) : null,
    "aria-label": describeScore(protocol, score),
  }));
  return <ChoiceButtons variant="score" options={options} {...choiceProps} />;
}
