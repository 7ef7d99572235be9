import { useEffect, useState } from "react";

import { isRefusal } from "~/api/errors";
import { getProp } from "~/api/props";
import { showInvite } from "~/hooks/useInviteStore";
import { useServices } from "~/hooks/useServices";
import { getApiClient, getSyncEngine } from "~/hooks/useSessionStore";
import { showErrorToast, showToast } from "~/hooks/useToastStore";
import { i18n } from "~/utils/i18n";
import { parseInviteLink, parsePropLink } from "~/utils/links";
import { showProduction } from "~/utils/navigation";

async function showLinkedProp(propId: string): Promise<void> {
  try {
    const productionId =
      (await getSyncEngine().findProductionOfProp(propId)) ??
      (await getProp(getApiClient(), propId)).productionId;
    showProduction(productionId, { name: "PropDetail", params: { propId } });
  } catch (error) {
    // One message for both statuses, so that a label reveals nothing to a non-member.
    if (isRefusal(error, 403, 404)) {
      showToast({ message: i18n.t("productions.unknownLabel") });
    } else {
      showErrorToast(error);
    }
  }
}

/** Follows the link that launched the app and later ones. A label's link waits for `isSignedIn`. */
export function useIncomingLinks(isSignedIn: boolean): void {
  const { links } = useServices();
  // An object, so that the same label scanned twice is two requests.
  const [propRequest, setPropRequest] = useState<{ propId: string } | null>(null);

  useEffect(() => {
    function followLink(url: string): void {
      const inviteCode = parseInviteLink(url);
      const propId = parsePropLink(url);
      if (inviteCode) showInvite(inviteCode);
      else if (propId) setPropRequest({ propId });
    }

    void links.getInitialUrl().then((url) => url && followLink(url));
    return links.subscribe(followLink);
  }, [links]);

  useEffect(() => {
    if (!isSignedIn || !propRequest) return;
    void showLinkedProp(propRequest.propId).then(() => setPropRequest(null));
  }, [isSignedIn, propRequest]);
}
