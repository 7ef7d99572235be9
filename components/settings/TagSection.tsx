import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "~/components/common/Button";
import { Card } from "~/components/common/Card";
import { IconButton } from "~/components/common/IconButton";
import { ListRow } from "~/components/common/ListRow";
import { Section } from "~/components/common/Section";
import { ConfirmSheet } from "~/components/popups/ConfirmSheet";
import { TextPromptSheet } from "~/components/popups/TextPromptSheet";
import { CollapsibleCard } from "~/components/settings/CollapsibleCard";
import { MAX_TAG_NAME_LENGTH } from "~/constants/limits";
import { TAG_ICONS } from "~/constants/tags";
import { spacing } from "~/constants/theme";
import { useActors, useDecors, useMembership, useProps } from "~/hooks/useOpenProduction";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { showToast } from "~/hooks/useToastStore";
import type { Actor, Decor, Prop } from "~/types/entities";
import { normalizeText } from "~/utils/normalizeText";
import { canManageProduction } from "~/utils/permissions";
import { validateText } from "~/utils/textValidation";
import { truncateName } from "~/utils/truncateName";

const TAG_KINDS = {
  decor: { field: "decorId", create: "createDecor", delete: "deleteDecor" },
  actor: { field: "actorId", create: "createActor", delete: "deleteActor" },
} as const;

function countPropsByTag(
  props: readonly Prop[],
  field: "decorId" | "actorId",
): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  for (const prop of props) counts.set(prop[field], (counts.get(prop[field]) ?? 0) + 1);
  return counts;
}

interface TagSectionProps {
  productionId: string;
  kind: keyof typeof TAG_KINDS;
}

/** Lists the decors or the actors, which a Manager or Admin can add and remove. */
export function TagSection({ productionId, kind }: TagSectionProps): ReactElement {
  const { t } = useTranslation();
  const icon = TAG_ICONS[kind];
  const { field, create, delete: deleteAction } = TAG_KINDS[kind];
  const canManage = canManageProduction(useMembership());
  const tags = { decor: useDecors(), actor: useActors() }[kind];
  const props = useProps();
  const propCounts = useMemo(() => countPropsByTag(props, field), [props, field]);
  const [isAdding, setIsAdding] = useState(false);
  const [tagToRemove, setTagToRemove] = useState<Actor | Decor | null>(null);

  function validateName(name: string): string | undefined {
    const isTaken = tags.some((tag) => normalizeText(tag.name) === normalizeText(name));
    if (isTaken) return t("settings.tags.duplicate");
    return validateText(name, { isRequired: true, maxLength: MAX_TAG_NAME_LENGTH });
  }

  async function addTag(name: string): Promise<void> {
    await getSyncEngine()[create](productionId, name);
    showToast({ message: t("settings.tags.added", { name: truncateName(name) }) });
  }

  function describeRemoval(tagId: string): string {
    const count = propCounts.get(tagId);
    return count ? t("settings.tags.removeMessage", { count }) : t("settings.tags.removeUnused");
  }

  return (
    <Section
      title={t(`settings.${kind}.title`)}
      action={
        canManage && (
          <Button
            variant="text"
            icon="plus"
            label={t("common.add")}
            accessibilityLabel={t(`settings.${kind}.add`)}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      {tags.length === 0 ? (
        <Card>
          <ListRow
            icon={icon}
            title={t(`settings.${kind}.empty`)}
            description={t(canManage ? `settings.${kind}.help` : "settings.tags.managersOnly")}
          />
        </Card>
      ) : (
        <CollapsibleCard
          rows={tags.map((tag) => (
            <ListRow
              key={tag.id}
              icon={icon}
              title={tag.name}
              description={t("common.propCount", { count: propCounts.get(tag.id) ?? 0 })}
              trailing={
                canManage && (
                  <View style={styles.removeButton}>
                    <IconButton
                      icon="delete-outline"
                      label={t("settings.tags.remove", { name: tag.name })}
                      onPress={() => setTagToRemove(tag)}
                    />
                  </View>
                )
              }
            />
          ))}
        />
      )}
      {isAdding && (
        <TextPromptSheet
          title={t(`settings.${kind}.add`)}
          field={{ label: t(`settings.${kind}.nameLabel`), autoCapitalize: "words" }}
          submitLabel={t("common.add")}
          validate={validateName}
          onSubmit={addTag}
          onClose={() => setIsAdding(false)}
        />
      )}
      {tagToRemove && (
        <ConfirmSheet
          isDestructive
          title={t("settings.tags.removeTitle", { name: truncateName(tagToRemove.name) })}
          message={describeRemoval(tagToRemove.id)}
          confirmLabel={t("settings.remove")}
          onConfirm={() => getSyncEngine()[deleteAction](productionId, tagToRemove.id)}
          onClose={() => setTagToRemove(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon with the chevrons of other rows while keeping its full touch area.
  removeButton: { marginRight: -spacing.md },
});
