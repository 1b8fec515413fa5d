const ACCENTED_LATIN_RANGE = { first: 0xc0, last: 0x17f };
const GLOB_WILDCARDS = '*?[';

function removeAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/([a-z])\p{M}+/giu, '$1')
    .normalize('NFC');
}

function buildAccentedVariants(): Map<string, string> {
  const variants = new Map<string, string>();
  for (let codePoint = ACCENTED_LATIN_RANGE.first; codePoint <= ACCENTED_LATIN_RANGE.last; codePoint += 1) {
    const letter = String.fromCodePoint(codePoint);
    const baseLetter = removeAccents(letter).toLowerCase();
    variants.set(baseLetter, (variants.get(baseLetter) ?? '') + letter);
  }
  return variants;
}

const ACCENTED_VARIANTS = buildAccentedVariants();

function createCharacterPattern(character: string): string {
  const upperCase = character.toUpperCase();
  if (upperCase !== character) return `[${character}${upperCase}${ACCENTED_VARIANTS.get(character) ?? ''}]`;
  return GLOB_WILDCARDS.includes(character) ? `[${character}]` : character;
}

/**
 * Returns one SQLite GLOB pattern per word, which matches it in any case and with any accents.
 * LIKE would ignore the case of ASCII letters only.
 */
export function createSearchPatterns(searchText: string): string[] {
  const words = removeAccents(searchText).toLowerCase().match(/\S+/g) ?? [];
  return words.map((word) => `*${Array.from(word, createCharacterPattern).join('')}*`);
}
