import type { DocumentKind, SavedDocument } from "~/types/documents";
import type { IconName } from "~/types/icons";

export const MAX_DOCUMENT_PROP_COUNT = 1000;

export const DOCUMENT_KINDS: readonly DocumentKind[] = [
  "pull_list",
  "return_sheet",
  "loss_report",
  "labels",
];

const PDF_FILE = { extension: "pdf", mimeType: "application/pdf" };

export const DOCUMENT_TYPES: Record<
  SavedDocument["kind"],
  { icon: IconName; extension: string; mimeType: string }
> = {
  pull_list: { icon: "format-list-checks", ...PDF_FILE },
  return_sheet: { icon: "file-sign", ...PDF_FILE },
  loss_report: { icon: "file-alert-outline", ...PDF_FILE },
  labels: { icon: "qrcode", ...PDF_FILE },
  csv: { icon: "table", extension: "csv", mimeType: "text/csv" },
  zip: { icon: "folder-zip-outline", extension: "zip", mimeType: "application/zip" },
};

export const LABEL_COLUMN_COUNT = 3;

/** The label stock that is sold for each paper size. */
export const LABEL_STOCKS = {
  a4: { name: "l7160", labelCount: 21 },
  letter: { name: "5160", labelCount: 30 },
} as const;
