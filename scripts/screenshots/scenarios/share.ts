import {
  ASSIGNED_RECORD,
  QUEUED_RECORD,
} from '../../../dev/insurer/sampleReferrals';
import {
  seedTestAccount,
  seedTestReferral,
} from '../../../dev/seed/seedTestAccount';
import { MAX_LABEL_LENGTH } from '../../../domain/referralInput';
import { LONG_FACILITY_NAME, LONGEST_LABEL } from '../extremeValues';
import {
  createSparseHistory,
  openTile,
  returnToList,
  waitForReadings,
} from '../referralSteps';
import type { Scenario, ScenarioContext } from '../scenario';

/** Resolves when the preview's share sheet has downloaded the image. */
async function openShare(
  context: ScenarioContext,
  label: string,
): Promise<void> {
  await Promise.all([
    context.preview.page.waitForEvent('download'),
    openTile(context, label, 'Share'),
  ]);
}

async function captureCard(
  context: ScenarioContext,
  name: string,
  label: string,
): Promise<void> {
  await openShare(context, label);
  await context.captureFullScreen(`share-${name}`);
  await returnToList(context);
}

async function captureDemoFamily(context: ScenarioContext): Promise<void> {
  const { preview, t, captureScreen, captureFullScreen } = context;
  await preview.startApp('family');
  await waitForReadings(context, 'Mama');
  await captureCard(context, 'assigned', 'Tata');
  await captureCard(context, 'queued', 'Mama');
  await captureCard(context, 'medical-review', 'Ciocia Hela');
  await captureCard(context, 'completed', 'Moje');
  await openShare(context, 'Wujek Staszek');
  await captureFullScreen('share-returned');

  // The preview's image capture fails without this method.
  await preview.page.evaluate('delete HTMLCanvasElement.prototype.toDataURL');
  await preview.pressButton(t('share.action'));
  await preview.waitForText(t('share.failed'));
  await captureScreen('share-failed');
}

async function captureEdgeCases(context: ScenarioContext): Promise<void> {
  const { preview, seedContext } = context;
  const endDate = seedContext.lastCheckDate;
  const unpositionedRecord = { ...QUEUED_RECORD, queuePosition: null };
  const seedsByName: Record<string, Parameters<typeof seedTestReferral>[2]> = {
    'long-facility': {
      label: 'W'.repeat(MAX_LABEL_LENGTH),
      record: { ...ASSIGNED_RECORD, facilityName: LONG_FACILITY_NAME },
    },
    'no-dates': {
      label: 'Żona',
      record: { ...ASSIGNED_RECORD, stayStart: null, stayEnd: null },
    },
    'five-digits': {
      label: LONGEST_LABEL,
      record: { ...QUEUED_RECORD, queuePosition: 28888 },
      readings: createSparseHistory([28950, 28760, 28888], endDate, 14),
    },
    unchanged: {
      label: 'Babcia',
      record: QUEUED_RECORD,
      readings: createSparseHistory([1843, 1843], endDate, 7),
    },
    'hidden-label': { label: 'Mama 14.03.1954', record: QUEUED_RECORD },
    'no-position': { label: 'Siostra', record: unpositionedRecord },
    registered: {
      label: 'Sąsiad',
      record: { ...unpositionedRecord, status: 'registered' },
    },
    rejected: {
      label: 'Teść',
      record: { ...unpositionedRecord, status: 'rejected' },
    },
  };
  const userId = await seedTestAccount(seedContext);
  for (const seed of Object.values(seedsByName)) {
    await seedTestReferral(seedContext, userId, seed);
  }

  await preview.startApp(userId);
  await waitForReadings(context, LONGEST_LABEL);
  for (const [name, { label }] of Object.entries(seedsByName)) {
    await captureCard(context, name, label);
  }
}

export const captureShare: Scenario = async context => {
  await captureDemoFamily(context);
  await captureEdgeCases(context);
};
