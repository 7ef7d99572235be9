import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/common/Button";
import { Section } from "~/components/common/Section";
import { Text } from "~/components/common/Text";
import { radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";

interface ConflictingNoteProps {
  note: string;
  onKeepBoth: () => void;
}

/** The note that another member saved while this one was being typed. */
export function ConflictingNote({ note, onKeepBoth }: ConflictingNoteProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Section
      title={t("propDetail.note.theirVersion")}
      action={
        note !== "" && (
          <Button variant="text" label={t("propDetail.note.keepBoth")} onPress={onKeepBoth} />
        )
      }
    >
      <View style={styles.note}>
        <Text selectable>{note || t("propDetail.note.removedByMember")}</Text>
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    padding: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.linkContainer,
  },
}));
