import type { ReactElement } from "react";

import { JoinSheet } from "~/components/popups/JoinSheet";
import { useIncomingLinks } from "~/hooks/useIncomingLinks";
import { hideInvite, useInviteStore } from "~/hooks/useInviteStore";
import { useSessionStore } from "~/hooks/useSessionStore";

/** Acts on invite and label links. Mount it once, whether the user is signed in or not. */
export function LinkHandler(): ReactElement | null {
  const isSignedIn = useSessionStore((state) => state.status === "signedIn");
  const inviteCode = useInviteStore((state) => state.code);
  useIncomingLinks(isSignedIn);

  if (!isSignedIn || inviteCode === null) return null;
  return <JoinSheet key={inviteCode} initialCode={inviteCode} onClose={hideInvite} />;
}
