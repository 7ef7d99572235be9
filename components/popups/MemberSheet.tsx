import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActivityIndicator, Divider } from "react-native-paper";

import { ErrorText } from "~/components/common/ErrorText";
import { ListRow } from "~/components/common/ListRow";
import { Text } from "~/components/common/Text";
import { ConfirmSheet } from "~/components/popups/ConfirmSheet";
import { Sheet } from "~/components/popups/Sheet";
import { SheetInset } from "~/components/popups/SheetInset";
import { ROLES, ROLE_ICONS } from "~/constants/roles";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { useMembers, useMembership } from "~/hooks/useOpenProduction";
import { getSyncEngine } from "~/hooks/useSessionStore";
import type { Member, Role } from "~/types/entities";
import { isSoleAdmin } from "~/utils/members";
import { truncateName } from "~/utils/truncateName";

interface MemberSheetProps {
  productionId: string;
  member: Member;
  onRemoved: () => void;
  onClose: () => void;
}

/** Lets an Admin change the role of `member` or remove them. */
export function MemberSheet({
  productionId,
  member,
  onRemoved,
  onClose,
}: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const { userId, displayName } = member;
  const isSelf = useMembership().userId === userId;
  const isRoleLocked = isSoleAdmin(useMembers(), userId);
  const [chosenRole, setChosenRole] = useState<Role | null>(null);
  const [isRemoving, setIsRemoving] = useState(false);

  async function saveRole(role: Role): Promise<void> {
    await getSyncEngine().changeMemberRole(productionId, userId, role);
  }

  const roleChange = useAsyncAction(async (role: Role) => {
    if (role === member.role) return onClose();
    setChosenRole(role);
    // Admins cannot undo their own demotion, so it waits for a confirmation.
    if (isSelf) return;
    await saveRole(role);
    onClose();
  });

  async function removeMember(): Promise<void> {
    await getSyncEngine().removeMember(productionId, userId);
    onRemoved();
  }

  if (isRemoving) {
    return (
      <ConfirmSheet
        isDestructive
        title={t("settings.members.removeTitle", { name: truncateName(displayName) })}
        message={t("settings.members.removeMessage")}
        confirmLabel={t("settings.remove")}
        onConfirm={removeMember}
        onClose={onClose}
      />
    );
  }
  if (isSelf && chosenRole) {
    return (
      <ConfirmSheet
        title={t("settings.members.stepDownTitle", { role: t(`common.role.${chosenRole}`) })}
        message={t("settings.members.stepDownMessage")}
        confirmLabel={t("settings.members.stepDown")}
        onConfirm={() => saveRole(chosenRole)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet hasRows title={displayName} onClose={onClose}>
      <SheetInset>
        {isRoleLocked && <Text color="onSurfaceVariant">{t("errors.last_admin")}</Text>}
        <ErrorText message={roleChange.errorMessage} />
      </SheetInset>
      <View role="radiogroup" aria-label={t("settings.members.role")}>
        {(isRoleLocked ? [member.role] : ROLES).map((role) => (
          <ListRow
            key={role}
            icon={ROLE_ICONS[role]}
            title={t(`common.role.${role}`)}
            description={t(`settings.roleHelp.${role}`)}
            trailing={
              roleChange.isPending &&
              role === chosenRole && <ActivityIndicator aria-hidden size={20} />
            }
            isSelected={role === member.role}
            onPress={() => roleChange.run(role)}
          />
        ))}
      </View>
      {!isSelf && (
        <>
          <Divider />
          <ListRow
            isDestructive
            icon="account-remove-outline"
            title={t("settings.members.remove")}
            onPress={() => setIsRemoving(true)}
          />
        </>
      )}
    </Sheet>
  );
}
