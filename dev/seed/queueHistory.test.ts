import { calculateEstimate } from '../../domain/estimate';
import { createQueueHistory, createStatusHistory } from './queueHistory';

const endDate = '2026-03-01';

describe('createQueueHistory', () => {
  it.each([1, 150, 10_000])(
    'returns %i dates that end at endPosition',
    dayCount => {
      const readings = createQueueHistory(1800, { endDate, dayCount });

      const dates = new Set(readings.map(reading => reading.readingDate));
      expect(dates.size).toBe(dayCount);
      expect(readings.at(-1)).toEqual({
        readingDate: '2026-03-01',
        status: 'queued',
        queuePosition: 1800,
      });
    },
  );

  it('advances by 50 a week over the last 28 days', () => {
    const readings = createQueueHistory(1800, { endDate, dayCount: 150 });

    expect(calculateEstimate(readings)?.weeklyRate).toBe(50);
  });
});

describe('createStatusHistory', () => {
  it('returns daily readings up to endDate', () => {
    expect(createStatusHistory('assigned', { endDate, dayCount: 2 })).toEqual([
      { readingDate: '2026-02-28', status: 'assigned', queuePosition: null },
      { readingDate: '2026-03-01', status: 'assigned', queuePosition: null },
    ]);
  });
});
