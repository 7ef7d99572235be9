import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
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
  const navigation = useNavigation();
  const [match, setMatch] = useState<{ code: string; invite: Invite } | null>(null);

  function enterProduction(productionId: string): void {
    onClose();
    showProduction(productionId);
  }

  function openScanner(): void {
    onClose();
    navigation.navigate("InviteScanner");
  }

  const enterAsMember = useEffectEvent((productionId: string) => {
    showToast({ message: t("productions.join.alreadyMember") });
    enterProduction(productionId);
  });

  // An effect, so that an answer that arrives after the sheet was closed navigates nowhere.
  useEffect(() => {
    if (match?.invite.isMember) enterAsMember(match.invite.productionId);
  }, [match]);

  const isConfirming = match !== null && !match.invite.isMember;
  return (
    <Sheet
      ignoresBackdropPress={!isConfirming}
      title={t(isConfirming ? "productions.join.confirmTitle" : "productions.join.title")}
      onClose={onClose}
    >
      {isConfirming ? (
        <InviteConfirmation {...match} onJoined={enterProduction} onCancel={onClose} />
      ) : (
        <InviteCodeForm
          initialCode={initialCode}
          onFound={(code, invite) => setMatch({ code, invite })}
          onScanPress={openScanner}
        />
      )}
    </Sheet>
  );
}
