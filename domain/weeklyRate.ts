export const DAYS_PER_WEEK = 7;

export function calculateWeeklyRate(advance: number, spanDays: number): number {
  return (advance * DAYS_PER_WEEK) / spanDays;
}
