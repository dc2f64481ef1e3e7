import { readdirSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import { insurerRecordSchema } from '../../../domain/referral';
import { loadPage } from './htmlPage';
import { parseResultPage } from './resultPage';
import { createSearchRequest } from './searchForm';

const FIXTURE_NAMES = readdirSync(`${__dirname}/fixtures`);
const PARAMETERS = { seed: 1843, numRuns: 200 };

const insertions = fc.oneof(
  fc.constantFrom(
    '',
    '<table>',
    '</table>',
    '<td>',
    '<th>',
    '<dt>',
    '<div>',
    '<form>',
    '<br>',
    '<!--',
    '<template>',
    '&nbsp;',
    ':',
    '0',
    ' nie ',
    'Status:',
  ),
  fc.string({ unit: 'binary' }),
);
const mutationLists = fc.array(
  fc.record({
    offset: fc.noBias(fc.nat()),
    deleteCount: fc.nat(40),
    insertion: insertions,
  }),
  { minLength: 1, maxLength: 5 },
);

function readFixture(name) {
  return readFileSync(`${__dirname}/fixtures/${name}`, 'utf8');
}

function applyMutation(html, { offset, deleteCount, insertion }) {
  const index = offset % (html.length + 1);
  return html.slice(0, index) + insertion + html.slice(index + deleteCount);
}

function createMutatedPages(name) {
  const html = readFixture(name);
  return mutationLists.map(mutations => mutations.reduce(applyMutation, html));
}

/** Returns the status of a valid record, or the name of the error. */
function getOutcome(html) {
  try {
    const record = parseResultPage(loadPage(Buffer.from(html)), {
      warn: jest.fn(),
    });
    return insurerRecordSchema.parse(record).status;
  } catch (error) {
    return error.name;
  }
}

it.each(FIXTURE_NAMES)(
  'gives a mutated %s its original outcome or "source changed"',
  name => {
    const expectedOutcomes = [
      getOutcome(readFixture(name)),
      'SourceChangedError',
    ];

    fc.assert(
      fc.property(createMutatedPages(name), html => {
        expect(expectedOutcomes).toContain(getOutcome(html));
      }),
      PARAMETERS,
    );
  },
);

it('fills a mutated form or reports "source changed"', () => {
  const query = { referralNumber: '12-345', birthDate: '1954-03-14' };

  fc.assert(
    fc.property(createMutatedPages('searchForm.html'), html => {
      try {
        const { url, body } = createSearchRequest(
          loadPage(Buffer.from(html)),
          new URL('https://127.0.0.1/'),
          query,
        );
        const values = [...(body ?? url.searchParams).values()];
        return values.includes('12-345') && values.includes('1954-03-14');
      } catch (error) {
        return error.name === 'SourceChangedError';
      }
    }),
    PARAMETERS,
  );
});
