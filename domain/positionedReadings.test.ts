import { createReadings } from '../__tests__/support/readingFixtures';
import { getPositionedReadings } from './positionedReadings';

it('keeps only the readings with a positive position, in order', () => {
  const readings = createReadings(
    ['2026-03-01', null],
    ['2026-03-02', 12],
    ['2026-03-03', 0],
    ['2026-03-04', -1],
    ['2026-03-05', 1],
  );

  expect(getPositionedReadings(readings)).toEqual([
    { readingDate: '2026-03-02', queuePosition: 12, status: 'queued' },
    { readingDate: '2026-03-05', queuePosition: 1, status: 'queued' },
  ]);
});
