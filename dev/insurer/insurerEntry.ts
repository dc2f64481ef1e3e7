import * as z from 'zod';
import { calendarDateSchema } from '../../domain/calendarDate';
import { insurerRecordSchema } from '../../domain/referral';
import { referralNumberSchema } from '../../domain/referralNumber';

const querySchema = z.strictObject({
  referralNumber: referralNumberSchema,
  birthDate: calendarDateSchema,
});

export const insurerEntrySchema = z.discriminatedUnion('failure', [
  querySchema.extend({
    record: insurerRecordSchema,
    failure: z.undefined().optional(),
  }),
  querySchema.extend({
    failure: z.enum(['notFound', 'timeout', 'serverError', 'changedPage']),
  }),
]);

/** What the fake insurer answers to one number and birth date. */
export type InsurerEntry = z.infer<typeof insurerEntrySchema>;
