import { DOCUMENT_TYPES } from "~/constants/documents";
import type { SavedDocument } from "~/types/documents";
import { i18n } from "~/utils/i18n";

// At four bytes a character, this keeps the name under the usual limit of 255 bytes.
const MAX_SCOPE_NAME_LENGTH = 40;
const MS_PER_MINUTE = 60_000;

/** Returns a name that a recipient can read, such as "Pull list Stage B 2027-01-10 140501.pdf". */
export function getDocumentFileName(
  kind: SavedDocument["kind"],
  scopeName: string,
  createdAt: Date,
): string {
  const scopeWords = Array.from(scopeName)
    .slice(0, MAX_SCOPE_NAME_LENGTH)
    .join("")
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  const localTime = new Date(createdAt.getTime() - createdAt.getTimezoneOffset() * MS_PER_MINUTE);
  const timeText = localTime.toISOString().slice(0, 19).replace("T", " ").replaceAll(":", "");
  const words = [i18n.t(`documents.kinds.${kind}.title`), ...(scopeWords ?? []), timeText];
  return `documents/${words.join(" ")}.${DOCUMENT_TYPES[kind].extension}`;
}
