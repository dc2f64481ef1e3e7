import { useCallback, useEffect, useState } from 'react';
import type { CalendarDate } from '../../domain/calendarDate';
import { useServices } from '../contexts/ServicesContext';
import { toLocalDate } from '../utils/localDate';
import { useForegroundListener } from './useForegroundListener';

const REFRESH_INTERVAL_MS = 60 * 1000;

/** Returns the device's date, and re-renders after midnight. */
export function useToday(): CalendarDate {
  const { clock } = useServices();
  const [today, setToday] = useState(() => toLocalDate(clock.getNow()));
  const refreshToday = useCallback(
    () => setToday(toLocalDate(clock.getNow())),
    [clock],
  );

  useForegroundListener(refreshToday);
  useEffect(() => {
    const timerId = setInterval(refreshToday, REFRESH_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [refreshToday]);

  return today;
}
