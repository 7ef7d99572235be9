import sharp from "sharp";

import { Account, DEMO_PASSWORD } from "~/dev/seed/Account";
import type { Actor, Authentication, Warehouse } from "~/types/entities";
import type { ProductionView } from "~/types/sync";

export function createJpeg(): Promise<Buffer> {
  return sharp({ create: { width: 16, height: 12, channels: 3, background: "#b5651d" } })
    .jpeg()
    .toBuffer();
}

/** Returns the same user with a new token. */
export async function signInAgain(account: Account): Promise<Account> {
  const credentials = { email: account.user.email, password: DEMO_PASSWORD };
  const { token, user } = await account.request<Authentication>("POST", "/auth/login", credentials);
  return new Account(account.apiUrl, token, user);
}

type Content = Pick<ProductionView, "props" | "warehouses" | "actors" | "decors">;

/** Returns plain data in id order, so that a phone and the server can be compared. */
export function normalizeContent({ props, warehouses, actors, decors }: Content): Content {
  const sortById = <Item extends { id: string }>(items: Item[]) =>
    items.toSorted((first, second) => first.id.localeCompare(second.id));
  return {
    props: sortById(props),
    warehouses: sortById(warehouses),
    actors: sortById(actors),
    decors: sortById(decors),
  };
}

/** Reads the list routes, which share no code path with the change feed's cursor. */
export async function readServerContent(account: Account, productionId: string): Promise<Content> {
  const query = `?productionId=${productionId}`;
  const [props, warehouses, actors, decors] = await Promise.all([
    account.listProps(productionId),
    account.request<Warehouse[]>("GET", `/warehouses${query}`),
    account.request<Actor[]>("GET", `/actors${query}`),
    account.request<Actor[]>("GET", `/decors${query}`),
  ]);
  return normalizeContent({ props, warehouses, actors, decors });
}
