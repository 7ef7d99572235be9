import type { AxiosInstance } from "axios";

import type { RequestBody } from "~/api/types";

/** Actors and decors are both tags, with the same routes. */
export type TagCollection = "actors" | "decors";

export async function createTag(
  client: AxiosInstance,
  collection: TagCollection,
  body: RequestBody<`/${TagCollection}`, "post">,
): Promise<void> {
  await client.post(`/${collection}`, body);
}

export async function deleteTag(
  client: AxiosInstance,
  collection: TagCollection,
  tagId: string,
): Promise<void> {
  await client.delete(`/${collection}/${tagId}`);
}
