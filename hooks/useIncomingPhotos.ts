import { useEffect, useEffectEvent, useState } from "react";

import { importDraftPhotos } from "~/hooks/draftPhotos";
import { getInboxKey, updateDraft, useDraftStore } from "~/hooks/useDraftStore";
import { useServices } from "~/hooks/useServices";
import { useSessionStore } from "~/hooks/useSessionStore";
import type { Services, SharedFile } from "~/services/types";
import { getInterruptedPick } from "~/utils/photoLibrary";

async function receiveShare(services: Services, files: SharedFile[]): Promise<void> {
  const userId = useSessionStore.getState().user?.id ?? null;
  const key = getInboxKey(userId);
  if (files.length > 0) await importDraftPhotos(services, key, files);
  else await updateDraft(key, (draft) => ({ skippedCount: draft.skippedCount + 1 }));
}

async function receiveInterruptedPick(services: Services): Promise<void> {
  const { pickerKey } = useDraftStore.getState();
  const files = await getInterruptedPick();
  if (pickerKey && files.length > 0) await importDraftPhotos(services, pickerKey, files);
}

/** Loads the stored drafts, then adds to them the photos that reach the app from outside. */
export function useIncomingPhotos(onShare: () => void): void {
  const services = useServices();
  const [isHydrated, setIsHydrated] = useState(false);
  const notifyOfShare = useEffectEvent(onShare);

  useEffect(() => {
    void Promise.resolve(useDraftStore.persist.rehydrate()).then(() => setIsHydrated(true));
  }, []);

  useEffect(() => {
    if (!isHydrated) return;
    void receiveInterruptedPick(services);
    return services.shareIntents.subscribe((files) => {
      notifyOfShare();
      void receiveShare(services, files);
    });
  }, [isHydrated, services]);
}
