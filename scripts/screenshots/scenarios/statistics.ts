import { QUEUED_RECORD } from '../../../dev/insurer/sampleReferrals';
import { createQueueHistory } from '../../../dev/seed/queueHistory';
import {
  seedTestAccount,
  seedTestReferral,
} from '../../../dev/seed/seedTestAccount';
import { getWarsawTimestamp } from '../../../dev/seed/seedTime';
import type { Reading } from '../../../domain/reading';
import { getCollection } from '../../../functions/src/collections';
import { LONGEST_LABEL } from '../extremeValues';
import {
  createSparseHistory,
  openTile,
  returnToList,
  waitForReadings,
} from '../referralSteps';
import type { Scenario, ScenarioContext } from '../scenario';

async function captureDemoFamily(context: ScenarioContext): Promise<void> {
  const { preview, t, captureScreen, captureFullScreen } = context;
  await preview.startApp('family');
  await waitForReadings(context, 'Mama');
  await openTile(context, 'Mama', 'Statistics');
  const chart = preview.page.getByRole('slider');
  await chart.waitFor();
  await captureScreen('statistics');
  await captureFullScreen('statistics-week');

  await preview.pressText(t('statistics.month'));
  await chart.dragTo(chart, { targetPosition: { x: 90, y: 90 }, steps: 5 });
  await preview.setIsOnline(false);
  await captureFullScreen('statistics-month-offline');
  await preview.setIsOnline(true);
  await returnToList(context);

  await openTile(context, 'Ciocia Hela', 'Statistics');
  await captureFullScreen('statistics-no-positions');
}

async function captureEdgeCases(context: ScenarioContext): Promise<void> {
  const { preview, t, seedContext, captureScreen, captureFullScreen } = context;
  const { firestore, lastCheckDate: endDate } = seedContext;
  const ownerId = await seedTestAccount(seedContext);

  async function seedHistory(
    label: string,
    readings: Reading[],
  ): Promise<string> {
    const queuePosition = readings.at(-1)?.queuePosition ?? null;
    const record = { ...QUEUED_RECORD, queuePosition };
    const seed = { label, record, readings };
    return (await seedTestReferral(seedContext, ownerId, seed)).id;
  }

  const histories = {
    'one-reading': createSparseHistory([1843], endDate, 1),
    'two-readings': createSparseHistory([2000, 1800], endDate, 28),
    flat: createSparseHistory([1843, 1843, 1843, 1843], endDate, 1),
    'move-back': createSparseHistory([28871, 28760, 28888], endDate, 7),
  };
  for (const [label, readings] of Object.entries(histories)) {
    await seedHistory(label, readings);
  }
  await getCollection(firestore, 'readings').add({
    referralId: await seedHistory('one-date', histories['one-reading']),
    ownerId,
    takenAt: getWarsawTimestamp(endDate, 1, 0),
    readingDate: endDate,
    status: 'queued',
    queuePosition: 1846,
  });
  await seedHistory(
    LONGEST_LABEL,
    createQueueHistory(28888, { endDate, dayCount: 1000 }),
  );

  await preview.startApp(ownerId);
  await waitForReadings(context, LONGEST_LABEL);
  for (const label of [...Object.keys(histories), 'one-date']) {
    await openTile(context, label, 'Statistics');
    await captureFullScreen(`statistics-${label}`);
    await returnToList(context);
  }
  await openTile(context, LONGEST_LABEL, 'Statistics');
  await preview.page.getByRole('slider').hover();
  await preview.page.mouse.wheel(0, 3000);
  await captureScreen('statistics-long-scrolled');
  await preview.pressText(t('statistics.month'));
  await captureScreen('statistics-long');
}

async function captureUnloadedStates(context: ScenarioContext): Promise<void> {
  const { preview, t, captureScreen } = context;
  // A query for readings is left unanswered until the app's timeout.
  await preview.page.route(/firestore|documents/, async route => {
    if (!route.request().postData()?.includes('readings')) {
      await route.fallback();
    }
  });
  await preview.startApp('companion');
  await openTile(context, 'Moje', 'Statistics');
  await captureScreen('statistics-loading');
  await preview.waitForText(t('statistics.loadFailed'));
  await captureScreen('statistics-load-failed');
}

export const captureStatistics: Scenario = async context => {
  await captureDemoFamily(context);
  await captureEdgeCases(context);
  await captureUnloadedStates(context);
};
