import {
  ASSIGNED_RECORD,
  QUEUED_RECORD,
} from '../../../dev/insurer/sampleReferrals';
import { createQueueHistory } from '../../../dev/seed/queueHistory';
import {
  seedTestAccount,
  seedTestReferral,
} from '../../../dev/seed/seedTestAccount';
import { LONG_FACILITY_NAME, LONGEST_LABEL } from '../extremeValues';
import type { Scenario, ScenarioContext } from '../scenario';

async function captureDetails(
  { preview, t, captureFullScreen }: ScenarioContext,
  labelsByName: Record<string, string>,
): Promise<void> {
  for (const [name, label] of Object.entries(labelsByName)) {
    await preview.scrollToText(label);
    await preview.pressText(label);
    await captureFullScreen(`detail-${name}`);
    await preview.pressButton(t('common.back'));
  }
}

async function captureDemoFamily(context: ScenarioContext): Promise<void> {
  const { preview, t, captureScreen, captureFullScreen } = context;
  await preview.startApp('family');
  await preview.waitForText(t('advance.sinceLastWeek'));
  await captureFullScreen('list');

  await preview.pressText('Mama');
  await preview.pressButton(t('common.moreOptions'));
  await captureScreen('detail-menu');
  await preview.pressButton(t('common.delete'));
  await captureScreen('detail-delete-dialog');
  await preview.pressButton(t('common.cancel'));
  await preview.pressButton(t('common.moreOptions'));
  await preview.pressButton(t('common.edit'));
  await captureScreen('edit-label');

  await preview.page.reload();
  await preview.waitForText('Tata');
  await preview.setIsOnline(false);
  await captureScreen('list-offline');
  await preview.setIsOnline(true);
  await captureDetails(context, {
    assigned: 'Tata',
    queued: 'Mama',
    'medical-review': 'Ciocia Hela',
    completed: 'Moje',
    returned: 'Wujek Staszek',
  });
}

async function captureEdgeCases(context: ScenarioContext): Promise<void> {
  const { preview, seedContext, captureFullScreen } = context;
  const userId = await seedTestAccount(seedContext);
  const unpositionedRecord = { ...QUEUED_RECORD, queuePosition: null };
  await seedTestReferral(seedContext, userId, {
    label: 'Brat',
    record: { ...ASSIGNED_RECORD, facilityName: LONG_FACILITY_NAME },
  });
  await seedTestReferral(seedContext, userId, {
    label: 'Żona',
    record: {
      ...ASSIGNED_RECORD,
      referralType: 'outpatient',
      stayStart: null,
      stayEnd: null,
    },
  });
  await seedTestReferral(seedContext, userId, {
    label: LONGEST_LABEL,
    record: { ...QUEUED_RECORD, queuePosition: 28888, branchCode: '14' },
    readings: createQueueHistory(28888, {
      endDate: seedContext.lastCheckDate,
      dayCount: 30,
    }),
  });
  await seedTestReferral(seedContext, userId, {
    label: 'Siostra',
    record: QUEUED_RECORD,
  });
  await seedTestReferral(seedContext, userId, {
    label: 'Sąsiad',
    record: { ...unpositionedRecord, status: 'registered' },
  });
  await seedTestReferral(seedContext, userId, {
    label: 'Teść',
    record: { ...unpositionedRecord, status: 'rejected' },
  });

  await preview.startApp(userId);
  await preview.waitForText('Brat');
  await captureFullScreen('list-edge-cases');
  await captureDetails(context, {
    'long-facility': 'Brat',
    outpatient: 'Żona',
    'five-digits': LONGEST_LABEL,
    'first-day': 'Siostra',
    registered: 'Sąsiad',
    rejected: 'Teść',
  });
}

export const captureReferrals: Scenario = async context => {
  await captureDemoFamily(context);
  await captureEdgeCases(context);
};
