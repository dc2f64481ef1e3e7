import { readFileSync } from 'node:fs';
import { loadPage } from './htmlPage';
import { SourceChangedError } from './insurerErrors';
import { createSearchRequest } from './searchForm';

const NUMBER_INPUT = '<input name="n" aria-label="Numer skierowania">';
const INPUTS = `${NUMBER_INPUT}<input name="d" aria-label="Data urodzenia">`;

function fillForm(html) {
  const { url, body } = createSearchRequest(
    loadPage(Buffer.from(html)),
    new URL('https://127.0.0.1/app/start'),
    { referralNumber: '12-345', birthDate: '1954-03-14' },
  );
  return { url: url.href, body: body?.toString() };
}

it('submits hidden inputs and the search button to the action of the search form', () => {
  expect(
    fillForm(readFileSync(`${__dirname}/fixtures/searchForm.html`)),
  ).toEqual({
    url: 'https://127.0.0.1/szukaj;jsessionid=A1',
    body: 'token=t1&nr=12-345&ur=1954-03-14&akcja=Wyszukaj',
  });
});

it.each([
  ['aria-label', INPUTS],
  [
    'aria-labelledby',
    '<i id="a">Nr skierowania</i><i id="b">Data urodzenia</i><input name="n" aria-labelledby="a"><input name="d" aria-labelledby="b">',
  ],
  [
    'a wrapping label',
    '<label><input name="n"> Numer&nbsp;<b>skierowania</b></label><label><input name="d"> Podaj datę urodzenia</label>',
  ],
  [
    'a table cell',
    '<table><tr><td>Numer skierowania:<td><input name="n" type="TEXT"><tr><td>Data urodzenia:<td><input name="d"></table>',
  ],
  [
    'a placeholder',
    '<input name="n" placeholder="Numer skierowania"><input name="d" placeholder="Data urodzenia">',
  ],
])('finds inputs labelled by %s', (_title, html) => {
  expect(fillForm(`<form method="POST">${html}</form>`)).toEqual({
    url: 'https://127.0.0.1/app/start',
    body: 'n=12-345&d=1954-03-14',
  });
});

it('finds a form that opens between table rows', () => {
  const html = `<table><form method="post"><tr><td>${INPUTS}</td></tr></form></table>`;

  expect(fillForm(html).body).toBe('n=12-345&d=1954-03-14');
});

it.each([
  ['placeholder="dd.mm.rrrr"', 'n=12-345&d=14.03.1954'],
  ['placeholder="dd.mm.rrrr" type="date"', 'n=12-345&d=1954-03-14'],
])(
  'formats the birth date for an input with %s',
  (attributes, expectedBody) => {
    const html = `<form method="post">${NUMBER_INPUT}Data urodzenia <input name="d" ${attributes}></form>`;

    expect(fillForm(html).body).toBe(expectedBody);
  },
);

it('formats the birth date by a hint in aria-describedby', () => {
  const html = `<form method="post">${NUMBER_INPUT}Data urodzenia <input name="d" aria-describedby="e h">
    <small id="h">Format DD-MM-RRRR. Podaj też numer skierowania.</small></form>`;

  expect(fillForm(html).body).toBe('n=12-345&d=14-03-1954');
});

it('resolves the action of a GET form against the base element', () => {
  expect(
    fillForm(`<base href="/v2/"><form action="wynik">${INPUTS}</form>`),
  ).toEqual({ url: 'https://127.0.0.1/v2/wynik?n=12-345&d=1954-03-14' });
});

it.each([
  ['label=referralNumber is missing', '<div id="app"></div>'],
  [
    'label=birthDate is missing',
    `<form>${NUMBER_INPUT}PESEL <input name="p"></form>`,
  ],
  ['expected one form', `<form>${INPUTS}</form><form>${INPUTS}</form>`],
  ['expected one form', `<form>${NUMBER_INPUT}${INPUTS}</form>`],
  ['requires a CAPTCHA', `<form>${INPUTS}<img id="imageCaptcha"></form>`],
  ['action is not a URL', `<form action="https://">${INPUTS}</form>`],
  [
    'option count exceeds 2000',
    `<form>${INPUTS}<select>${'<option>'.repeat(2000)}`,
  ],
  ['text input count exceeds 50', `<form>${INPUTS.repeat(26)}</form>`],
])('reports "%s" (case %#)', (expectedMessage, html) => {
  expect(() => fillForm(html)).toThrow(SourceChangedError);
  expect(() => fillForm(html)).toThrow(expectedMessage);
});
