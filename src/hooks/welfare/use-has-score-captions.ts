import type { WelfareProtocol } from "@/domain/reference";
import { listScores } from "@/domain/welfare/scale";
import { useIsTablet } from "@/hooks/use-is-tablet";

/** On a longer scale the buttons are too narrow for the labels. */
const MAX_CAPTION_COUNT = { phone: 3, tablet: 5 };

/** Whether each score button shows its label. */
export function useHasScoreCaptions(protocol: WelfareProtocol): boolean {
  return listScores(protocol).length <= MAX_CAPTION_COUNT[useIsTablet() ? "tablet" : "phone"];
}
