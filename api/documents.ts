import type { AxiosInstance } from "axios";

import type { DocumentJob, DocumentRequest, ExportFormat, LocaleOptions } from "~/types/documents";

export async function createDocument(
  client: AxiosInstance,
  productionId: string,
  request: DocumentRequest,
  signal: AbortSignal,
): Promise<DocumentJob> {
  const path = `/productions/${productionId}/documents`;
  return (await client.post<DocumentJob>(path, request, { signal })).data;
}

export async function getDocument(
  client: AxiosInstance,
  id: string,
  signal: AbortSignal,
): Promise<DocumentJob> {
  return (await client.get<DocumentJob>(`/documents/${id}`, { signal })).data;
}

export function getDocumentFileUrl(client: AxiosInstance, id: string): string {
  return client.getUri({ url: `/documents/${id}/file` });
}

export function getExportUrl(
  client: AxiosInstance,
  productionId: string,
  format: ExportFormat,
  localeOptions: LocaleOptions,
): string {
  const url = `/productions/${productionId}/export.${format}`;
  return client.getUri({ url, params: localeOptions });
}
