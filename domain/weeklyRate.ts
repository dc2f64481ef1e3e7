export const DAYS_PER_WEEK = 7;

export function calculateWeeklyRate(advance: number, spanDays: number): number {
  return (advance * DAYS_PER_WEEK) / spanDays;
}

/** Keeps one decimal below 10 positions a week, where a whole number would mislead. */
export function roundWeeklyRate(weeklyRate: number): number {
  const fractionDigits = Math.abs(weeklyRate) < 10 ? 1 : 0;
  return Number(weeklyRate.toFixed(fractionDigits));
}
