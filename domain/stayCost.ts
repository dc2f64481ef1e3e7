import { addDays, type CalendarDate, countDaysBetween } from './calendarDate';

export const ROOM_SIZES = ['single', 'double', 'multi'] as const;
export const ROOM_STANDARDS = ['ownBathroom', 'studio', 'noBathroom'] as const;

/** The year for which the daily rates and the maximum spa fee are confirmed. */
export const RATES_YEAR = 2026;
export const MAX_SPA_FEE_PER_DAY_GROSZE = 667;

export interface RoomType {
  size: (typeof ROOM_SIZES)[number];
  standard: (typeof ROOM_STANDARDS)[number];
}

export type Season = 'low' | 'high';

interface SeasonCost {
  season: Season;
  dayCount: number;
  dailyRateGrosze: number;
  costGrosze: number;
}

export interface StayCost {
  dayCount: number;
  /** One entry per season that the stay has days in, in order of occurrence. */
  seasonCosts: SeasonCost[];
  lodgingGrosze: number;
  maxSpaFeeGrosze: number;
}

const HIGH_SEASON_START = '05-01';
const HIGH_SEASON_END = '09-30';

type RatesByStandard = Record<RoomType['standard'], Record<Season, number>>;

// Board and lodging, from Dz.U. 2022 poz. 805.
const DAILY_RATES_GROSZE: Record<RoomType['size'], RatesByStandard> = {
  single: {
    ownBathroom: { low: 3260, high: 4090 },
    studio: { low: 2610, high: 3740 },
    noBathroom: { low: 2490, high: 3320 },
  },
  double: {
    ownBathroom: { low: 1950, high: 2730 },
    studio: { low: 1650, high: 2490 },
    noBathroom: { low: 1420, high: 1950 },
  },
  multi: {
    ownBathroom: { low: 1250, high: 1480 },
    studio: { low: 1190, high: 1360 },
    noBathroom: { low: 1060, high: 1190 },
  },
};

export function getDailyRateGrosze(roomType: RoomType, season: Season): number {
  return DAILY_RATES_GROSZE[roomType.size][roomType.standard][season];
}

function getSeason(date: CalendarDate): Season {
  const monthAndDay = date.slice('YYYY-'.length);
  const isHighSeason =
    monthAndDay >= HIGH_SEASON_START && monthAndDay <= HIGH_SEASON_END;
  return isHighSeason ? 'high' : 'low';
}

/** `stayEnd` is not charged: a stay starts at 14:00 on its first day and ends at 12:00 on its last. */
export function calculateStayCost(
  stayStart: CalendarDate,
  stayEnd: CalendarDate,
  roomType: RoomType,
): StayCost {
  const dailySeasons = Array.from(
    { length: countDaysBetween(stayStart, stayEnd) },
    (_, dayIndex) => getSeason(addDays(stayStart, dayIndex)),
  );
  const seasonCosts = [...new Set(dailySeasons)].map(season => {
    const dayCount = dailySeasons.filter(value => value === season).length;
    const dailyRateGrosze = getDailyRateGrosze(roomType, season);
    const costGrosze = dayCount * dailyRateGrosze;
    return { season, dayCount, dailyRateGrosze, costGrosze };
  });

  return {
    dayCount: dailySeasons.length,
    seasonCosts,
    lodgingGrosze: seasonCosts.reduce((sum, cost) => sum + cost.costGrosze, 0),
    maxSpaFeeGrosze: dailySeasons.length * MAX_SPA_FEE_PER_DAY_GROSZE,
  };
}
