import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "~/components/common/Chip";
import { Section } from "~/components/common/Section";
import { TagOptionSheet } from "~/components/popups/TagOptionSheet";
import { spacing } from "~/constants/theme";
import type { ProductionView } from "~/types/sync";
import { listSuggestedTags } from "~/utils/captureDetails";
import { canManageProduction } from "~/utils/permissions";

interface TagChipsProps {
  kind: "decor" | "actor";
  production: ProductionView;
  selectedId: string | null;
  onSelect: (id: string | null) => void;
}

const RECENT_PROP_COUNT = 100;

/** Picks a decor or an actor: the recently used ones in one tap, the others from a sheet. */
export function TagChips({
  kind,
  production,
  selectedId,
  onSelect,
}: TagChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const tags = production[`${kind}s`];
  const canCreate = production.production !== null && canManageProduction(production.production);
  if (tags.length === 0 && !canCreate) return null;

  const recentIds = production.props.slice(0, RECENT_PROP_COUNT).map((prop) => prop[`${kind}Id`]);
  const suggestedTags = listSuggestedTags(tags, recentIds, selectedId);
  const hasHiddenTags = suggestedTags.length < tags.length;

  return (
    <Section title={t(`propFields.${kind}.label`)}>
      <View style={styles.chips}>
        {suggestedTags.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === selectedId}
            onPress={() => onSelect(id === selectedId ? null : id)}
          />
        ))}
        {hasHiddenTags && (
          <Chip
            label={t("capture.all")}
            accessibilityLabel={t(kind === "decor" ? "capture.allDecors" : "capture.allActors")}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {!hasHiddenTags && canCreate && (
          <Chip
            label={t("common.add")}
            accessibilityLabel={t(kind === "decor" ? "capture.addDecor" : "capture.addActor")}
            trailingIcon="plus"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </View>
      {isSheetOpen && (
        <TagOptionSheet
          kind={kind}
          productionId={production.id}
          tags={tags}
          canCreate={canCreate}
          selectedValue={selectedId}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  // Each chip's touch area is taller than the chip.
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
