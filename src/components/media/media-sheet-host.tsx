import { observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { type ReactElement, type ReactNode, useState } from "react";

import { CaptureModal } from "@/components/media/capture-modal";
import { SourceSheet } from "@/components/media/source-sheet";
import { ViewerModal } from "@/components/media/viewer-modal";
import { SheetHost } from "@/components/ui/sheet-host";
import {
  MediaOverlayContext,
  type MediaOverlayState,
  useMediaOverlay,
} from "@/hooks/media/use-media-overlay";

function MediaOverlays(): ReactElement {
  const overlay$ = useMediaOverlay();
  const sources = useValue(overlay$.sources);
  const capture = useValue(overlay$.capture);
  const viewer = useValue(overlay$.viewer);
  return (
    <>
      {sources && (
        <SourceSheet
          {...sources}
          onCapture={(kind) => overlay$.assign({ sources: null, capture: { ...sources, kind } })}
          onClose={() => overlay$.sources.set(null)}
        />
      )}
      {capture && <CaptureModal {...capture} onClose={() => overlay$.capture.set(null)} />}
      {viewer && <ViewerModal {...viewer} onClose={() => overlay$.viewer.set(null)} />}
    </>
  );
}

/** A SheetHost whose screens and sheets can also open the source sheet, the camera and the viewer. */
export function MediaSheetHost({ children }: { children: ReactNode }): ReactElement {
  const [overlay$] = useState(() =>
    observable<MediaOverlayState>({ sources: null, capture: null, viewer: null }),
  );
  return (
    <MediaOverlayContext value={overlay$}>
      <SheetHost>
        {children}
        <MediaOverlays />
      </SheetHost>
    </MediaOverlayContext>
  );
}
