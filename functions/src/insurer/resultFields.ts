import { normalizeLine } from '../../../domain/text';
import { NUMBER_TERMINATOR } from './htmlPage';
import { SourceChangedError } from './insurerErrors';
import {
  EMPTY_VALUE_PHRASES,
  RESULT_LABELS,
  type ResultField,
} from './insurerSite';
import type { LabelledValue } from './labelledValues';
import { normalizeWords } from './phrases';

const EMPTY_VALUE = new RegExp(
  `^(?:${EMPTY_VALUE_PHRASES.map(normalizeWords).join('|')})(?: [a-z]+)*$`,
);
const ADJACENT_NUMBER_BOUNDARY = new RegExp(
  `${NUMBER_TERMINATOR} *(?=[0-9])`,
  'g',
);

export function createFieldError(field: ResultField, problem: string): Error {
  return new SourceChangedError(`result page: label=${field} ${problem}`);
}

export function hasLabel(pairs: LabelledValue[], field: ResultField): boolean {
  return getFieldValues(pairs, field).length > 0;
}

export function getFieldValues(
  pairs: LabelledValue[],
  field: ResultField,
): string[] {
  const labels = RESULT_LABELS[field].map(normalizeWords);
  return pairs
    .filter(({ label }) => labels.includes(label))
    .map(({ value }) => value);
}

/** Keeps line breaks, and adds one between the numbers of adjacent elements. */
function normalizeValue(value: string): string {
  return value
    .replace(ADJACENT_NUMBER_BOUNDARY, '\n')
    .replaceAll(NUMBER_TERMINATOR, '')
    .split('\n')
    .map(normalizeLine)
    .filter(line => line !== '')
    .join('\n');
}

/** Returns the distinct non-empty values of `field`. */
function getDistinctValues(
  pairs: LabelledValue[],
  field: ResultField,
): string[] {
  const texts = new Set(getFieldValues(pairs, field).map(normalizeValue));
  return [...texts].filter(
    text => !/^\p{Pd}*$/u.test(text) && !EMPTY_VALUE.test(normalizeWords(text)),
  );
}

/** Returns null for an empty field. Throws unless all its occurrences parse to the same value. */
export function readField<Value>(
  pairs: LabelledValue[],
  field: ResultField,
  parse: (text: string) => Value | null,
): Value | null {
  const values = getDistinctValues(pairs, field).map(parse);
  if (values.includes(null)) {
    throw createFieldError(field, 'has an unrecognised value');
  }
  if (new Set(values.map(value => JSON.stringify(value))).size > 1) {
    throw createFieldError(field, 'has conflicting values');
  }
  return values[0] ?? null;
}
