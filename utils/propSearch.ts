import type { Prop } from "~/types/entities";
import { normalizeText } from "~/utils/normalizeText";

export interface SearchContext {
  /** The warehouses, decors and actors that props refer to. */
  namedEntities: readonly { id: string; name: string }[];
  /** The word before the number in an unnamed prop's title. */
  unnamedTitle: string;
}

const TERM_SEPARATORS = /[\s,;.:!?"“”„«»()/·–-]+/;
const NUMBER_TERM = /^#?(\d+)$/;

// A changed prop is a new object, so an entry is never stale.
const searchTexts = new WeakMap<Prop, string>();

function getSearchText(prop: Prop): string {
  let searchText = searchTexts.get(prop);
  if (searchText === undefined) {
    searchText = normalizeText(`${prop.name} ${prop.currentLocation} ${prop.note}`);
    searchTexts.set(prop, searchText);
  }
  return searchText;
}

/** Normalises the text of `props` ahead of their first search. */
export function prepareSearch(props: readonly Prop[]): void {
  props.forEach(getSearchText);
}

function getSearchTerms(query: string): string[] {
  return normalizeText(query)
    .split(TERM_SEPARATORS)
    .filter((term) => term !== "" && term !== "#");
}

function parseSerialNumber(term: string): number | undefined {
  const digits = NUMBER_TERM.exec(term)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

function createTermMatcher(term: string, context: SearchContext): (prop: Prop) => boolean {
  const serialNumber = parseSerialNumber(term);
  const matchesUnnamed = normalizeText(context.unnamedTitle).includes(term);
  const matchingIds = new Set<string | null>(
    context.namedEntities
      .filter((entity) => normalizeText(entity.name).includes(term))
      .map((entity) => entity.id),
  );

  // "14" also finds 142 while the user is typing; "#14" finds only 14.
  const matchesNumber = (prop: Prop): boolean =>
    prop.serialNumber === serialNumber || String(prop.serialNumber).startsWith(term);

  const matchesLink = (prop: Prop): boolean =>
    matchingIds.has(prop.warehouseId) ||
    matchingIds.has(prop.decorId) ||
    matchingIds.has(prop.actorId);

  return (prop) =>
    (matchingIds.size > 0 && matchesLink(prop)) ||
    (matchesUnnamed && prop.name === "") ||
    (serialNumber !== undefined && matchesNumber(prop)) ||
    getSearchText(prop).includes(term);
}

/** Returns the props that match every word of `query`. One whose number was typed comes first. */
export function searchProps(
  props: readonly Prop[],
  query: string,
  context: SearchContext,
): readonly Prop[] {
  const terms = getSearchTerms(query);
  const matches = terms.reduce(
    (remainingProps, term) => remainingProps.filter(createTermMatcher(term, context)),
    props,
  );

  const serialNumber = terms.map(parseSerialNumber).find((number) => number !== undefined);
  if (serialNumber === undefined) return matches;
  const exactMatch = matches.find((prop) => prop.serialNumber === serialNumber);
  return exactMatch ? [exactMatch, ...matches.filter((prop) => prop !== exactMatch)] : matches;
}
