import { ASSIGNED_RECORD } from '../../../dev/insurer/sampleReferrals';
import {
  seedTestAccount,
  seedTestReferral,
} from '../../../dev/seed/seedTestAccount';
import { REQUIRED_ITEM_IDS } from '../../../domain/packingList';
import type { InsurerRecord } from '../../../domain/referral';
import { LONGEST_LABEL } from '../extremeValues';
import type { Scenario, ScenarioContext } from '../scenario';

const LONGEST_ITEM_NAME =
  'Ciśnieniomierz z zapasowymi bateriami i dzienniczek pomiarów';

async function openStayPreparation(
  { preview, t }: ScenarioContext,
  label: string,
): Promise<void> {
  await preview.scrollToText(label);
  await preview.pressText(label);
  await preview.pressText(t('referralDetail.prepareTitle'));
}

async function startWithStay(
  context: ScenarioContext,
  fields: Partial<InsurerRecord>,
): Promise<void> {
  const { preview, seedContext } = context;
  const userId = await seedTestAccount(seedContext);
  await seedTestReferral(seedContext, userId, {
    label: LONGEST_LABEL,
    record: { ...ASSIGNED_RECORD, ...fields },
  });
  await preview.startApp(userId);
  await openStayPreparation(context, LONGEST_LABEL);
}

async function captureEditing(context: ScenarioContext): Promise<void> {
  const { preview, t, captureScreen, captureFullScreen } = context;
  await preview.pressText(t('stayPreparation.room.size.double'));
  await preview.pressText(t('stayPreparation.room.size.single'));
  await captureScreen('preparation-room-sheet');
  await preview.pressButton(t('common.done'));

  await preview.pressButton(t('stayPreparation.packing.add'));
  await preview.pressButton(t('common.add'));
  await captureScreen('preparation-item-sheet');
  await preview.typeText(
    t('stayPreparation.packing.itemLabel'),
    LONGEST_ITEM_NAME,
  );
  await preview.pressButton(t('common.add'));
  await preview.pressText(LONGEST_ITEM_NAME);
  await preview.pressText(t('stayPreparation.packing.suggestions.towel'));
  await captureFullScreen('preparation-two-seasons');

  await preview.pressButton(
    t('stayPreparation.packing.removeItem', { name: LONGEST_ITEM_NAME }),
  );
  await captureScreen('preparation-remove-dialog');
}

export const captureStayPreparation: Scenario = async context => {
  const { preview, t, captureFullScreen } = context;
  await preview.startApp('family');
  await preview.waitForText('Tata');
  await openStayPreparation(context, 'Tata');
  await captureFullScreen('preparation');

  const nextYear = new Date().getFullYear() + 1;
  await startWithStay(context, {
    stayStart: `${nextYear}-04-20`,
    stayEnd: `${nextYear}-05-11`,
  });
  await captureEditing(context);

  await startWithStay(context, { stayStart: null, stayEnd: null });
  await captureFullScreen('preparation-no-dates');

  await startWithStay(context, { referralType: 'outpatient' });
  for (const id of REQUIRED_ITEM_IDS) {
    await preview.pressText(t(`stayPreparation.packing.requiredItems.${id}`));
  }
  await captureFullScreen('preparation-outpatient');
};
