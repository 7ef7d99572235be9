import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "~/components/common/IconButton";
import { ListRow } from "~/components/common/ListRow";
import { DocumentIcon } from "~/components/documents/DocumentIcon";
import { ConfirmSheet } from "~/components/popups/ConfirmSheet";
import { spacing } from "~/constants/theme";
import { useDocumentSharing } from "~/hooks/useDocumentSharing";
import { deleteDocument } from "~/hooks/useDocumentStore";
import { useServices } from "~/hooks/useServices";
import type { SavedDocument } from "~/types/documents";
import { formatDayAndTime } from "~/utils/dateFormat";

export function SavedDocumentRow({ document }: { document: SavedDocument }): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const shareDocument = useDocumentSharing();
  const [isDeleting, setIsDeleting] = useState(false);
  const title = t(`documents.kinds.${document.kind}.title`);
  const { scopeName } = document;
  // A no-break space keeps the number on the line of its noun.
  const countLabel = t("common.propCount", { count: document.propCount }).replace(" ", "\u00A0");
  const time = formatDayAndTime(new Date(document.createdAt));

  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <ListRow
          title={title}
          description={`${scopeName} · ${countLabel}\n${time}`}
          leading={<DocumentIcon kind={document.kind} />}
          onPress={() => shareDocument(document)}
        />
      </View>
      <IconButton
        icon="delete-outline"
        label={t("documents.deleteNamed", { title, scopeName })}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <ConfirmSheet
          isDestructive
          title={t("documents.deleteTitle")}
          message={t("documents.deleteMessage", { title, scopeName, time })}
          confirmLabel={t("common.delete")}
          onConfirm={() => deleteDocument(files, document.fileName)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingEnd: spacing.xs },
  main: { flex: 1 },
});
