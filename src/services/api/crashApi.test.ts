import {
  failRequests,
  interceptRequests,
} from '../../../__tests__/support/network';
import { createSignedInDevice } from '../../../__tests__/support/testDevice';
import { createCrashReporter } from './crashApi';

it('shortens an oversized error to a report that the server accepts', async () => {
  const device = await createSignedInDevice();
  const crashRequests = interceptRequests('/reportCrash');

  await createCrashReporter(device.firebase).reportError(
    new Error('x'.repeat(50000)),
  );

  const response = await crashRequests.mock.results[0].value;
  expect(response.status).toBe(200);
});

it('resolves when the report cannot be delivered', async () => {
  const device = await createSignedInDevice();
  const crashRequests = failRequests('/reportCrash');

  await expect(
    createCrashReporter(device.firebase).reportError('failure'),
  ).resolves.toBeUndefined();
  expect(crashRequests).toHaveBeenCalledTimes(1);
});
