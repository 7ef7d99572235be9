import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "~/components/popups/Sheet";
import { InviteCodeForm } from "~/components/productions/InviteCodeForm";
import { InviteConfirmation } from "~/components/productions/InviteConfirmation";
import { showToast } from "~/hooks/useToastStore";
import type { Invite } from "~/types/entities";
import { showProduction } from "~/utils/navigation";

interface JoinSheetProps {
  /** The code of a link, which is looked up at once, or "" to ask for one. */
  initialCode: string;
  onClose: () => void;
}

/** Looks an invite code up, then asks whether to join its production. */
export function JoinSheet({ initialCode, onClose }: JoinSheetProps): ReactElement {
  const { t } = useTranslation();
  const [match, setMatch] = useState<{ code: string; invite: Invite } | null>(null);

  function enterProduction(productionId: string): void {
    onClose();
    showProduction(productionId);
  }

  function showMatch(code: string, invite: Invite): void {
    if (invite.isMember) {
      showToast({ message: t("productions.join.alreadyMember") });
      enterProduction(invite.productionId);
    } else {
      setMatch({ code, invite });
    }
  }

  return (
    <Sheet
      hasInput={!match}
      title={t(match ? "productions.join.confirmTitle" : "productions.join.title")}
      onClose={onClose}
    >
      {match ? (
        <InviteConfirmation {...match} onJoined={enterProduction} onCancel={onClose} />
      ) : (
        <InviteCodeForm initialCode={initialCode} onFound={showMatch} />
      )}
    </Sheet>
  );
}
