import { Directory, File, Paths, UploadType } from "expo-file-system";

import { files } from "~/services/files";

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

const DOWNLOAD = { url: "https://api.example.com/file", headers: { Authorization: "Bearer a" } };

async function createCachedFile(content: string) {
  const file = new File(Paths.cache, "picked.jpg");
  await file.write(content);
  return file;
}

function readFile(name: string) {
  return new File(files.getUri(name)).text();
}

function buildUpload(onProgress = jest.fn()) {
  const signal = new AbortController().signal;
  return { ...DOWNLOAD, name: "photo.jpg", fields: { id: "photo-id" }, signal, onProgress };
}

afterEach(() => jest.restoreAllMocks());

it("resolves a name inside the documents directory", () => {
  expect(files.getUri("captures/1.jpg")).toBe(new File(Paths.document, "captures", "1.jpg").uri);
});

it("keeps a persisted file after its source is purged", async () => {
  const source = await createCachedFile("photo");

  await files.persist(source.uri, "new-directory/1.jpg");
  source.delete();

  expect(await readFile("new-directory/1.jpg")).toBe("photo");
});

it("replaces an existing file", async () => {
  await files.persist((await createCachedFile("old")).uri, "replaced.jpg");

  await files.persist((await createCachedFile("new")).uri, "replaced.jpg");

  expect(await readFile("replaced.jpg")).toBe("new");
});

it("rejects when the source is missing", async () => {
  const persisting = files.persist(new File(Paths.cache, "absent.jpg").uri, "absent.jpg");

  await expect(persisting).rejects.toThrow();
});

it("rejects an empty source, which a full disk leaves behind", async () => {
  const source = await createCachedFile("");

  await expect(files.persist(source.uri, "empty.jpg")).rejects.toThrow("is empty");
});

it("keeps a source that previews still show", async () => {
  const source = await createCachedFile("photo");

  await files.persist(source.uri, "previewed.jpg");

  expect(source.exists).toBe(true);
});

it("deletes the share extension's copy of a persisted file", async () => {
  const container = new Directory(Paths.cache, "app-group");
  container.create();
  jest.spyOn(Paths, "appleSharedContainers", "get").mockReturnValue({ group: container });
  const source = new File(container, "shared.jpg");
  await source.write("photo");

  await files.persist(source.uri, "shared.jpg");

  expect(source.exists).toBe(false);
});

it("deletes a file", async () => {
  await files.persist((await createCachedFile("photo")).uri, "deleted.jpg");

  await files.delete("deleted.jpg");

  expect(await files.exists("deleted.jpg")).toBe(false);
});

it("ignores the deletion of a missing file", async () => {
  await expect(files.delete("never-written.jpg")).resolves.toBeUndefined();
});

it("uploads a multipart form in a foreground session", async () => {
  const upload = jest.spyOn(File.prototype, "upload");
  upload.mockResolvedValue({ status: 201, body: "{}", headers: {} });
  const request = buildUpload();

  await files.upload(request);

  expect(upload).toHaveBeenCalledWith(
    request.url,
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      parameters: { id: "photo-id" },
      headers: request.headers,
      signal: request.signal,
      sessionType: "foreground",
    }),
  );
});

it.each([
  { bytesSent: 25, totalBytes: 100, expected: 0.25 },
  { bytesSent: 25, totalBytes: -1, expected: 0 },
])("reports $bytesSent of $totalBytes bytes as $expected", async ({ expected, ...progress }) => {
  jest.spyOn(File.prototype, "upload").mockImplementation(async (_url, options) => {
    options?.onProgress?.(progress);
    return { status: 201, body: "{}", headers: {} };
  });
  const onProgress = jest.fn();

  await files.upload(buildUpload(onProgress));

  expect(onProgress).toHaveBeenCalledWith(expected);
});

it("downloads with the request's headers", async () => {
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, destination, options) => {
    await (destination as File).write(`${options?.headers?.Authorization}`);
    return destination as File;
  });

  await files.download({ ...DOWNLOAD, name: "documents/1/Pull list.pdf" });

  expect(await readFile("documents/1/Pull list.pdf")).toBe("Bearer a");
});

it("leaves no partial file after an interrupted download", async () => {
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, destination) => {
    await (destination as File).write("partial");
    throw new Error("Connection lost");
  });

  await expect(files.download({ ...DOWNLOAD, name: "partial.pdf" })).rejects.toThrow("lost");

  expect(await files.exists("partial.pdf")).toBe(false);
});
