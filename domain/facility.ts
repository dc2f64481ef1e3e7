import { foldText } from './text';

const MAX_FACILITY_ID_LENGTH = 300;
const HASH_BASE = 1_114_117n;
const HASH_MODULUS = 18_446_744_073_709_551_557n;

// Matched against folded text in which single spaces replace punctuation.
const LEGAL_FORMS = [
  '(spolka|sp) z ?(o ?o|ogr\\w* odp\\w*)',
  '(spolka|sp) (akcyjna|cywilna|jawna|komandytowa|j|k)',
  's ?[ac]',
  '(samodzielny publiczny |niepubliczny )?(zaklad opieki zdrowotnej|zoz)',
  '(s ?p|n) ?z ?o ?z',
];
const LEGAL_FORM_PATTERN = new RegExp(`\\b(${LEGAL_FORMS.join('|')})\\b`, 'g');
const SPACED_INITIAL_PATTERN = /\b([a-z]) (?=[a-z]\b)/g;

/** A polynomial hash: domain/ imports no Node modules, and the input is not user-controlled. */
function hashText(text: string): string {
  let hash = 0n;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * HASH_BASE + BigInt(text.charCodeAt(index))) % HASH_MODULUS;
  }
  return hash.toString(36);
}

function createSlug(text: string): string {
  return foldText(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(LEGAL_FORM_PATTERN, '')
    .replace(SPACED_INITIAL_PATTERN, '$1')
    .trim()
    .replace(/ +/g, '-');
}

/** Returns `name--town` as a slug that ignores case, diacritics, punctuation and legal form. */
export function createFacilityId(name: string, town: string | null): string {
  const nameSlug = createSlug(name) || hashText(foldText(name));
  const townSlug = createSlug(town ?? '');
  const facilityId = townSlug === '' ? nameSlug : `${nameSlug}--${townSlug}`;
  if (facilityId.length <= MAX_FACILITY_ID_LENGTH) {
    return facilityId;
  }
  const suffix = `-${hashText(facilityId)}`;
  return facilityId.slice(0, MAX_FACILITY_ID_LENGTH - suffix.length) + suffix;
}
