import type { ReactElement } from "react";

import { AttachButton } from "@/components/media/attach-button";
import type { CorrectionChain } from "@/domain/corrections";
import type { CorrectableEntry } from "@/domain/entries";
import { useSession } from "@/hooks/session/use-session";

interface ChainAttachButtonProps {
  chain: CorrectionChain<CorrectableEntry>;
  subject: string;
}

/** Only an entry's author can attach to it, so this targets the user's newest version, if any. */
export function ChainAttachButton({ chain, subject }: ChainAttachButtonProps): ReactElement | null {
  const { userId } = useSession();
  const ownVersion = chain.versions.find(
    ({ entry, isRejected }) => entry.userId === userId && !isRejected,
  );
  if (!ownVersion) return null;
  const { kind, id } = ownVersion.entry;
  return (
    <AttachButton icon="paperclip" target={{ parentType: kind, parentId: id }} subject={subject} />
  );
}
