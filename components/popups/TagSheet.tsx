import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet, type SelectionProps } from "~/components/popups/OptionSheet";
import { MAX_TAG_NAME_LENGTH } from "~/constants/limits";
import { useActors, useDecors, useMembership } from "~/hooks/useOpenProduction";
import { useProductionId } from "~/hooks/useProductionId";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { canManageProduction } from "~/utils/permissions";

interface TagSheetProps extends SelectionProps<string | null> {
  kind: "decor" | "actor";
}

/** Picks a decor or an actor. A Manager or Admin can also type a new one. */
export function TagSheet({ kind, ...selectionProps }: TagSheetProps): ReactElement {
  const { t } = useTranslation();
  const productionId = useProductionId();
  const canCreate = canManageProduction(useMembership());
  const tags = { decor: useDecors(), actor: useActors() }[kind];

  const creation = {
    fieldLabel: t(`propFields.${kind}.findOrAdd`),
    maxLength: MAX_TAG_NAME_LENGTH,
    getTitle: (name: string) => t("propFields.addNamed", { name }),
    createValue: (name: string) =>
      kind === "decor"
        ? getSyncEngine().createDecor(productionId, name)
        : getSyncEngine().createActor(productionId, name),
  };

  return (
    <OptionSheet<string | null>
      title={t(`propFields.${kind}.label`)}
      message={tags.length === 0 && !canCreate ? t(`propFields.${kind}.empty`) : undefined}
      options={[
        ...tags.map((tag) => ({ value: tag.id, title: tag.name })),
        { value: null, title: t(`propFields.${kind}.none`), icon: "cancel" },
      ]}
      creation={canCreate ? creation : undefined}
      {...selectionProps}
    />
  );
}
