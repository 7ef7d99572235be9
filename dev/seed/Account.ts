import { randomUUID } from "node:crypto";

import type { Schemas } from "~/api/types";

type Role = Schemas["Member"]["role"];
export type PropChanges = Schemas["PropChanges"];
export type PropFields = Pick<PropChanges, "name" | "warehouseId" | "decorId" | "actorId">;
export type WarehouseFields = Partial<
  Omit<Schemas["Warehouse"], "id" | "productionId" | "createdAt">
>;

export const DEMO_PASSWORD = "pullsheet-demo";

async function readJson<Body>(response: Response): Promise<Body> {
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${response.url} returned status ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : (undefined as Body);
}

/** A signed-in user who calls the API directly. The seed and the end-to-end tests use it. */
export class Account {
  constructor(
    readonly apiUrl: string,
    readonly token: string,
    readonly user: Schemas["User"],
  ) {}

  static async signUp(apiUrl: string, email: string, displayName: string): Promise<Account> {
    const response = await fetch(`${apiUrl}/auth/signup`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ email, displayName, password: DEMO_PASSWORD }),
    });
    const { token, user } = await readJson<Schemas["Authentication"]>(response);
    return new Account(apiUrl, token, user);
  }

  /** Resolves to the response whatever its status. */
  send(method: string, path: string, body?: object): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(this.apiUrl + path, {
      method,
      headers: {
        Authorization: `Bearer ${this.token}`,
        ...(isJson && { "Content-Type": "application/json" }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  /** Resolves to the parsed body, and rejects on a status other than 2xx. */
  async request<Body>(method: string, path: string, body?: object): Promise<Body> {
    return readJson(await this.send(method, path, body));
  }

  createProduction(name: string): Promise<Schemas["Production"]> {
    return this.request("POST", "/productions", { name });
  }

  /** Lets `account` join `production`, of which this account is an Admin, with `role`. */
  async addMember(production: Schemas["Production"], account: Account, role: Role): Promise<void> {
    await account.request("POST", "/productions/join", { code: production.inviteCode });
    const path = `/productions/${production.id}/members/${account.user.id}`;
    await this.request("PATCH", path, { role });
  }

  removeMember(productionId: string, account: Account): Promise<void> {
    return this.request("DELETE", `/productions/${productionId}/members/${account.user.id}`);
  }

  createWarehouse(productionId: string, fields: WarehouseFields): Promise<Schemas["Warehouse"]> {
    const defaults = { id: randomUUID(), productionId, colorIndex: 0, iconIndex: 0 };
    return this.request("POST", "/warehouses", { ...defaults, ...fields });
  }

  createActor(productionId: string, name: string): Promise<Schemas["Actor"]> {
    return this.request("POST", "/actors", { id: randomUUID(), productionId, name });
  }

  createDecor(productionId: string, name: string): Promise<Schemas["Decor"]> {
    return this.request("POST", "/decors", { id: randomUUID(), productionId, name });
  }

  /** Creates a prop that has no photo yet. */
  createProp(
    productionId: string,
    fields: PropFields,
    updatedAt = new Date(),
  ): Promise<Schemas["Prop"]> {
    return this.request("POST", "/props", { id: randomUUID(), productionId, updatedAt, ...fields });
  }

  editProp(propId: string, changes: PropChanges, updatedAt = new Date()): Promise<Schemas["Prop"]> {
    return this.request("PATCH", `/props/${propId}`, { updatedAt, ...changes });
  }

  uploadPhoto(propId: string, jpeg: Buffer): Promise<Schemas["Photo"]> {
    const form = new FormData();
    form.append("id", randomUUID());
    form.append("file", new Blob([new Uint8Array(jpeg)], { type: "image/jpeg" }), "photo.jpg");
    return this.request("POST", `/props/${propId}/photos`, form);
  }

  async downloadPhoto(photoId: string, query = ""): Promise<Buffer> {
    const response = await this.send("GET", `/photos/${photoId}${query}`);
    return Buffer.from(await response.arrayBuffer());
  }

  getProp(propId: string): Promise<Schemas["Prop"]> {
    return this.request("GET", `/props/${propId}`);
  }

  /** Returns the first page of the production's props. */
  async listProps(productionId: string): Promise<Schemas["Prop"][]> {
    const path = `/props?productionId=${productionId}`;
    return (await this.request<{ items: Schemas["Prop"][] }>("GET", path)).items;
  }
}
