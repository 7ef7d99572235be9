import type { Prop } from "~/types/entities";
import type { ChangeSubject } from "~/types/sync";

export function describeEntity(name: string): ChangeSubject {
  return { name, serialNumber: null, count: 1 };
}

export function describeProps(
  propsById: ReadonlyMap<string, Prop>,
  propIds: string[],
): ChangeSubject {
  const firstProp = propsById.get(propIds[0] ?? "");
  return {
    name: firstProp?.name ?? "",
    serialNumber: firstProp?.serialNumber ?? null,
    count: propIds.length,
  };
}
