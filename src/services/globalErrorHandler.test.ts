import { installGlobalErrorHandler } from './globalErrorHandler';

it('reports an uncaught error before the default handler terminates the app', async () => {
  const events = [];
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    events.push(['default', error.message, isFatal]),
  );
  installGlobalErrorHandler({
    reportError: async error => {
      await Promise.resolve();
      events.push(['report', error.message]);
    },
  });

  await ErrorUtils.getGlobalHandler()(new Error('uncaught'), true);

  expect(events).toEqual([
    ['report', 'uncaught'],
    ['default', 'uncaught', true],
  ]);
});
