import { calculateStayCost, getDailyRateGrosze } from './stayCost';

const DOUBLE_ROOM = { size: 'double', standard: 'ownBathroom' } as const;

describe('getDailyRateGrosze', () => {
  it.each([
    ['single', 'ownBathroom', 3260, 4090],
    ['single', 'studio', 2610, 3740],
    ['single', 'noBathroom', 2490, 3320],
    ['double', 'ownBathroom', 1950, 2730],
    ['double', 'studio', 1650, 2490],
    ['double', 'noBathroom', 1420, 1950],
    ['multi', 'ownBathroom', 1250, 1480],
    ['multi', 'studio', 1190, 1360],
    ['multi', 'noBathroom', 1060, 1190],
  ] as const)(
    'prices %s/%s at %i and %i',
    (size, standard, lowRate, highRate) => {
      expect(getDailyRateGrosze({ size, standard }, 'low')).toBe(lowRate);
      expect(getDailyRateGrosze({ size, standard }, 'high')).toBe(highRate);
    },
  );
});

describe('calculateStayCost', () => {
  it('prices a double room from 20 April to 11 May at 487.50 PLN', () => {
    expect(calculateStayCost('2026-04-20', '2026-05-11', DOUBLE_ROOM)).toEqual({
      dayCount: 21,
      seasonCosts: [
        {
          season: 'low',
          dayCount: 11,
          dailyRateGrosze: 1950,
          costGrosze: 21450,
        },
        {
          season: 'high',
          dayCount: 10,
          dailyRateGrosze: 2730,
          costGrosze: 27300,
        },
      ],
      lodgingGrosze: 48750,
      maxSpaFeeGrosze: 14007,
    });
  });

  it('lists the high season first for a stay that spans 1 October', () => {
    const cost = calculateStayCost('2026-09-28', '2026-10-19', DOUBLE_ROOM);

    expect(cost.seasonCosts).toMatchObject([
      { season: 'high', dayCount: 3 },
      { season: 'low', dayCount: 18 },
    ]);
  });

  it.each([
    ['ends on 1 May', '2026-04-10', '2026-05-01'],
    ['spans the new year', '2026-12-21', '2027-01-11'],
    ['spans a daylight-saving change', '2026-10-12', '2026-11-02'],
  ])(
    'charges 21 low-season days for a stay that %s',
    (_, stayStart, stayEnd) => {
      const cost = calculateStayCost(stayStart, stayEnd, DOUBLE_ROOM);

      expect(cost.seasonCosts).toMatchObject([{ season: 'low', dayCount: 21 }]);
    },
  );

  it.each(['2026-04-20', '2026-04-19'])(
    'charges nothing from 2026-04-20 to %s',
    stayEnd => {
      expect(calculateStayCost('2026-04-20', stayEnd, DOUBLE_ROOM)).toEqual({
        dayCount: 0,
        seasonCosts: [],
        lodgingGrosze: 0,
        maxSpaFeeGrosze: 0,
      });
    },
  );
});
