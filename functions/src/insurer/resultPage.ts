import type { InsurerRecord } from '../../../domain/referral';
import { normalizeLine } from '../../../domain/text';
import {
  parseBranchCode,
  parseDate,
  parseDateRange,
  parseNameBeforeAddress,
  parseQueuePosition,
  parseReferralType,
  parseStatus,
  parseTownFromAddress,
} from './fieldParsers';
import type { HtmlPage } from './htmlPage';
import { ReferralNotFoundError, SourceChangedError } from './insurerErrors';
import {
  EMPTY_VALUE_PHRASES,
  NOT_FOUND_PHRASES,
  type ResultField,
} from './insurerSite';
import {
  extractLabelledValues,
  getFieldValues,
  type LabelledValue,
} from './labelledValues';
import { createStatementMatcher, normalizeWords } from './phrases';
import { createUnreadablePageError } from './unreadablePage';

export interface InsurerLogger {
  warn(message: string, fields?: Record<string, unknown>): void;
}

const EMPTY_VALUES = EMPTY_VALUE_PHRASES.map(normalizeWords);
const isNotFoundStatement = createStatementMatcher(NOT_FOUND_PHRASES);

function createFieldError(field: ResultField, problem: string): Error {
  return new SourceChangedError(`result page: label=${field} ${problem}`);
}

function hasLabel(pairs: LabelledValue[], field: ResultField): boolean {
  return getFieldValues(pairs, field).length > 0;
}

/** Returns the distinct non-empty values of `field`. */
function getTexts(pairs: LabelledValue[], field: ResultField): string[] {
  const texts = new Set(getFieldValues(pairs, field).map(normalizeLine));
  return [...texts].filter(
    text =>
      !/^\p{Pd}*$/u.test(text) && !EMPTY_VALUES.includes(normalizeWords(text)),
  );
}

/** Returns null for an empty field. Throws unless all its occurrences parse to the same value. */
function readField<Value>(
  pairs: LabelledValue[],
  field: ResultField,
  parse: (text: string) => Value | null,
): Value | null {
  const values = getTexts(pairs, field).map(parse);
  if (values.includes(null)) {
    throw createFieldError(field, 'has an unrecognised value');
  }
  if (new Set(values.map(value => JSON.stringify(value))).size > 1) {
    throw createFieldError(field, 'has conflicting values');
  }
  return values[0] ?? null;
}

/** Like `readField`, but logs an unreadable value and returns null. */
function readOptionalField<Value>(
  pairs: LabelledValue[],
  field: ResultField,
  parse: (text: string) => Value | null,
  logger: InsurerLogger,
): Value | null {
  try {
    return readField(pairs, field, parse);
  } catch {
    logger.warn('Insurer result has an unrecognised value', { field });
    return null;
  }
}

function readFacility(
  pairs: LabelledValue[],
): Pick<InsurerRecord, 'facilityName' | 'facilityTown'> {
  if (hasLabel(pairs, 'facilityTown')) {
    return {
      facilityName: readField(pairs, 'facilityName', String),
      facilityTown: readField(pairs, 'facilityTown', String),
    };
  }
  const address =
    readField(pairs, 'facilityAddress', String) ??
    readField(pairs, 'facilityName', String);
  return {
    facilityName: readField(pairs, 'facilityName', parseNameBeforeAddress),
    facilityTown: parseTownFromAddress(address ?? ''),
  };
}

function readStay(
  pairs: LabelledValue[],
): Pick<InsurerRecord, 'stayStart' | 'stayEnd'> {
  const range = readField(pairs, 'stayRange', parseDateRange);
  const stayStart =
    readField(pairs, 'stayStart', parseDate) ?? range?.start ?? null;
  const stayEnd = readField(pairs, 'stayEnd', parseDate) ?? range?.end ?? null;
  if (range && (range.start !== stayStart || range.end !== stayEnd)) {
    throw createFieldError('stayRange', 'conflicts with stayStart or stayEnd');
  }
  if (stayStart && stayEnd && stayEnd < stayStart) {
    throw createFieldError('stayEnd', 'is before stayStart');
  }
  return { stayStart, stayEnd };
}

/** A label that the status requires may have an empty value, but its absence suggests a renamed label. */
function getRequiredFields(
  pairs: LabelledValue[],
  record: InsurerRecord,
): ResultField[] {
  if (record.status === 'queued') {
    return ['queuePosition'];
  }
  if (record.status !== 'assigned') {
    return [];
  }
  // An outpatient agrees the dates with the facility.
  return record.referralType === 'outpatient' || hasLabel(pairs, 'stayRange')
    ? ['facilityName']
    : ['facilityName', 'stayStart'];
}

function countNotFoundStatements({ content }: HtmlPage): number {
  const sentences: string[] = content.text.match(/[^.!?\n]+\??/g) ?? [];
  return sentences.filter(
    sentence => !/[?"„]/.test(sentence) && isNotFoundStatement(sentence),
  ).length;
}

/** Not-found wording that `formPage` already showed before the search is treated as help text. */
export function parseResultPage(
  page: HtmlPage,
  logger: InsurerLogger,
  formPage?: HtmlPage,
): InsurerRecord {
  const pairs = extractLabelledValues(page.content).filter(
    ({ value }) => !isNotFoundStatement(value),
  );
  const status = readField(pairs, 'status', parseStatus);
  const queuePosition = readField(pairs, 'queuePosition', parseQueuePosition);

  const helpTextCount = formPage ? countNotFoundStatements(formPage) : 0;
  if (countNotFoundStatements(page) > helpTextCount) {
    throw status === null && queuePosition === null
      ? new ReferralNotFoundError()
      : new SourceChangedError(
          'result page: has both a result and a not-found message',
        );
  }
  if (status === null) {
    throw createUnreadablePageError(
      page,
      'result page: label=status is missing',
    );
  }

  const record: InsurerRecord = {
    status,
    queuePosition,
    referralType: readOptionalField(
      pairs,
      'referralType',
      parseReferralType,
      logger,
    ),
    branchCode: readOptionalField(pairs, 'branch', parseBranchCode, logger),
    ...readFacility(pairs),
    ...readStay(pairs),
  };
  const missingField = getRequiredFields(pairs, record).find(
    field => !hasLabel(pairs, field),
  );
  if (missingField) {
    throw createFieldError(missingField, 'is missing');
  }
  return record;
}
