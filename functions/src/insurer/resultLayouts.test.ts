import { loadPage } from './htmlPage';
import { parseResultPage } from './resultPage';

const QUEUED = 'Status|Lista oczekujących';
const ASSIGNED = 'Status|Potwierdzone';
const FACILITY = 'Sanatorium|Jodła';
const STAY = 'Termin leczenia|09.02.2027 - 02.03.2027';
const OUTPATIENT = 'Rodzaj leczenia|ambulatoryjne';
const NUMBER_LINE = 'Numer skierowania: 12-26-04817-3';
const logger = { warn: jest.fn() };

beforeEach(() => logger.warn.mockClear());

/** "|" separates the cells of a row. */
function createTable(...rows) {
  const html = rows.map(row => `<tr><td>${row.replaceAll('|', '<td>')}`);
  return `<table>${html.join('')}</table>`;
}

function parseHtml(html) {
  return parseResultPage(loadPage(Buffer.from(html)), logger);
}

function parseRows(...rows) {
  return parseHtml(createTable(...rows));
}

describe('status', () => {
  it.each([
    '<dl><dt>Status<dd>Zarejestrowane 12.03.2026<dd>Potwierdzone 05.01.2027',
    '<dl><dt>Status</dt> <dd>Zarejestrowane</dd> <dd>Anulowane</dd>',
    '<table><tr><th rowspan=2>Status<td>Zarejestrowane<tr><td>Potwierdzone',
    '<div>Status</div><div>Zarejestrowane</div> <div>Weryfikacja</div> <div>W kolejce</div>',
    '<span>Status</span><span>Zarejestrowane</span> › <span>W kolejce</span>',
  ])('is refused with several values: %s', html => {
    expect(() => parseHtml(html)).toThrow('label=status');
  });

  it('is read from a grid that continues with an unknown field', () => {
    const html =
      '<div>Status</div><div>Zwrot</div><div>Uwagi</div><div>Inne</div>';

    expect(parseHtml(html).status).toBe('returned');
  });
});

describe('queue position', () => {
  it.each([
    '<span>843</span><span class="badge"><i></i>12</span>',
    '843 <span class="badge">120</span>',
    '<div>18</div><div>430</div>',
  ])('is refused in %s', html => {
    expect(() => parseRows(QUEUED, `Pozycja w kolejce|${html}`)).toThrow(
      'label=queuePosition has an unrecognised value',
    );
  });

  it.each([
    '<input readonly value="1843">',
    '<input type="hidden" value="7">1843',
    '<b>1 843</b>. z <b>20 000</b>',
    '1843<br>(stan na 09.01.2027)',
  ])('is read from %s', html => {
    expect(parseRows(QUEUED, `Pozycja w kolejce|${html}`).queuePosition).toBe(
      1843,
    );
  });
});

describe('facility', () => {
  it.each([
    [[FACILITY, 'Adres|ul. Leśna 3, 87-720 Ciechocinek']],
    [[FACILITY, 'Adres sanatorium|87-720 Ciechocinek<br>Leśna 3']],
    [[FACILITY, 'Adres sanatorium|Ciechocinek, ul. Leśna 3']],
    [[`${FACILITY}<br>ul. Leśna 3<br>87-720 Ciechocinek<br>tel. 54 283 00 00`]],
    [[`${FACILITY}<br>Adres: ul. Leśna 3, Ciechocinek`]],
  ])('has a town in %j', rows => {
    expect(parseRows(ASSIGNED, ...rows, STAY)).toMatchObject({
      facilityName: 'Jodła',
      facilityTown: 'Ciechocinek',
    });
    expect(logger.warn).not.toHaveBeenCalled();
  });

  it.each([
    [[`${FACILITY}, ul. Leśna 3`]],
    [[FACILITY, 'Pacjent|Jan Nowak', 'Adres|ul. Polna 1, 40-001 Katowice']],
  ])('has no town and logs a warning in %j', rows => {
    expect(parseRows(ASSIGNED, ...rows, STAY).facilityTown).toBeNull();
    expect(logger.warn.mock.calls).toEqual([
      ['Insurer result has a facility without a town'],
    ]);
  });

  it.each([
    `<b>Sanatorium:</b> <br>${NUMBER_LINE}`,
    `<div>Sanatorium:</div><div>${NUMBER_LINE}</div>`,
    `<p>Sanatorium: Jodła, ${NUMBER_LINE}`,
    '<div>Sanatorium</div><div>Numer skierowania 12-26-04817-3</div>',
    '<div>Sanatorium</div><div><p>Nazwa: Jodła<p>Adres: ul. Leśna 3</div>',
  ])('is refused in %s', html => {
    expect(() => parseHtml(createTable(ASSIGNED, STAY) + html)).toThrow(
      'label=facilityName',
    );
  });

  it.each([
    `<p>Status: zwrot<p><b>Sanatorium:</b> <br>${NUMBER_LINE}`,
    createTable('Status|Zwrot', 'Sanatorium|nie przydzielono'),
  ])('is empty in %s', html => {
    expect(parseHtml(html).facilityName).toBeNull();
  });

  it.each([
    'Zarejestrowane',
    'Ocena celowości',
    'W kolejce',
    'Odmowa potwierdzenia',
  ])('and stay are ignored for status "%s"', status => {
    const record = parseRows(
      `Status|${status}`,
      'Pozycja w kolejce|1843',
      'Świadczeniodawca|Przychodnia Rodzinna',
      'Miejscowość|Katowice',
      'Termin|II kwartał 2027',
    );

    expect(record).toMatchObject({
      facilityName: null,
      facilityTown: null,
      stayStart: null,
    });
  });
});

describe('stay', () => {
  it.each([
    [
      ['Data rozpoczęcia|09.02.2027', 'Planowana data zakończenia|02.03.2027'],
      '2027-02-09',
      '2027-03-02',
    ],
    [
      [OUTPATIENT, 'Termin|09.02.2027 - 27.02.2027'],
      '2027-02-09',
      '2027-02-27',
    ],
    [[OUTPATIENT, 'Termin|do uzgodnienia z przychodnią'], null, null],
    [['Data wpływu|12.03.2026', 'Termin od|09.02.2027'], '2027-02-09', null],
  ])('is read from %j', (rows, stayStart, stayEnd) => {
    expect(parseRows(ASSIGNED, FACILITY, ...rows)).toMatchObject({
      stayStart,
      stayEnd,
    });
  });

  it.each([
    [['Termin od|09.02.2027|do|02.03.2027'], 'label=stayEnd is missing'],
    [
      [OUTPATIENT, 'Przyjazd|09.02.2027', 'Termin do|02.03.2027'],
      'label=stayStart is missing',
    ],
  ])('is refused in %j', (rows, expectedMessage) => {
    expect(() => parseRows(ASSIGNED, FACILITY, ...rows)).toThrow(
      expectedMessage,
    );
  });
});
