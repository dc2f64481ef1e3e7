import type { Scenario } from '../scenario';

const INPUT = {
  label: 'Mama',
  referralNumber: '12-26-99991-1',
  birthDate: '1954-03-14',
};

export const captureAddReferral: Scenario = async ({
  preview,
  t,
  captureScreen,
}) => {
  await preview.startApp();
  await preview.pressButton(t('common.add'));
  await captureScreen('add-empty');

  await preview.pressButton(t('numberHelp.title'));
  await captureScreen('add-number-help');
  await preview.pressButton(t('common.close'));

  await preview.typeText(t('referral.number'), '12 26 04817 3');
  await preview.pressButton(t('referralForm.submit'));
  await captureScreen('add-invalid');

  await preview.fillReferralForm(INPUT);
  await preview.pressButton(t('referralForm.submit'));
  await preview.waitForText(t('errors.referralNotFound'));
  await captureScreen('add-not-found');

  await preview.pressButton(t('common.back'));
  await captureScreen('add-discard-dialog');
  await preview.pressButton(t('discard.cancel'));

  await preview.setIsOnline(false);
  await preview.pressButton(t('referralForm.submit'));
  await preview.waitForText(t('status.pending'));
  await captureScreen('list-draft-pending');

  await preview.setIsOnline(true);
  await preview.waitForText(t('errors.referralNotFound'));
  await captureScreen('list-draft-not-found');

  await preview.pressButton(t('draft.correct'));
  await preview.typeText(t('referral.number'), '12-26-99992-2');
  await preview.pressButton(t('referralForm.submit'));
  await captureScreen('add-busy');
};
