import { useTranslation } from "react-i18next";

import { DOCUMENT_TYPES } from "~/constants/documents";
import { deleteDocument } from "~/hooks/useDocumentStore";
import { useServices } from "~/hooks/useServices";
import { showErrorToast, showToast } from "~/hooks/useToastStore";
import type { SavedDocument } from "~/types/documents";

/** Returns a function that opens the share sheet for a saved document. It works offline. */
export function useDocumentSharing(): (document: SavedDocument) => void {
  const { t } = useTranslation();
  const { files, sharing } = useServices();

  async function shareDocument({ fileName, kind }: SavedDocument): Promise<void> {
    if (await files.exists(fileName)) {
      const dialogTitle = t(`documents.kinds.${kind}.title`);
      await sharing.shareFile(fileName, { mimeType: DOCUMENT_TYPES[kind].mimeType, dialogTitle });
    } else {
      await deleteDocument(files, fileName);
      showToast({ message: t("documents.fileMissing") });
    }
  }

  return (document) => void shareDocument(document).catch(showErrorToast);
}
