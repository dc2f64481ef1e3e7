import { inspect } from 'node:util';
import { addReferral, createUser, recheckReferral } from './support/actions';
import {
  backend,
  callFunction,
  runScheduledChecks,
  setTime,
  setUpBackend,
} from './support/backend';
import { NEXT_SCHEDULE_START } from './support/records';
import { expectRefusal } from './support/refusals';

setUpBackend();

function getLogText() {
  const entries = Object.values(backend.logger).map(
    method => method.mock.calls,
  );
  return inspect(entries, { depth: null });
}

function expectNoPersonalData({ referralNumber, label }) {
  expect(getLogText()).not.toContain(referralNumber);
  expect(getLogText()).not.toMatch(/\b1954\b/);
  expect(getLogText()).not.toContain(label);
}

it.each([
  ['notFound', 'referralNotFound', 'Scheduled run finished'],
  ['serverError', 'insurerUnavailable', 'Insurer unavailable'],
  ['changedPage', 'sourceChanged', 'Insurer page changed'],
])(
  'logs no number, birth date or label for the failure %s',
  async (failure, reason, expectedMessage) => {
    const referral = await addReferral();

    await expectRefusal(recheckReferral(referral, failure), reason);
    await expectRefusal(
      callFunction('addReferral', await createUser(), referral),
      reason,
    );
    setTime(NEXT_SCHEDULE_START);
    await runScheduledChecks();

    expect(getLogText()).toContain(expectedMessage);
    expectNoPersonalData(referral);
  },
);

it('redacts an unexpected error of a scheduled check', async () => {
  const referral = await addReferral();
  backend.insurerClient.lookUpReferral.mockImplementation(query =>
    Promise.reject(new Error(JSON.stringify(query))),
  );
  setTime(NEXT_SCHEDULE_START);

  await runScheduledChecks();

  expect(getLogText()).toContain(referral.id);
  expectNoPersonalData(referral);
});

it('logs a redacted crash report from a user without an account', async () => {
  await callFunction('reportCrash', 'user-without-document', {
    name: 'TypeError',
    message: 'Cannot add 12-26-04817-3 born 1954-03-14',
    stack: 'TypeError: 12/26/04817/3\n at save (index.android.bundle:1:48211)',
  });

  expect(backend.logger.error.mock.calls).toEqual([
    [
      'App crash reported',
      {
        crash: {
          name: 'TypeError',
          message: 'Cannot add [redacted] born [redacted]',
          stack:
            'TypeError: [redacted]\n at save (index.android.bundle:1:48211)',
        },
      },
    ],
  ]);
});
