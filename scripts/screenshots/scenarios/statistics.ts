import { QUEUED_RECORD } from '../../../dev/insurer/sampleReferrals';
import { createQueueHistory } from '../../../dev/seed/queueHistory';
import {
  seedTestAccount,
  seedTestReferral,
} from '../../../dev/seed/seedTestAccount';
import { getWarsawTimestamp } from '../../../dev/seed/seedTime';
import { addDays, type CalendarDate } from '../../../domain/calendarDate';
import type { Reading } from '../../../domain/reading';
import { getCollection } from '../../../functions/src/collections';
import { LONGEST_LABEL } from '../extremeValues';
import type { Scenario, ScenarioContext } from '../scenario';

/** Returns queued readings `intervalDays` apart, of which the last is on `endDate`. */
export function createSparseHistory(
  positions: number[],
  endDate: CalendarDate,
  intervalDays: number,
): Reading[] {
  return positions.map((queuePosition, index) => ({
    readingDate: addDays(
      endDate,
      (index + 1 - positions.length) * intervalDays,
    ),
    status: 'queued',
    queuePosition,
  }));
}

async function openStatistics(
  { preview, t }: ScenarioContext,
  label: string,
): Promise<void> {
  await preview.scrollToText(label);
  await preview.pressText(label);
  await preview.pressButton(t('referralDetail.tiles.Statistics'));
}

export async function returnToList({
  preview,
  t,
}: ScenarioContext): Promise<void> {
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('common.back'));
}

async function captureDemoFamily(context: ScenarioContext): Promise<void> {
  const { preview, t, captureScreen, captureFullScreen } = context;
  await preview.startApp('family');
  await preview.waitForText('Tata');
  await openStatistics(context, 'Mama');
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

  await openStatistics(context, 'Ciocia Hela');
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
  await preview.waitForText(LONGEST_LABEL);
  for (const label of [...Object.keys(histories), 'one-date']) {
    await openStatistics(context, label);
    await captureFullScreen(`statistics-${label}`);
    await returnToList(context);
  }
  await openStatistics(context, LONGEST_LABEL);
  await preview.page.getByRole('slider').hover();
  await preview.page.mouse.wheel(0, 3000);
  await captureScreen('statistics-long-scrolled');
  await preview.pressText(t('statistics.month'));
  await captureScreen('statistics-long');
}

export const captureStatistics: Scenario = async context => {
  await captureDemoFamily(context);
  await captureEdgeCases(context);
};
