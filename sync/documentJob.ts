import type { AxiosInstance } from "axios";

import { createDocument, getDocument } from "~/api/documents";
import { ApiError } from "~/api/errors";
import type { DocumentJob, DocumentRequest } from "~/types/documents";

const POLL_INTERVAL_MS = 400;
/** A job that no worker picks up, or whose worker died, stops making progress. */
const STALL_TIMEOUT_MS = 60_000;

interface JobOptions {
  signal: AbortSignal;
  /** Receives the finished fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Starts a document job and resolves to it once its file can be downloaded. */
export async function runDocumentJob(
  client: AxiosInstance,
  productionId: string,
  request: DocumentRequest,
  { signal, onProgress }: JobOptions,
): Promise<DocumentJob> {
  let job = await createDocument(client, productionId, request, signal);
  let lastProgressTime = Date.now();

  while (job.status !== "done") {
    if (job.status === "failed") throw new ApiError("refused", null, { code: "render_failed" });
    if (Date.now() - lastProgressTime > STALL_TIMEOUT_MS) {
      throw new ApiError("refused", null, { code: "queue_unavailable" });
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const previousProgress = job.progress;
    job = await getDocument(client, job.id, signal);
    if (job.progress > previousProgress) lastProgressTime = Date.now();
    onProgress(job.progress / 100);
  }
  return job;
}
