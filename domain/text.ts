// Zero-width spaces, direction marks and soft hyphens arrive with pasted text. U+200D stays: it joins emoji.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Normalises single-line input: composed characters, single spaces, no invisible characters. */
export function normalizeLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Converts to lower case and removes diacritics, for comparison. */
export function foldText(text: string): string {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]/g, '')
      // `ł` has no Unicode decomposition.
      .replace(/ł/g, 'l')
  );
}

/** False for the text that firestore.rules treats as blank: only separators, control and format characters. */
export function hasVisibleCharacter(text: string): boolean {
  return /[^\p{Z}\p{Cc}\p{Cf}]/u.test(text);
}

/** Counts code points, as zod and the Firestore rules do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
