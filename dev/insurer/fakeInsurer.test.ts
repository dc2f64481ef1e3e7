import { Agent } from 'node:https';
import axios from 'axios';
import fc from 'fast-check';
import { BRANCHES } from '../../domain/branches';
import { addDays } from '../../domain/calendarDate';
import { insurerStatusSchema } from '../../domain/referral';
import { normalizeLine } from '../../domain/text';
import { createInsurerClient } from '../../functions/src/insurer/insurerClient';
import {
  InsurerUnavailableError,
  ReferralNotFoundError,
  SourceChangedError,
} from '../../functions/src/insurer/insurerErrors';
import { startFakeInsurer } from './fakeInsurer';
import { ASSIGNED_RECORD, SAMPLE_REFERRALS } from './sampleReferrals';

const QUERY = { referralNumber: '07-26-55555-1', birthDate: '1954-03-14' };

let insurer;

beforeEach(async () => {
  insurer = await startFakeInsurer({ sitePort: 0, controlPort: 0 });
});
afterEach(() => insurer.stop());

function lookUpReferral(query, timeoutMs?) {
  return createInsurerClient({
    baseUrl: insurer.siteUrl,
    caCertificate: insurer.certificatePem,
    logger: { warn: jest.fn() },
    timeoutMs,
  }).lookUpReferral({ ...QUERY, ...query });
}

function putReferral(body) {
  return fetch(`${insurer.controlUrl}/referrals`, { method: 'PUT', body });
}

describe('site', () => {
  it('returns the queued record for 12-26-04817-3', async () => {
    expect(await lookUpReferral({ referralNumber: '12-26-04817-3' })).toEqual({
      status: 'queued',
      queuePosition: 1843,
      referralType: 'inpatient',
      branchCode: '12',
      facilityName: null,
      facilityTown: null,
      stayStart: null,
      stayEnd: null,
    });
  });

  it.each(SAMPLE_REFERRALS.filter(sample => sample.record))(
    'returns the $record.status sample $referralNumber',
    async ({ referralNumber, record }) => {
      expect(await lookUpReferral({ referralNumber })).toEqual(record);
    },
  );

  it.each([
    ['12-26-99991-1', '1954-03-14', ReferralNotFoundError],
    ['12-26-99993-3', '1954-03-14', InsurerUnavailableError],
    ['12-26-99994-4', '1954-03-14', SourceChangedError],
    ['12-26-04817-3', '1954-03-15', ReferralNotFoundError],
    ['00-00-00000-0', '1954-03-14', ReferralNotFoundError],
  ])(
    'fails for %s with %s',
    async (referralNumber, birthDate, expectedError) => {
      await expect(
        lookUpReferral({ referralNumber, birthDate }),
      ).rejects.toThrow(expectedError);
    },
  );

  it('never answers the timeout sample', async () => {
    await expect(
      lookUpReferral({ referralNumber: '12-26-99992-2' }, 300),
    ).rejects.toThrow('timeoutMs=300');
  });

  it('closes a stalled connection on stop', async () => {
    const lookup = lookUpReferral({ referralNumber: '12-26-99992-2' }).catch(
      error => error,
    );
    while (insurer.getLookupCount() === 0) {
      await new Promise(setImmediate);
    }

    await insurer.stop();

    expect((await lookup).message).toBe(
      'search request: connection failed with code=ECONNRESET',
    );
  });

  it('refuses a search without the session token', async () => {
    const response = await axios.post(
      `${insurer.siteUrl}wyszukaj`,
      'numer=12-26-04817-3&dataUrodzenia=1954-03-14',
      {
        httpsAgent: new Agent({ ca: insurer.certificatePem }),
        proxy: false,
        validateStatus: null,
      },
    );

    expect(response.status).toBe(403);
  });

  it('counts lookups per number and in total', async () => {
    await lookUpReferral({ referralNumber: '12-26-04817-3' });
    await lookUpReferral({ referralNumber: '12/26/04817/3' });
    await lookUpReferral({ referralNumber: '12-26-00001-1' });

    expect(insurer.getLookupCount('12-26-04817-3')).toBe(2);
    expect(insurer.getLookupCount()).toBe(3);
  });

  it.each([
    'SANATORIUM "JODŁA", <b>A&B</b> &amp; \'SYN\', Leśna '.padEnd(208, 'Ż'),
    'Uzdrowisko',
    'Status zrealizowane',
  ])('round-trips facilityName=%s', async facilityName => {
    const record = { ...ASSIGNED_RECORD, facilityName };
    insurer.setReferral({ ...QUERY, record });

    expect(await lookUpReferral(QUERY)).toEqual(record);
  });

  it('round-trips generated records', async () => {
    const names = fc
      .string({ maxLength: 207, size: 'max' })
      .map(text => normalizeLine(`Ż${text.replaceAll(':', '')}`));
    const createDates = firstDate =>
      fc.nat(300).map(dayCount => addDays(firstDate, dayCount));
    const records = fc
      .constantFrom(...insurerStatusSchema.options)
      .chain(status => {
        const createStayField = values =>
          ['assigned', 'returned', 'completed'].includes(status)
            ? fc.option(values)
            : fc.constant(null);
        return fc.record({
          status: fc.constant(status),
          queuePosition: fc.option(fc.nat()),
          referralType: fc.constantFrom('inpatient', 'outpatient', null),
          branchCode: fc.constantFrom(
            null,
            ...BRANCHES.map(({ code }) => code),
          ),
          facilityName: createStayField(names),
          facilityTown: createStayField(names),
          stayStart: createStayField(createDates('2026-01-01')),
          stayEnd: createStayField(createDates('2027-01-01')),
        });
      });

    await fc.assert(
      fc.asyncProperty(records, async record => {
        insurer.setReferral({ ...QUERY, record });
        expect(await lookUpReferral(QUERY)).toEqual(record);
      }),
      { seed: 1843, numRuns: 100 },
    );
  });
});

describe('PUT /referrals', () => {
  it('sets the record of a number', async () => {
    const response = await putReferral(
      JSON.stringify({ ...QUERY, record: ASSIGNED_RECORD }),
    );

    expect(response.status).toBe(204);
    expect(await lookUpReferral(QUERY)).toEqual(ASSIGNED_RECORD);
  });

  it.each([
    ['SyntaxError', '{'],
    ['at record', JSON.stringify(QUERY)],
    ['at failure', JSON.stringify({ ...QUERY, failure: 'slow' })],
    [
      'at record.status',
      JSON.stringify({
        ...QUERY,
        record: { ...ASSIGNED_RECORD, status: 'new' },
      }),
    ],
    [
      'Unrecognized key: "record"',
      JSON.stringify({ ...QUERY, record: ASSIGNED_RECORD, failure: 'timeout' }),
    ],
  ])('answers 400 with "%s"', async (expectedReason, body) => {
    const response = await putReferral(body);

    expect(response.status).toBe(400);
    expect(await response.text()).toContain(expectedReason);
  });
});
