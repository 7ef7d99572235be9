import type { Schemas } from "~/api/types";
import {
  MAX_LOCATION_LENGTH,
  MAX_PRODUCTION_NAME_LENGTH,
  MAX_PROP_NAME_LENGTH,
  MAX_TAG_NAME_LENGTH,
  MAX_WAREHOUSE_NAME_LENGTH,
} from "~/constants/limits";
import { Account } from "~/dev/seed/Account";
import {
  ACTOR_NAMES,
  DECOR_NAMES,
  PRODUCTION_NAME,
  UNASSIGNED_PROPS,
  WAREHOUSES,
  type DemoProp,
} from "~/dev/seed/demoData";
import { renderPicture, type PictureSource } from "~/dev/seed/pictures";
import { addDays, toCalendarDate } from "~/utils/calendarDate";

const HOUR_MS = 3_600_000;
const FIRST_CAPTURE_AGE_MS = 14 * 24 * HOUR_MS;
const CAPTURE_INTERVAL_MS = 4.3 * HOUR_MS;
const EDIT_DELAY_MS = 26 * HOUR_MS;

export const DEMO_USERS = {
  admin: { email: "admin@example.com", displayName: "Set Decorator" },
  manager: { email: "manager@example.com", displayName: "Prop Master" },
  member: { email: "member@example.com", displayName: "Set Dresser" },
};

export type Crew = Record<keyof typeof DEMO_USERS, Account>;

export interface Demo extends Crew {
  production: Schemas["Production"];
  warehouses: Schemas["Warehouse"][];
  props: Schemas["Prop"][];
}

export interface SeedOptions {
  getPicture?: PictureSource;
  /** Changes each name and location. `maxLength` is the API's limit for it. */
  formatName?: (name: string, maxLength: number) => string;
}

/** Returns the local calendar date `dayCount` days from today, as YYYY-MM-DD. */
function getDueDate(dayCount: number | undefined): string | null {
  return dayCount === undefined ? null : addDays(toCalendarDate(new Date()), dayCount);
}

async function createIdsByName(
  names: string[],
  create: (name: string) => Promise<{ id: string }>,
): Promise<Map<string | undefined, string>> {
  const entries = names.map(async (name) => [name, (await create(name)).id] as const);
  return new Map(await Promise.all(entries));
}

export async function signUpCrew(apiUrl: string, emailPrefix = ""): Promise<Crew> {
  const signUp = ({ email, displayName }: typeof DEMO_USERS.admin): Promise<Account> =>
    Account.signUp(apiUrl, emailPrefix + email, displayName);
  const [admin, manager, member] = await Promise.all([
    signUp(DEMO_USERS.admin),
    signUp(DEMO_USERS.manager),
    signUp(DEMO_USERS.member),
  ]);
  return { admin, manager, member };
}

/** Creates a production in which each account of `crew` has the role that it is named after. */
export async function createCrewProduction(
  { admin, manager, member }: Crew,
  name: string,
): Promise<Schemas["Production"]> {
  const production = await admin.createProduction(name);
  await admin.addMember(production, manager, "manager");
  await admin.addMember(production, member, "member");
  return production;
}

/** Builds the demo production through the API. */
export async function seedDemo(
  crew: Crew,
  { getPicture = renderPicture, formatName = (name) => name }: SeedOptions = {},
): Promise<Demo> {
  const { admin, manager, member } = crew;
  const production = await createCrewProduction(
    crew,
    formatName(PRODUCTION_NAME, MAX_PRODUCTION_NAME_LENGTH),
  );
  const decorIds = await createIdsByName(DECOR_NAMES, (name) =>
    manager.createDecor(production.id, formatName(name, MAX_TAG_NAME_LENGTH)),
  );
  const actorIds = await createIdsByName(ACTOR_NAMES, (name) =>
    manager.createActor(production.id, formatName(name, MAX_TAG_NAME_LENGTH)),
  );
  const warehouses: Schemas["Warehouse"][] = [];
  const props: Schemas["Prop"][] = [];

  async function createProp(demoProp: DemoProp, warehouseId: string | null): Promise<void> {
    const { artwork, name, decor, actor, dueInDays, photoCount = 1, ...changes } = demoProp;
    const index = props.length;
    const [author, editor] = index % 3 === 0 ? [manager, admin] : [member, manager];
    const captureTime = Date.now() - FIRST_CAPTURE_AGE_MS + index * CAPTURE_INTERVAL_MS;
    const fields = {
      name: name && formatName(name, MAX_PROP_NAME_LENGTH),
      warehouseId,
      decorId: decorIds.get(decor),
      actorId: actorIds.get(actor),
    };
    const { id } = await author.createProp(production.id, fields, new Date(captureTime));
    for (let photoIndex = 0; photoIndex < photoCount; photoIndex++) {
      await author.uploadPhoto(id, await getPicture(artwork, index + photoIndex * 4));
    }
    const currentLocation =
      changes.currentLocation && formatName(changes.currentLocation, MAX_LOCATION_LENGTH);
    const edit = { ...changes, currentLocation, dueDate: getDueDate(dueInDays) };
    props.push(await editor.editProp(id, edit, new Date(captureTime + EDIT_DELAY_MS)));
  }

  for (const { props: demoProps, name, dueInDays, ...fields } of WAREHOUSES) {
    const warehouse = await manager.createWarehouse(production.id, {
      ...fields,
      name: formatName(name, MAX_WAREHOUSE_NAME_LENGTH),
      dueDate: getDueDate(dueInDays),
    });
    warehouses.push(warehouse);
    for (const demoProp of demoProps) {
      await createProp(demoProp, warehouse.id);
    }
  }
  for (const demoProp of UNASSIGNED_PROPS) {
    await createProp(demoProp, null);
  }
  return { ...crew, production, warehouses, props };
}
