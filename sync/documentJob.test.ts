import type { AxiosInstance } from "axios";

import { createDocument, getDocument } from "~/api/documents";
import { runDocumentJob } from "~/sync/documentJob";
import type { DocumentJob } from "~/types/documents";

jest.mock("~/api/documents");

function buildJob(status: DocumentJob["status"], progress = 0): DocumentJob {
  return { id: "job", status, progress, propCount: 1 };
}

/** Runs a job whose polls return `jobs` in order, and then the last one forever. */
async function runJob(jobs: DocumentJob[], onProgress = jest.fn()) {
  jest.mocked(createDocument).mockResolvedValue(buildJob("queued"));
  jest.mocked(getDocument).mockImplementation(async () => (jobs[1] ? jobs.shift()! : jobs[0]!));
  const options = { signal: new AbortController().signal, onProgress };
  const outcome = runDocumentJob({} as AxiosInstance, "id", { kind: "labels" }, options).catch(
    (error) => error,
  );
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("reports progress until the job is done", async () => {
  const onProgress = jest.fn();

  await runJob([buildJob("running", 30), buildJob("done", 100)], onProgress);

  expect(onProgress.mock.calls).toEqual([[0.3], [1]]);
});

it("rejects when the job fails", async () => {
  expect(await runJob([buildJob("failed")])).toMatchObject({ code: "render_failed" });
});

it("times out a job that stays queued", async () => {
  expect(await runJob([buildJob("queued")])).toMatchObject({ code: "queue_unavailable" });
});
