import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Pill } from "~/components/common/Pill";
import type { Role } from "~/types/entities";

const ROLE_TONES = { admin: "warning", manager: "pulled", member: "neutral" } as const;

export function RolePill({ role }: { role: Role }): ReactElement {
  const { t } = useTranslation();
  return <Pill tone={ROLE_TONES[role]} label={t(`common.role.${role}`)} />;
}
