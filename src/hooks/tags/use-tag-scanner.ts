import { useRouter } from "expo-router";
import { useRef, useState } from "react";

import { parseTagUrl, resolveTag, type TagProblem } from "@/domain/enclosure-tag";
import { useReference } from "@/hooks/session/use-reference";
import { playLightHaptic, playWarningHaptic } from "@/utils/haptics";

export interface TagScanner {
  /** What was wrong with the last code. Scanning continues. */
  problem: TagProblem | null;
  handleCode(text: string): void;
}

export function useTagScanner(): TagScanner {
  const router = useRouter();
  const reference = useReference();
  const [problem, setProblem] = useState<TagProblem | null>(null);
  // The camera reports a code on every frame that shows it.
  const lastTextRef = useRef<string | null>(null);
  const hasOpenedRef = useRef(false);

  function handleCode(text: string): void {
    if (hasOpenedRef.current || text === lastTextRef.current) return;
    lastTextRef.current = text;
    const resolution = resolveTag(parseTagUrl(text), reference);
    setProblem(resolution.problem);
    if (resolution.problem !== null) return playWarningHaptic();
    hasOpenedRef.current = true;
    playLightHaptic();
    router.replace(`/enclosure/${resolution.enclosureId}`);
  }

  return { problem, handleCode };
}
