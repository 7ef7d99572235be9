import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconAvatar } from "~/components/common/IconAvatar";
import { ListRow } from "~/components/common/ListRow";
import { Section } from "~/components/common/Section";
import { MemberSheet } from "~/components/popups/MemberSheet";
import { RegenerateCodeSheet } from "~/components/popups/RegenerateCodeSheet";
import { CollapsibleCard } from "~/components/settings/CollapsibleCard";
import { ROLE_ICONS } from "~/constants/roles";
import { useMembers, useMembership } from "~/hooks/useOpenProduction";
import { sortMembers } from "~/utils/members";
import { canAdministerProduction } from "~/utils/permissions";

export function MemberSection({ productionId }: { productionId: string }): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const members = sortMembers(useMembers(), membership.userId);
  const canAdminister = canAdministerProduction(membership);
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const [removedMemberName, setRemovedMemberName] = useState<string | null>(null);
  const selectedMember = members.find(({ userId }) => userId === selectedUserId);

  return (
    <Section title={t("settings.members.title")}>
      <CollapsibleCard
        rows={members.map(({ userId, displayName, role }) => (
          <ListRow
            key={userId}
            leading={<IconAvatar id={userId} icon={ROLE_ICONS[role]} size={40} />}
            title={displayName}
            description={
              userId === membership.userId
                ? t("settings.members.you", { role: t(`common.role.${role}`) })
                : t(`common.role.${role}`)
            }
            hasChevron={canAdminister}
            onPress={canAdminister ? () => setSelectedUserId(userId) : undefined}
          />
        ))}
      />
      {selectedMember && (
        <MemberSheet
          productionId={productionId}
          member={selectedMember}
          onRemoved={() => setRemovedMemberName(selectedMember.displayName)}
          onClose={() => setSelectedUserId(null)}
        />
      )}
      {removedMemberName !== null && (
        <RegenerateCodeSheet
          productionId={productionId}
          removedMemberName={removedMemberName}
          onClose={() => setRemovedMemberName(null)}
        />
      )}
    </Section>
  );
}
