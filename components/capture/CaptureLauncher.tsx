import { useEffect, useRef, type ReactElement } from "react";

import { AddPhotos } from "~/components/capture/AddPhotos";
import { countDraftPhotos, moveDraftToInbox, useDraftStore } from "~/hooks/useDraftStore";
import { useIncomingPhotos } from "~/hooks/useIncomingPhotos";
import { ProductionIdProvider } from "~/hooks/useProductionId";
import { useProductions } from "~/hooks/useProductions";
import { useSessionStore } from "~/hooks/useSessionStore";
import { useSignedInRouteName } from "~/hooks/useSignedInRouteName";
import { useSyncState } from "~/hooks/useSyncState";
import { showToast } from "~/hooks/useToastStore";
import type { CaptureDraft } from "~/types/capture";
import { i18n } from "~/utils/i18n";
import { navigationRef, showProduction } from "~/utils/navigation";

/** A production's draft stays closed behind these screens, which may be editing it. */
const DRAFT_ROUTE_NAMES = ["Capture", "ShareReceiver", "PropDetail"];

function needsAttention(draft: CaptureDraft): boolean {
  return countDraftPhotos(draft) > 0 || (draft.key.productionId === null && draft.skippedCount > 0);
}

/**
 * Brings the user's unsaved photos on screen whenever they are not: after a share, a restart, a
 * sign-in, or the loss of their production.
 */
export function CaptureLauncher(): ReactElement | null {
  const userId = useSessionStore((state) => state.user?.id ?? null);
  const routeName = useSignedInRouteName();
  const productions = useProductions();
  // The open production is marked as removed a moment before it leaves the list.
  const removedProductionId = useSyncState(({ openProduction }) =>
    openProduction?.loadState === "removed" ? openProduction.id : null,
  );
  const wasInboxShownRef = useRef(false);
  useIncomingPhotos(() => (wasInboxShownRef.current = false));

  const drafts = useDraftStore((state) => state.drafts).filter(
    (draft) => needsAttention(draft) && [userId, null].includes(draft.key.userId),
  );
  const isLost = (id: string): boolean =>
    id === removedProductionId ||
    (productions !== null && !productions.some((other) => other.id === id));
  const isOrphaned = ({ key }: CaptureDraft): boolean =>
    key.userId === null || (key.productionId !== null && isLost(key.productionId));
  const orphanedDraft = drafts.find(isOrphaned);
  const ownedDrafts = drafts.filter((draft) => !isOrphaned(draft));
  const inbox = ownedDrafts.find(({ key }) => key.productionId === null);
  const closedDraft =
    routeName === null || DRAFT_ROUTE_NAMES.includes(routeName) || inbox
      ? undefined
      : ownedDrafts[0];

  useEffect(() => {
    const isIdle = orphanedDraft?.importingCount === 0 && !orphanedDraft.saveProgress;
    if (userId !== null && isIdle) void moveDraftToInbox(orphanedDraft, userId);
  }, [orphanedDraft, userId]);

  const hasProduction = Boolean(productions?.length);
  useEffect(() => {
    if (routeName === null) wasInboxShownRef.current = false;
    if (!inbox || routeName === null) return;
    // A user without a production leaves the inbox to create or join one.
    if (routeName !== "ShareReceiver" && (hasProduction || !wasInboxShownRef.current)) {
      navigationRef.navigate("ShareReceiver", undefined, { pop: true });
    }
    wasInboxShownRef.current = true;
  }, [inbox, routeName, hasProduction]);

  const { productionId = null, propId = null } = closedDraft?.key ?? {};
  const isSaving = Boolean(closedDraft?.saveProgress);
  useEffect(() => {
    if (productionId === null || propId !== null || isSaving) return;
    showProduction(productionId, { name: "Capture" });
    showToast({ message: i18n.t("capture.notice.restored") });
  }, [productionId, propId, isSaving]);

  if (propId === null) return null;
  return (
    <ProductionIdProvider value={productionId}>
      {/* The sheet closes by emptying its draft. */}
      <AddPhotos key={propId} propId={propId} />
    </ProductionIdProvider>
  );
}
