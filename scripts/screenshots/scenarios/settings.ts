import { seedTestAccount } from '../../../dev/seed/seedTestAccount';
import type { Scenario } from '../scenario';

export const captureSettings: Scenario = async ({
  preview,
  t,
  seedContext,
  captureScreen,
  captureFullScreen,
}) => {
  const userId = await seedTestAccount(seedContext);
  await preview.startApp(userId);
  await preview.pressButton(t('settings.title'));
  await captureFullScreen('settings');

  await preview.pressText(t('nickname.label'));
  await captureScreen('settings-nickname');
  await preview.pressButton(t('common.back'));
  await preview.pressText(t('settings.language'));
  await captureScreen('settings-language');
  await preview.pressButton(t('common.close'));
  await preview.pressText(t('blockedUsers.title'));
  await captureScreen('blocked-users-empty');
  await preview.pressButton(t('common.back'));

  await preview.setIsOnline(false);
  await preview.pressText(t('settings.dailyCheck'));
  await preview.pressText(t('settings.notifications'));
  await preview.waitForText(t('settings.notificationsDenied'));
  await captureFullScreen('settings-errors');
  await preview.setIsOnline(true);

  await preview.pressText(t('deleteAll.action'));
  await captureScreen('settings-delete-dialog');
  await preview.page.route('**/deleteAllData', () => {});
  await preview.pressButton(t('deleteAll.confirm'));
  await captureScreen('settings-delete-busy');

  const userRef = seedContext.firestore.doc(`users/${userId}`);
  await userRef.update({ deletionStartedAt: new Date() });
  await preview.page.reload();
  await preview.waitForText(t('accountClosed.deletionStarted.title'));
  await captureScreen('account-deletion-interrupted');
  await userRef.delete();
  await preview.page.reload();
  await preview.waitForText(t('accountClosed.notFound.title'));
  await captureScreen('account-not-found');
  await seedContext.auth.deleteUser(userId);
  await preview.page.reload();
  await preview.waitForText(t('accountClosed.signInFailed.title'));
  await captureScreen('account-sign-in-failed');
  await preview.pressButton(t('accountClosed.signInFailed.action'));
  await captureScreen('account-restart-dialog');
};
