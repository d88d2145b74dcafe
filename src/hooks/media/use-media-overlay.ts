import type { Observable } from "@legendapp/state";
import { createContext, use } from "react";

import type { AttachmentScope, AttachmentTarget, MediaKind } from "@/domain/media";

export interface AttachRequest {
  target: AttachmentTarget;
  /** What the entry is about, in the user's words: "pH", "Pumps running". */
  subject: string;
}

export interface ViewRequest {
  scope: AttachmentScope;
  attachmentId: string;
}

export interface MediaOverlayState {
  sources: AttachRequest | null;
  capture: (AttachRequest & { kind: MediaKind }) | null;
  viewer: ViewRequest | null;
}

export const MediaOverlayContext = createContext<Observable<MediaOverlayState> | null>(null);

/** The overlays belong to the layout, so a recording survives the recycling of the row that began it. */
export function useMediaOverlay(): Observable<MediaOverlayState> {
  const overlay$ = use(MediaOverlayContext);
  if (!overlay$) throw new Error("useMediaOverlay requires a MediaSheetHost ancestor");
  return overlay$;
}
