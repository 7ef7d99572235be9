const MAX_LENGTH = 30;

/**
 * Shortens a name for a sentence with a line limit, such as a toast or a sheet's title. The limit
 * would otherwise cut off the verb that follows the name.
 */
export function truncateName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_LENGTH) return name;
  const prefix = characters.slice(0, MAX_LENGTH - 1).join("");
  return `${prefix.trimEnd()}…`;
}
