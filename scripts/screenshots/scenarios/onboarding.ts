import { DEV_URLS } from '../../../dev/addresses';
import type { Scenario } from '../scenario';

export const captureOnboarding: Scenario = async ({
  preview,
  t,
  captureScreen,
  captureFullScreen,
}) => {
  const { page } = preview;
  await preview.loadApp();
  await preview.waitForText(t('welcome.start'));
  await captureScreen('welcome');

  await preview.pressButton(t('welcome.privacyLink'));
  await captureFullScreen('privacy');
  await preview.pressButton(t('common.back'));

  await preview.setIsOnline(false);
  await preview.pressButton(t('welcome.start'));
  await captureScreen('welcome-error');
  await preview.setIsOnline(true);

  await page.route(
    `${DEV_URLS.auth}/**`,
    async route => {
      await captureScreen('welcome-busy');
      await route.continue();
    },
    { times: 1 },
  );
  // Never answered, so the list stays in its loading state until the read fails.
  await page.route(`${DEV_URLS.firestore}/**`, () => {});
  await preview.pressButton(t('common.tryAgain'));
  await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
  await captureScreen('list-loading');
  await preview.waitForText(t('referralList.loadFailed'));
  await captureScreen('list-error');

  await page.unrouteAll();
  await page.reload();
  await preview.waitForText(t('referralList.emptyTitle'));
  await captureScreen('list-empty');

  // A failure of a built-in stands in for a bug: the form's date field calls this one while rendering.
  await page.evaluate('Date.parse = () => NaN');
  await preview.pressButton(t('common.add'));
  await preview.waitForText(t('crash.message'));
  await captureScreen('crash');
};
