/** Returns the fields of `values` that are defined and differ from those of `current`. */
export function getChangedFields<Fields extends object>(
  current: NoInfer<Fields>,
  values: Fields,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => value !== undefined && value !== current[field as keyof Fields],
    ),
  ) as Partial<Fields>;
}
