import type { InsurerRecord, InsurerStatus } from '../../../domain/referral';
import { hasLabelAsFacilityValue, readFacility } from './facilityFields';
import {
  findDates,
  parseBranchCode,
  parseDate,
  parseDateRange,
  parseQueuePosition,
  parseReferralType,
  parseStatus,
} from './fieldParsers';
import type { HtmlPage } from './htmlPage';
import { ReferralNotFoundError, SourceChangedError } from './insurerErrors';
import { NOT_FOUND_PHRASES, type ResultField } from './insurerSite';
import { extractLabelledValues, type LabelledValue } from './labelledValues';
import { createStatementMatcher } from './phrases';
import { createFieldError, hasLabel, readField } from './resultFields';
import { createUnreadablePageError } from './unreadablePage';

export interface InsurerLogger {
  warn(message: string, fields?: Record<string, unknown>): void;
}

// With any other status, the same labels describe something else, such as the issuing clinic.
const STATUSES_WITH_STAY_FIELDS: InsurerStatus[] = [
  'assigned',
  'returned',
  'completed',
];
const isNotFoundStatement = createStatementMatcher(NOT_FOUND_PHRASES);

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

function readStay(
  pairs: LabelledValue[],
  pageText: string,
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
  // A page may give only the start, but a later date suggests an end under an unknown label.
  if (
    stayStart &&
    !stayEnd &&
    !hasLabel(pairs, 'stayEnd') &&
    findDates(pageText).some(date => date > stayStart)
  ) {
    throw createFieldError('stayEnd', 'is missing');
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
  const isUndated = record.referralType === 'outpatient' && !record.stayEnd;
  return isUndated || hasLabel(pairs, 'stayRange')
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
    pair => !isNotFoundStatement(pair.value) && !hasLabelAsFacilityValue(pair),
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

  const stayPairs = STATUSES_WITH_STAY_FIELDS.includes(status) ? pairs : [];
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
    ...readFacility(stayPairs, page.content.text),
    ...readStay(stayPairs, page.content.text),
  };
  const missingField = getRequiredFields(pairs, record).find(
    field => !hasLabel(pairs, field),
  );
  if (missingField) {
    throw createFieldError(missingField, 'is missing');
  }
  if (record.facilityName !== null && record.facilityTown === null) {
    // Without a town, facilities of the same name share one facilityId.
    logger.warn('Insurer result has a facility without a town');
  }
  return record;
}
