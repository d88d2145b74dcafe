import type { ReactElement } from "react";

import { SkeletonList } from "@/components/ui/skeleton";
import { ErrorMessage, NotFoundMessage } from "@/components/ui/status-message";
import { WelfareStatusScreen } from "@/components/welfare/welfare-gate";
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
  return (
    <WelfareStatusScreen>
      {status === "pending" && <SkeletonList />}
      {status === "error" && <ErrorMessage onRetry={() => void refetch()} />}
      {status === "success" && <NotFoundMessage />}
    </WelfareStatusScreen>
  );
}
