import { readFileSync } from 'node:fs';
import { loadPage } from './htmlPage';
import {
  InsurerUnavailableError,
  ReferralNotFoundError,
  SourceChangedError,
} from './insurerErrors';
import { parseResultPage } from './resultPage';

const EMPTY_FIELDS = {
  queuePosition: null,
  referralType: null,
  branchCode: null,
  facilityName: null,
  facilityTown: null,
  stayStart: null,
  stayEnd: null,
};
const QUEUED_HTML = '<p>Status: lista oczekujących';
const ASSIGNED_HTML = '<p>Status: potwierdzone<p>Sanatorium: Jodła';
const logger = { warn: jest.fn() };

beforeEach(() => logger.warn.mockClear());

function parseHtml(html) {
  return parseResultPage(loadPage(Buffer.from(html)), logger);
}

function parseFixture(name) {
  return parseHtml(readFileSync(`${__dirname}/fixtures/${name}.html`));
}

it.each([
  ['registered', { status: 'registered', branchCode: '05' }],
  ['medicalReview', { status: 'medicalReview', branchCode: '02' }],
  [
    'queued',
    {
      status: 'queued',
      queuePosition: 1843,
      referralType: 'inpatient',
      branchCode: '12',
    },
  ],
  [
    'assigned',
    {
      status: 'assigned',
      referralType: 'inpatient',
      facilityName: 'Sanatorium „Jodła”',
      facilityTown: 'Ciechocinek',
      stayStart: '2027-02-09',
      stayEnd: '2027-03-02',
    },
  ],
  [
    'assignedOutpatient',
    {
      status: 'assigned',
      referralType: 'outpatient',
      facilityName: 'Przychodnia Zdrojowa',
      facilityTown: 'Busko-Zdrój',
    },
  ],
  ['rejected', { status: 'rejected' }],
  ['returned', { status: 'returned' }],
  [
    'completed',
    {
      status: 'completed',
      facilityName: 'Sanatorium Źródło',
      facilityTown: 'Ustroń',
      stayStart: '2026-10-05',
      stayEnd: '2026-10-26',
    },
  ],
])('reads %s.html', (name, expectedFields) => {
  expect(parseFixture(name)).toEqual({ ...EMPTY_FIELDS, ...expectedFields });
  expect(logger.warn).not.toHaveBeenCalled();
});

it.each([
  ['notFound', ReferralNotFoundError],
  ['maintenance', InsurerUnavailableError],
  ['captcha', SourceChangedError],
  ['changed', SourceChangedError],
  ['searchForm', SourceChangedError],
])('rejects %s.html with %p', (name, expectedError) => {
  expect(() => parseFixture(name)).toThrow(expectedError);
});

it.each([
  ['label=status is missing', ''],
  [
    'label=status is missing',
    '<table><tr><th>Status<th>Znaczenie<tr><td>Zrealizowane<td>Koniec',
  ],
  ['label=status is missing', '<h1>Nie znaleziono strony</h1>'],
  ['label=status has an unrecognised value', '<p>Status: niepotwierdzone'],
  ['label=status has conflicting values', QUEUED_HTML + ASSIGNED_HTML],
  ['label=queuePosition is missing', `${QUEUED_HTML}<p>Lokata: 5`],
  ['label=queuePosition is missing', `${QUEUED_HTML}<p>Pozycja w kolejce:<p>5`],
  [
    'label=queuePosition has an unrecognised value',
    `${QUEUED_HTML}<p>Pozycja w kolejce: ok. 5`,
  ],
  ['label=facilityName is missing', '<p>Status: potwierdzone'],
  ['label=stayStart is missing', ASSIGNED_HTML],
  [
    'label=stayRange has an unrecognised value',
    `${ASSIGNED_HTML}<p>Termin leczenia: wiosna`,
  ],
  [
    'label=stayEnd is before stayStart',
    `${ASSIGNED_HTML}<p>Termin leczenia: 2.03.2027 – 9.02.2027`,
  ],
  [
    'label=stayRange conflicts',
    `${ASSIGNED_HTML}<p>Termin leczenia: 9.02.2027 – 2.03.2027<p>Data rozpoczęcia: 1.02.2027`,
  ],
  [
    'both a result and a not-found message',
    `${QUEUED_HTML}<p>Nie znaleziono skierowania`,
  ],
])('reports "%s" for "%s"', (expectedMessage, html) => {
  expect(() => parseHtml(html)).toThrow(SourceChangedError);
  expect(() => parseHtml(html)).toThrow(expectedMessage);
});

it('ignores not-found wording that the form page already showed', () => {
  const helpHtml = '<h3>Nie znaleziono skierowania</h3>';
  const formPage = loadPage(Buffer.from(helpHtml));
  const resultPage = loadPage(Buffer.from(`<p>Status: zwrot</p>${helpHtml}`));

  expect(parseResultPage(resultPage, logger, formPage).status).toBe('returned');
});

it('logs an unknown type and branch without their text and leaves them empty', () => {
  const record = parseHtml(
    '<p>Status: zwrot<p>Rodzaj leczenia: inne<p>Oddział: Centrala',
  );

  expect(record).toEqual({ ...EMPTY_FIELDS, status: 'returned' });
  expect(logger.warn.mock.calls).toEqual([
    ['Insurer result has an unrecognised value', { field: 'referralType' }],
    ['Insurer result has an unrecognised value', { field: 'branch' }],
  ]);
});

it.each([
  [
    'ISO-8859-2 from the header',
    'text/html; charset=ISO-8859-2',
    '<p>Oddzia\xb3: \xa6l\xb1ski',
  ],
  [
    'windows-1250 from a meta tag',
    'text/html',
    '<meta charset="windows-1250"><p>Oddzia\xb3: \x8cl\xb9ski',
  ],
])('decodes %s', (_title, contentType, bytes) => {
  const page = loadPage(
    Buffer.from(`${bytes}<p>Status: zwrot`, 'latin1'),
    contentType,
  );

  expect(parseResultPage(page, logger).branchCode).toBe('12');
});

it('reads a result after 6,000 other rows', () => {
  const rows = '<tr><td>Uwagi</td><td>Bez uwag</td></tr>'.repeat(6000);

  expect(parseHtml(`<table>${rows}</table><p>Status: zwrot`).status).toBe(
    'returned',
  );
});

it.each(['<br>', '<!---->'])('rejects a page with 20,001 of %s', markup => {
  expect(() => parseHtml(markup.repeat(20001))).toThrow(
    'element and comment count exceeds 20000',
  );
});

it.each(['<div>', '<b>', '<table><td>', '<form><div></form>'])(
  'rejects 100,000 nested %s',
  tags => {
    expect(() => parseHtml(tags.repeat(100000))).toThrow(
      'nesting depth exceeds 256',
    );
  },
);

it('rejects a table with 100,000 elements outside its cells', () => {
  expect(() => parseHtml(`<table>${'<p></p>'.repeat(100000)}`)).toThrow(
    'misplaced element count exceeds 1000',
  );
});

it.each(['hidden', 'style="display: none"'])(
  'ignores text in an element with %s',
  attribute => {
    const html = `<p ${attribute}>Nie znaleziono skierowania<p>Status: zwrot`;

    expect(parseHtml(html).status).toBe('returned');
  },
);
