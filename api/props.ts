import type { AxiosInstance } from "axios";

import type { RequestBody, Schemas } from "~/api/types";
import type { PropEvent, ServerProp } from "~/types/entities";

export async function getProp(client: AxiosInstance, propId: string): Promise<ServerProp> {
  return (await client.get<ServerProp>(`/props/${propId}`)).data;
}

export async function createProp(
  client: AxiosInstance,
  body: RequestBody<"/props", "post">,
): Promise<void> {
  await client.post("/props", body);
}

export async function editProp(
  client: AxiosInstance,
  propId: string,
  body: RequestBody<"/props/{id}", "patch">,
): Promise<Schemas["UpdatedProp"]> {
  return (await client.patch<Schemas["UpdatedProp"]>(`/props/${propId}`, body)).data;
}

export async function editProps(
  client: AxiosInstance,
  body: RequestBody<"/props/bulk-edit", "post">,
): Promise<Schemas["BulkEditResult"]> {
  return (await client.post<Schemas["BulkEditResult"]>("/props/bulk-edit", body)).data;
}

export async function deleteProps(
  client: AxiosInstance,
  body: RequestBody<"/props/bulk-delete", "post">,
): Promise<void> {
  await client.post("/props/bulk-delete", body);
}

export async function listPropEvents(client: AxiosInstance, propId: string): Promise<PropEvent[]> {
  return (await client.get<PropEvent[]>(`/props/${propId}/events`)).data;
}
