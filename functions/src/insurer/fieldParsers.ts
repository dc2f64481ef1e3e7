import { BRANCHES, findBranch } from '../../../domain/branches';
import {
  calendarDateSchema,
  type CalendarDate,
} from '../../../domain/calendarDate';
import {
  insurerStatusSchema,
  type InsurerRecord,
  type InsurerStatus,
} from '../../../domain/referral';
import { REFERRAL_TYPE_PHRASES, STATUS_PHRASES } from './insurerSite';
import {
  containsPhrase,
  createStatementMatcher,
  normalizeWords,
} from './phrases';

// Each parser takes the normalised lines of one value and returns null when it cannot read them with certainty.

const STATUS_MATCHERS = insurerStatusSchema.options.map(status => ({
  status,
  isMatch: createStatementMatcher(STATUS_PHRASES[status]),
}));

// "1843", "1 843" or "1.843", optionally followed by the queue length or a remark in parentheses.
const QUEUE_POSITION =
  /^(\d{1,3}(?:[ .]\d{3})+|\d+)\.?(?:\s(?:z|na)\s\d[\d .]*)?(?:\s\([^()]*\))?$/;

const MONTH_NAMES = [
  'stycznia',
  'lutego',
  'marca',
  'kwietnia',
  'maja',
  'czerwca',
  'lipca',
  'sierpnia',
  'wrzesnia',
  'pazdziernika',
  'listopada',
  'grudnia',
];
// These match the output of normalizeWords, in which every separator is a space.
const DATE = String.raw`(\d{4} \d\d \d\d|\d\d? (?:\d\d?|[a-z]+) \d{4})(?: ?r| roku)?`;
const SINGLE_DATE = new RegExp(`^${DATE}$`);
const DATE_RANGE = new RegExp(`^(?:od )?${DATE} (?:do )?${DATE}$`);
const DATES_IN_TEXT = new RegExp(String.raw`\b${DATE}\b`, 'g');

export function parseStatus(text: string): InsurerStatus | null {
  return STATUS_MATCHERS.find(({ isMatch }) => isMatch(text))?.status ?? null;
}

export function parseQueuePosition(text: string): number | null {
  const position = Number(QUEUE_POSITION.exec(text)?.[1]?.replace(/\D/g, ''));
  return Number.isSafeInteger(position) ? position : null;
}

export function parseReferralType(text: string): InsurerRecord['referralType'] {
  const isInpatient = containsPhrase(text, REFERRAL_TYPE_PHRASES.inpatient);
  const isOutpatient = containsPhrase(text, REFERRAL_TYPE_PHRASES.outpatient);
  if (isInpatient === isOutpatient) {
    return null;
  }
  return isInpatient ? 'inpatient' : 'outpatient';
}

export function parseBranchCode(text: string): string | null {
  const matches = BRANCHES.filter(({ name }) => containsPhrase(text, [name]));
  // "Kujawsko-Pomorski" also matches "Pomorski", so the result must contain every other match.
  const branch = matches.find(({ name }) =>
    matches.every(match => name.includes(match.name)),
  );
  return (branch ?? findBranch(text))?.code ?? null;
}

/** Reads "2027-02-09", "9.02.2027" and "9 lutego 2027 r.". */
export function parseDate(text: string): CalendarDate | null {
  const parts = SINGLE_DATE.exec(normalizeWords(text))?.[1]?.split(' ') ?? [];
  const [year = '', month = '', day = ''] =
    parts[0]?.length === 4 ? parts : parts.reverse();
  const monthNumber = MONTH_NAMES.includes(month)
    ? String(MONTH_NAMES.indexOf(month) + 1)
    : month;
  const date = `${year}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return calendarDateSchema.safeParse(date).data ?? null;
}

/** Reads "od DATE do DATE" and "DATE – DATE". */
export function parseDateRange(
  text: string,
): { start: CalendarDate; end: CalendarDate } | null {
  const [start, end] =
    DATE_RANGE.exec(normalizeWords(text))?.slice(1).map(parseDate) ?? [];
  return start && end ? { start, end } : null;
}

export function findDates(text: string): CalendarDate[] {
  const matches: string[] = normalizeWords(text).match(DATES_IN_TEXT) ?? [];
  return matches.flatMap(match => parseDate(match) ?? []);
}
