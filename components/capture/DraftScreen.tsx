import { useState, type ReactElement, type ReactNode } from "react";

import { Screen } from "~/components/common/Screen";
import { DiscardPhotosSheet } from "~/components/popups/DiscardPhotosSheet";
import { countDraftPhotos } from "~/hooks/useDraftStore";
import { useScreenBackHandler } from "~/hooks/useScreenBackHandler";
import type { CaptureDraft } from "~/types/capture";

interface DraftScreenProps {
  title: string;
  draft: CaptureDraft;
  onDiscard: () => void;
  children: ReactNode;
}

/** A page frame whose close button and Android's back button ask before discarding photos. */
export function DraftScreen({ title, draft, onDiscard, children }: DraftScreenProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const photoCount = countDraftPhotos(draft);
  const requestClose = photoCount > 0 ? () => setIsConfirming(true) : onDiscard;
  useScreenBackHandler(requestClose);

  return (
    <Screen leading="close" title={title} onLeadingPress={requestClose}>
      {children}
      {isConfirming && (
        <DiscardPhotosSheet
          photoCount={photoCount}
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
