import type { ReactNode } from "react";

import type { AssessmentForm } from "@/hooks/welfare/use-assessment-form";

/** What a new assessment and a correction hand to the one-animal form or to the group grid. */
export interface ScoringProps {
  form: AssessmentForm;
  title: string;
  /** Default: the protocol's name. */
  subtitle?: string;
  /** Disables Save, and says why. */
  saveBlocker?: string;
  /** The uuid that attachments are added to. Omitted for a correction, which keeps the original's. */
  entryId?: string;
  /** Epoch milliseconds of the assessment being corrected. */
  assessedAt?: number;
  /** Called once every cell is valid. */
  onSave: () => void;
  /** Replaces `form.draft.discard`. */
  onDiscard?: () => Promise<void>;
  /** Sheets of the caller. */
  children?: ReactNode;
}
