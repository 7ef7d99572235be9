import type { Schemas } from "~/api/types";

export type DocumentJob = Schemas["DocumentJob"];
export type DocumentRequest = Schemas["DocumentRequest"];
export type DocumentKind = DocumentRequest["kind"];
export type PaperSize = NonNullable<DocumentRequest["paperSize"]>;
export type LocaleOptions = Required<Pick<DocumentRequest, "language" | "region" | "timeZone">>;
export type ExportFormat = "csv" | "zip";

export type DocumentScope =
  | { type: "production" }
  | { type: "warehouse" | "decor" | "actor"; id: string }
  | { type: "selection"; propIds: string[] };

/** A document or an export that is stored on this phone. */
export interface SavedDocument {
  /** The name in the file store, which also identifies the document. */
  fileName: string;
  userId: string;
  productionId: string;
  kind: DocumentKind | ExportFormat;
  /** The name of the production, warehouse, decor or actor that the document covers. */
  scopeName: string;
  propCount: number;
  createdAt: string;
}
