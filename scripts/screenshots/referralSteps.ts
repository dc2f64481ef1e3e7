import { addDays, type CalendarDate } from '../../domain/calendarDate';
import type { Reading } from '../../domain/reading';
import type { ScenarioContext } from './scenario';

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

export async function openTile(
  { preview, t }: ScenarioContext,
  label: string,
  tileName: 'Statistics' | 'Share',
): Promise<void> {
  await preview.scrollToText(label);
  await preview.pressText(label);
  await preview.pressButton(t(`referralDetail.tiles.${tileName}`));
}

export async function returnToList({
  preview,
  t,
}: ScenarioContext): Promise<void> {
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('common.back'));
}

/** Readings arrive after the list, all at once. The card of `label` then shows its change. */
export async function waitForReadings(
  { preview, t }: ScenarioContext,
  label: string,
): Promise<void> {
  const captions = [
    t('advance.sinceLastWeek'),
    t('advance.sinceDate', { date: '' }),
  ];
  await preview.scrollToText(label);
  await preview.waitForText(new RegExp(`^(${captions.join('|')})`));
  await preview.page.mouse.wheel(0, -10000);
}
