import type { ReactElement } from "react";

import {
  WelfareLoadingScreen,
  WelfareNotFoundScreen,
} from "@/components/welfare/welfare-status-screen";
import type { WelfareProtocol } from "@/domain/reference";
import { useCorrectionChain } from "@/hooks/corrections/use-correction-chain";
import { useReference } from "@/hooks/session/use-reference";
import type { AssessmentChain } from "@/hooks/welfare/use-assessment-queries";

interface AssessmentLoaderProps {
  /** The id of the original or of any of its corrections. */
  assessmentId: string;
  children: (chain: AssessmentChain, protocol: WelfareProtocol) => ReactElement;
}

/** Shows the loading, error and not-found states of a screen about one saved assessment. */
export function AssessmentLoader({ assessmentId, children }: AssessmentLoaderProps): ReactElement {
  const { protocolsById } = useReference();
  const { data: chain, status, refetch } = useCorrectionChain("welfare", assessmentId);
  const protocol = chain && protocolsById.get(chain.head.entry.protocolId);
  if (chain && protocol) return children(chain, protocol);
  if (status === "success") return <WelfareNotFoundScreen />;
  return <WelfareLoadingScreen hasFailed={status === "error"} onRetry={() => void refetch()} />;
}
