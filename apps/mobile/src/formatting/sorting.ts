// On Hermes, `localeCompare` constructs a native collator for each call.
const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

/** Orders alphabetically, with numbers by value: "Block 2" precedes "Block 10". */
export function compareNames(first: string, second: string): number {
  return NAME_COLLATOR.compare(first, second);
}

/** Returns a sorted copy of `items`. */
export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => compareNames(first.name, second.name));
}
