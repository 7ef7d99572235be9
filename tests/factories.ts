import { randomUUID } from "node:crypto";

import type {
  Actor,
  Member,
  Production,
  PropEvent,
  ServerPhoto,
  ServerProp,
  User,
  Warehouse,
} from "~/types/entities";
import type { Capture } from "~/types/sync";

export const USER_ID = "00000000-0000-4000-8000-000000000001";
export const PRODUCTION_ID = "00000000-0000-4000-8000-000000000002";
const CREATED_AT = "2024-03-01T09:00:00.000Z";

let lastSerialNumber = 0;

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: "prop.master@example.com",
    displayName: "Prop Master",
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildProduction(fields: Partial<Production> = {}): Production {
  return {
    id: PRODUCTION_ID,
    name: "Night Shift",
    inviteCode: "ABCD2345",
    inviteUrl: "https://api.example.com/join/ABCD2345",
    currency: "USD",
    createdBy: USER_ID,
    createdAt: CREATED_AT,
    role: "admin",
    ...fields,
  };
}

export function buildMember(fields: Partial<Member> = {}): Member {
  return {
    userId: randomUUID(),
    displayName: "Set Dresser",
    role: "member",
    joinedAt: CREATED_AT,
    ...fields,
  };
}

export function buildWarehouse(fields: Partial<Warehouse> = {}): Warehouse {
  return {
    id: randomUUID(),
    productionId: PRODUCTION_ID,
    name: "Stage B",
    colorIndex: 3,
    iconIndex: 7,
    dueDate: null,
    contactPhone: "",
    address: "",
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildActor(fields: Partial<Actor> = {}): Actor {
  return { id: randomUUID(), productionId: PRODUCTION_ID, name: "Detective", ...fields };
}

export function buildDecor(fields: Partial<Actor> = {}): Actor {
  return buildActor({ name: "Diner", ...fields });
}

export function buildPhoto(fields: Partial<ServerPhoto> = {}): ServerPhoto {
  return {
    id: randomUUID(),
    propId: randomUUID(),
    width: 800,
    height: 600,
    bytes: 40_000,
    uploadedBy: USER_ID,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildProp(fields: Partial<ServerProp> = {}): ServerProp {
  const id = fields.id ?? randomUUID();
  return {
    id,
    productionId: PRODUCTION_ID,
    serialNumber: ++lastSerialNumber,
    warehouseId: null,
    name: "Brass lamp",
    decorId: null,
    actorId: null,
    status: "pulled",
    note: "",
    currentLocation: "",
    dueDate: null,
    isDamaged: false,
    replacementValue: null,
    createdBy: USER_ID,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    returnedAt: null,
    photos: [buildPhoto({ propId: id })],
    ...fields,
  };
}

export function buildPropEvent(fields: Partial<PropEvent> = {}): PropEvent {
  return {
    id: randomUUID(),
    propId: randomUUID(),
    userId: USER_ID,
    userDisplayName: "Prop Master",
    type: "created",
    from: null,
    to: null,
    at: CREATED_AT,
    isSuperseded: false,
    ...fields,
  };
}

/** The caller stores the photo's file. */
export function buildCapture(): Capture {
  const id = randomUUID();
  return {
    propId: randomUUID(),
    photo: { id, fileName: `captures/${id}.jpg`, width: 800, height: 600 },
  };
}

export const NO_CAPTURE_DETAILS = { name: "", warehouseId: null, decorId: null, actorId: null };
