import { useState, type ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { IconButton } from "@/components/ui/icon-button";

interface DiscardDraftButtonProps {
  label: string;
  /** Shows an icon instead of `label`. */
  isCompact?: boolean;
  confirmation: { title: string; message: string; confirmLabel: string; cancelLabel?: string };
  onDiscard: () => void;
}

/** Calls `onDiscard` only after a confirmation. */
export function DiscardDraftButton({
  label,
  isCompact = false,
  confirmation,
  onDiscard,
}: DiscardDraftButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const buttonProps = { label, onPress: () => setIsConfirming(true) };
  return (
    <>
      {isCompact ? (
        <IconButton icon="trash-can-outline" color="textSecondary" {...buttonProps} />
      ) : (
        <Button variant="text" {...buttonProps} />
      )}
      <ConfirmationSheet
        {...confirmation}
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onDiscard();
        }}
      />
    </>
  );
}
