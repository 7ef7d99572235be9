import * as fc from "fast-check";

const HOUR_MS = 3_600_000;

const fault = fc.constantFrom(
  "dropRequest",
  "dropResponse",
  "dropResponse",
  "captivePortal",
  "proxyError",
  "none",
);
/** Selects an item of a list by remainder, so that a step stays valid while a sequence shrinks. */
const index = fc.nat(20);
const indexes = fc.array(index, { minLength: 1, maxLength: 4 });
const status = fc.constantFrom("pulled", "returned", "missing");

function defineAction<Type extends string, Fields extends object>(
  type: Type,
  weight: number,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  const arbitrary = fc.record(fields).map((values) => ({ type, ...(values as Fields) }));
  return { weight, arbitrary };
}

const userAction = fc.oneof(
  defineAction("capture", 12, { count: fc.integer({ min: 1, max: 3 }), index }),
  defineAction("addPhoto", 3, { index }),
  defineAction("writeNote", 6, { index }),
  defineAction("setStatus", 6, { indexes, status, isUndone: fc.boolean() }),
  defineAction("changeWarehouse", 2, { indexes, index }),
  defineAction("deleteProps", 3, { indexes }),
  defineAction("createWarehouse", 2, {}),
  defineAction("renameWarehouse", 1, { index }),
  defineAction("deleteWarehouse", 1, { index }),
  defineAction("createActor", 1, {}),
  defineAction("discardPhoto", 1, { index }),
  defineAction("saveRejectedPhoto", 2, {}),
);

const phoneEvent = fc.oneof(
  defineAction("changeRole", 2, { role: fc.constantFrom("manager", "member") }),
  defineAction("toggleMembership", 1, {}),
  defineAction("expireToken", 1, {}),
  defineAction("setClock", 2, { errorMs: fc.integer({ min: -9 * HOUR_MS, max: 9 * HOUR_MS }) }),
  defineAction("setConnection", 4, {
    fault: fc.constantFrom("none", "dropRequest", "captivePortal"),
  }),
  defineAction("restart", 3, {}),
  defineAction("advanceTime", 8, { durationMs: fc.constantFrom(3000, 9000, 60_000) }),
);

const stepFields = {
  phoneIndex: fc.nat(2),
  /** What happens to the phone's next requests. */
  faults: fc.array(fault, { maxLength: 3 }),
  /** Kills the app after this many storage operations. */
  operationsUntilCrash: fc.oneof({ weight: 5, arbitrary: fc.constant(null) }, fc.nat(12)),
  /** Otherwise the next step overlaps with this one's requests. */
  waitsUntilIdle: fc.boolean(),
};

const step = fc.oneof(
  { weight: 2, arbitrary: fc.record({ ...stepFields, action: userAction }) },
  fc.record({ ...stepFields, event: phoneEvent }),
);

export const stepSequence = fc.array(step, { minLength: 1, maxLength: 30, size: "max" });

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Fault = ValueOf<typeof fault>;
export type UserAction = ValueOf<typeof userAction>;
export type PhoneEvent = ValueOf<typeof phoneEvent>;
export type Step = ValueOf<typeof step>;
