import * as z from 'zod';
import { calendarDateSchema } from './calendarDate';
import { insurerStatusSchema } from './referral';

/** The fields of a stored reading that calculations use. `readingDate` is a Europe/Warsaw date. */
export const readingSchema = z.object({
  readingDate: calendarDateSchema,
  status: insurerStatusSchema,
  queuePosition: z.number().nullable(),
});
export type Reading = z.infer<typeof readingSchema>;
