import type { FileStore, UploadRequest, UploadResponse } from "~/services/types";

function getCacheKey(name: string): string {
  return `/files?${new URLSearchParams({ name })}`;
}

/** Uses XMLHttpRequest because fetch reports no upload progress. */
function uploadBlob(blob: Blob, upload: UploadRequest): Promise<UploadResponse> {
  const form = new FormData();
  Object.entries(upload.fields).forEach(([field, value]) => form.append(field, value));
  form.append("file", blob, upload.name);

  return new Promise((resolve, reject) => {
    upload.signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open("POST", upload.url);
    Object.entries(upload.headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.upload.onprogress = ({ loaded, total }) => upload.onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error(`Upload to ${upload.url} failed`));
    request.onabort = () => reject(upload.signal.reason);
    upload.signal.addEventListener("abort", () => request.abort());
    request.send(form);
  });
}

/** Keeps files in the browser's Cache Storage, so they survive a reload. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const cache = await caches.open("pullsheet-files");
  const objectUrls = new Map<string, string>();

  async function readBlob(name: string): Promise<Blob> {
    const response = await cache.match(getCacheKey(name));
    if (!response) {
      throw new Error(`File ${name} does not exist`);
    }
    return response.blob();
  }

  async function saveResponse(name: string, response: Response): Promise<void> {
    if (!response.ok) {
      throw new Error(`Unable to download ${response.url}: status ${response.status}`);
    }
    const blob = await response.blob();
    await cache.put(getCacheKey(name), new Response(blob));
    objectUrls.set(name, URL.createObjectURL(blob));
  }

  // getUri is synchronous, so every stored file needs its object URL before the app starts.
  await Promise.all(
    (await cache.keys()).map(async ({ url }) => {
      const name = new URL(url).searchParams.get("name") as string;
      objectUrls.set(name, URL.createObjectURL(await readBlob(name)));
    }),
  );

  return {
    persist: async (sourceUri, name) => saveResponse(name, await fetch(sourceUri)),
    getUri: (name) => objectUrls.get(name) ?? "data:,",
    exists: async (name) => (await cache.match(getCacheKey(name))) !== undefined,
    delete: async (name) => {
      await cache.delete(getCacheKey(name));
      objectUrls.delete(name);
    },
    upload: async (request) => uploadBlob(await readBlob(request.name), request),
    download: async ({ name, url, headers, signal }) =>
      saveResponse(name, await fetch(url, { headers, signal })),
  };
}
