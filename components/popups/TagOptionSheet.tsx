import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet, type SelectionProps } from "~/components/popups/OptionSheet";
import { MAX_TAG_NAME_LENGTH } from "~/constants/limits";
import { TAG_ICONS } from "~/constants/tags";
import { getSyncEngine } from "~/hooks/useSessionStore";
import type { Actor, Decor } from "~/types/entities";

interface TagOptionSheetProps extends SelectionProps<string | null> {
  kind: "decor" | "actor";
  productionId: string;
  tags: readonly (Decor | Actor)[];
  canCreate: boolean;
}

/** Picks or creates a decor or an actor of any production, open or not. */
export function TagOptionSheet({
  kind,
  productionId,
  tags,
  canCreate,
  ...selectionProps
}: TagOptionSheetProps): ReactElement {
  const { t } = useTranslation();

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
        ...tags.map((tag) => ({ value: tag.id, title: tag.name, icon: TAG_ICONS[kind] })),
        { value: null, title: t(`propFields.${kind}.none`), icon: "cancel" },
      ]}
      creation={canCreate ? creation : undefined}
      {...selectionProps}
    />
  );
}
