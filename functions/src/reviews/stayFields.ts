import type { CalendarDate } from '../../../domain/calendarDate';
import type { ReviewDocument } from '../documents';
import { getWarsawDate } from '../warsawTime';

export function createStayFields(
  stayStart: CalendarDate | null,
  now: Date,
): Pick<ReviewDocument, 'stayMonth' | 'isWrittenBeforeStay'> {
  return {
    stayMonth: stayStart?.slice(0, 'YYYY-MM'.length) ?? null,
    isWrittenBeforeStay: stayStart !== null && getWarsawDate(now) < stayStart,
  };
}
