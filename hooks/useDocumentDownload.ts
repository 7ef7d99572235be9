import { useEffect, useRef, useState } from "react";

import { getDocumentFileUrl, getExportUrl } from "~/api/documents";
import { ApiError } from "~/api/errors";
import { addDocument } from "~/hooks/useDocumentStore";
import { useMembership, useProduction, useProps } from "~/hooks/useOpenProduction";
import { useProductionId } from "~/hooks/useProductionId";
import { useServices } from "~/hooks/useServices";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { runDocumentJob } from "~/sync/documentJob";
import type {
  DocumentRequest,
  ExportFormat,
  LocaleOptions,
  SavedDocument,
} from "~/types/documents";
import { getDocumentFileName } from "~/utils/documentFileName";
import { getLocaleOptions } from "~/utils/documentLocale";
import { getErrorMessage } from "~/utils/errorMessages";

export type DownloadState =
  | { status: "idle" }
  /** `progress` is null for an export, and until a job reports some. */
  | { status: "running"; kind: SavedDocument["kind"]; progress: number | null }
  | { status: "done"; kind: SavedDocument["kind"]; document: SavedDocument }
  | { status: "failed"; kind: SavedDocument["kind"]; errorMessage: string; retry: () => void };

interface DocumentDownload {
  state: DownloadState;
  startDocument: (request: Omit<DocumentRequest, keyof LocaleOptions>, scopeName: string) => void;
  startExport: (format: ExportFormat) => void;
  /** Aborts a running download and returns to `idle`. */
  reset: () => void;
}

type ResolveSource = (signal: AbortSignal) => Promise<{ url: string; propCount: number }>;

/** Downloads one document or export at a time to the phone. Unmounting aborts it. */
export function useDocumentDownload(): DocumentDownload {
  const { files } = useServices();
  const productionId = useProductionId();
  const productionName = useProduction()?.name ?? "";
  const totalPropCount = useProps().length;
  const { userId } = useMembership();
  const [state, setState] = useState<DownloadState>({ status: "idle" });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function download(
    kind: SavedDocument["kind"],
    scopeName: string,
    resolveSource: ResolveSource,
  ): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setState({ status: "running", kind, progress: null });
    try {
      const { url, propCount } = await resolveSource(signal);
      const createdAt = new Date();
      const fileName = getDocumentFileName(kind, scopeName, createdAt);
      const headers = getSyncEngine().authorizationHeaders;
      await files.download({ name: fileName, url, headers, signal }).catch(() => {
        throw new ApiError("unreachable", null, { code: "download_failed" });
      });
      // A file that arrives after a sign-out must not stay on the phone.
      if (signal.aborted) return await files.delete(fileName);

      const document = {
        fileName,
        userId,
        productionId,
        kind,
        scopeName,
        propCount,
        createdAt: createdAt.toISOString(),
      };
      addDocument(document);
      setState({ status: "done", kind, document });
    } catch (error) {
      if (signal.aborted) return;
      const retry = () => void download(kind, scopeName, resolveSource);
      setState({ status: "failed", kind, errorMessage: getErrorMessage(error), retry });
    }
  }

  return {
    state,
    startDocument: (request, scopeName) =>
      void download(request.kind, scopeName, async (signal) => {
        const { client } = getSyncEngine();
        const onProgress = (progress: number) =>
          setState({ status: "running", kind: request.kind, progress: progress || null });
        const fullRequest = { ...request, ...getLocaleOptions() };
        const job = await runDocumentJob(client, productionId, fullRequest, { signal, onProgress });
        return { url: getDocumentFileUrl(client, job.id), propCount: job.propCount };
      }),
    startExport: (format) =>
      void download(format, productionName, async () => ({
        url: getExportUrl(getSyncEngine().client, productionId, format, getLocaleOptions()),
        propCount: totalPropCount,
      })),
    reset: () => {
      controllerRef.current?.abort();
      setState({ status: "idle" });
    },
  };
}
