import type { ReactElement } from "react";

import { ChoiceButtons } from "@/components/ui/choice-buttons";
import type { WelfareProtocol } from "@/domain/reference";
import { listScores } from "@/domain/welfare/scale";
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
  const options = listScores(protocol).map((score) => ({
    value: score,
    label: String(score),
    "aria-label": describeScore(protocol, score),
  }));
  return <ChoiceButtons variant="score" options={options} {...choiceProps} />;
}
