import type { InsurerRecord } from '../../../domain/referral';
import { normalizeLine } from '../../../domain/text';
import { FORM_LABELS } from './insurerSite';
import type { LabelledValue } from './labelledValues';
import { containsPhrase, normalizeWords } from './phrases';
import { getFieldValues, hasLabel, readField } from './resultFields';

const LEADING_LABEL = /^\s*\p{L}[\p{L} .]*:/u;
const CONTACT_DETAILS_START =
  /,?\s(?=(?:ul|al|pl|tel)\.|(?:adres|tel|telefon):|\d\d-\d{3}\s)/i;
const TOWN_AFTER_POSTCODE =
  /\b\d\d-\d{3}\s(\p{L}[\p{L}\p{Pd} ]*?)(?:$|[,\n]| (?:ul|al|pl|tel)\.)/iu;
const TOWN_NAME = /^\p{Lu}\p{L}+(?:[ -]\p{L}{2,})*$/u;

/** True when an empty name or town is followed by another field. Any text is a name, so no parser would refuse it. */
export function hasLabelAsFacilityValue(pair: LabelledValue): boolean {
  return (
    LEADING_LABEL.test(pair.value) &&
    (hasLabel([pair], 'facilityName') || hasLabel([pair], 'facilityTown'))
  );
}

/** Refuses text that includes another field, because other users see the name and the town. */
function parseName(text: string): string | null {
  return text.includes(':') || containsPhrase(text, FORM_LABELS.referralNumber)
    ? null
    : normalizeLine(text);
}

function parseFacility(text: string): { name: string; address: string } | null {
  const [nameText = ''] = text.split(CONTACT_DETAILS_START, 1);
  const name = parseName(nameText);
  return name ? { name, address: text.slice(nameText.length) } : null;
}

/** Reads the town after the postcode, or else the only part of `address` that is just a name. */
function parseTown(address: string | null): string | null {
  if (address === null) {
    return null;
  }
  const [name = null, secondName] = address
    .split(/[,\n]/)
    .map(part => part.trim())
    .filter(part => TOWN_NAME.test(part));
  return (
    TOWN_AFTER_POSTCODE.exec(address)?.[1]?.trim() ?? (secondName ? null : name)
  );
}

function removeSeparators(text: string): string {
  return normalizeWords(text).replaceAll(' ', '');
}

/** Reads a plain "Adres" directly after the facility's name. Elsewhere it may be the patient's or the branch's. */
function readAdjacentAddress(
  pairs: LabelledValue[],
  pageText: string,
): string | null {
  const [name = ''] = getFieldValues(pairs, 'facilityName');
  const nextPair = pairs[pairs.findIndex(({ value }) => value === name) + 1];
  if (!nextPair) {
    return null;
  }
  // `pairs` omits headings and unknown labels, so only the page text proves adjacency.
  // In a table with a header row, the label is not between the two values.
  const text = removeSeparators(pageText);
  const isAdjacent = [nextPair.label, ''].some(label =>
    text.includes(removeSeparators(name + label + nextPair.value)),
  );
  return isAdjacent
    ? readField([nextPair], 'unqualifiedAddress', String)
    : null;
}

export function readFacility(
  pairs: LabelledValue[],
  pageText: string,
): Pick<InsurerRecord, 'facilityName' | 'facilityTown'> {
  const facility = readField(pairs, 'facilityName', parseFacility);
  return {
    facilityName: facility?.name ?? null,
    facilityTown:
      readField(pairs, 'facilityTown', parseName) ??
      parseTown(readField(pairs, 'facilityAddress', String)) ??
      parseTown(facility?.address ?? null) ??
      parseTown(facility && readAdjacentAddress(pairs, pageText)),
  };
}
