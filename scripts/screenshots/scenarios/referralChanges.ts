import {
  ASSIGNED_RECORD,
  QUEUED_RECORD,
} from '../../../dev/insurer/sampleReferrals';
import { putInsurerReferral } from '../../../dev/insurer/controlClient';
import {
  seedTestAccount,
  seedTestReferral,
} from '../../../dev/seed/seedTestAccount';
import { addDays } from '../../../domain/calendarDate';
import type { Scenario } from '../scenario';

export const captureReferralChanges: Scenario = async ({
  preview,
  t,
  seedContext,
  captureScreen,
  captureFullScreen,
}) => {
  const userId = await seedTestAccount(seedContext);
  const movedRecord = {
    ...ASSIGNED_RECORD,
    stayStart: addDays(seedContext.today, 45),
    stayEnd: addDays(seedContext.today, 66),
  };
  const changes = [
    {
      label: 'Tata',
      record: QUEUED_RECORD,
      response: { record: ASSIGNED_RECORD },
    },
    {
      label: 'Mama',
      record: ASSIGNED_RECORD,
      response: { record: movedRecord },
    },
    {
      label: 'Brat',
      record: QUEUED_RECORD,
      response: { failure: 'changedPage' },
    },
  ] as const;
  for (const { response, ...seed } of changes) {
    const { referralNumber, birthDate } = await seedTestReferral(
      seedContext,
      userId,
      seed,
    );
    await putInsurerReferral({ referralNumber, birthDate, ...response });
  }

  await preview.startApp(userId);
  await preview.scrollToText(t('referralList.checkAll'));
  await preview.pressButton(t('referralList.checkAll'));
  await preview.waitForText(t('errors.sourceChanged'));
  await preview.page.reload();
  await preview.waitForText(t('change.stayAssigned'));
  await captureFullScreen('list-changes');

  await preview.pressText('Tata');
  await captureScreen('detail-newly-assigned');
  await preview.pressButton(t('common.back'));
  await preview.pressText('Mama');
  await captureScreen('detail-new-dates');
};
