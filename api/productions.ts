import type { AxiosInstance } from "axios";

import type { RequestBody } from "~/api/types";
import type { ChangePage, Invite, Production, Role } from "~/types/entities";

export async function listProductions(client: AxiosInstance): Promise<Production[]> {
  return (await client.get<Production[]>("/productions")).data;
}

export async function createProduction(
  client: AxiosInstance,
  body: RequestBody<"/productions", "post">,
): Promise<Production> {
  return (await client.post<Production>("/productions", body)).data;
}

export async function updateProduction(
  client: AxiosInstance,
  productionId: string,
  body: RequestBody<"/productions/{id}", "patch">,
): Promise<void> {
  await client.patch(`/productions/${productionId}`, body);
}

export async function deleteProduction(client: AxiosInstance, productionId: string): Promise<void> {
  await client.delete(`/productions/${productionId}`);
}

export async function getInvite(client: AxiosInstance, code: string): Promise<Invite> {
  return (await client.get<Invite>(`/invites/${encodeURIComponent(code)}`)).data;
}

export async function joinProduction(client: AxiosInstance, code: string): Promise<Production> {
  return (await client.post<Production>("/productions/join", { code })).data;
}

export async function regenerateInviteCode(
  client: AxiosInstance,
  productionId: string,
): Promise<void> {
  await client.post(`/productions/${productionId}/invite/regenerate`);
}

export async function changeMemberRole(
  client: AxiosInstance,
  productionId: string,
  userId: string,
  role: Role,
): Promise<void> {
  await client.patch(`/productions/${productionId}/members/${userId}`, { role });
}

export async function removeMember(
  client: AxiosInstance,
  productionId: string,
  userId: string,
): Promise<void> {
  await client.delete(`/productions/${productionId}/members/${userId}`);
}

export async function getChanges(
  client: AxiosInstance,
  productionId: string,
  cursor: string | null,
): Promise<ChangePage> {
  const path = `/productions/${productionId}/changes`;
  return (await client.get<ChangePage>(path, { params: { cursor } })).data;
}
