import type { Prop } from "~/types/entities";

export interface LocationUsage {
  location: string;
  propCount: number;
}

/** Returns the locations that `props` are at, the most used first. */
export function listLocations(props: readonly Pick<Prop, "currentLocation">[]): LocationUsage[] {
  const propCounts = new Map<string, number>();
  for (const { currentLocation } of props) {
    if (currentLocation)
      propCounts.set(currentLocation, (propCounts.get(currentLocation) ?? 0) + 1);
  }
  return Array.from(propCounts, ([location, propCount]) => ({ location, propCount })).sort(
    (first, second) => second.propCount - first.propCount,
  );
}
