import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "~/components/common/Button";
import { Card } from "~/components/common/Card";
import { ListRow } from "~/components/common/ListRow";
import { Section } from "~/components/common/Section";
import { Text } from "~/components/common/Text";
import { spacing } from "~/constants/theme";
import { useNoteDraft } from "~/hooks/useNoteDraftStore";
import type { Prop } from "~/types/entities";

export function PropNote({ prop, onEdit }: { prop: Prop; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const draft = useNoteDraft(prop.id);
  const hasNote = prop.note !== "";

  return (
    <Section
      title={t("propDetail.note.title")}
      action={
        hasNote && (
          <Button
            variant="text"
            label={t("common.edit")}
            accessibilityLabel={t("propDetail.note.edit")}
            onPress={onEdit}
          />
        )
      }
    >
      <Card>
        {hasNote && (
          <Text selectable style={styles.note}>
            {prop.note}
          </Text>
        )}
        {draft && (
          <ListRow
            hasChevron
            icon="file-document-edit-outline"
            title={t("propDetail.note.draft")}
            description={t("propDetail.note.draftHelp")}
            onPress={onEdit}
          />
        )}
        {!hasNote && !draft && (
          <ListRow icon="pencil-outline" title={t("propDetail.note.add")} onPress={onEdit} />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.lg },
});
