/** Returns the first character of each of the first two words of `name`, in upper case. */
export function getInitials(name: string): string {
  const words = name.normalize("NFC").match(/[\p{L}\p{N}]\S*/gu) ?? [name];
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}
