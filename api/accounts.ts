import type { AxiosInstance } from "axios";

import type { RequestBody } from "~/api/types";
import type { Authentication, User } from "~/types/entities";

export async function signUp(
  client: AxiosInstance,
  body: RequestBody<"/auth/signup", "post">,
): Promise<Authentication> {
  return (await client.post<Authentication>("/auth/signup", body)).data;
}

export async function signIn(
  client: AxiosInstance,
  body: RequestBody<"/auth/login", "post">,
): Promise<Authentication> {
  return (await client.post<Authentication>("/auth/login", body)).data;
}

export async function signOut(client: AxiosInstance): Promise<void> {
  await client.post("/auth/logout");
}

export async function getCurrentUser(client: AxiosInstance): Promise<User> {
  return (await client.get<User>("/me")).data;
}

export async function updateCurrentUser(
  client: AxiosInstance,
  body: RequestBody<"/me", "patch">,
): Promise<User> {
  return (await client.patch<User>("/me", body)).data;
}

export async function changePassword(
  client: AxiosInstance,
  body: RequestBody<"/me/password", "post">,
): Promise<void> {
  await client.post("/me/password", body);
}

export async function deleteAccount(
  client: AxiosInstance,
  body: RequestBody<"/me/delete", "post">,
): Promise<void> {
  await client.post("/me/delete", body);
}

export async function requestPasswordReset(
  client: AxiosInstance,
  body: RequestBody<"/auth/password-reset", "post">,
): Promise<void> {
  await client.post("/auth/password-reset", body);
}

export async function confirmPasswordReset(
  client: AxiosInstance,
  body: RequestBody<"/auth/password-reset/confirm", "post">,
): Promise<Authentication> {
  return (await client.post<Authentication>("/auth/password-reset/confirm", body)).data;
}
