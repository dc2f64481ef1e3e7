import * as z from 'zod';
import { normalizeLine } from './text';

const MIN_REFERRAL_NUMBER_LENGTH = 5;
const MAX_REFERRAL_NUMBER_LENGTH = 30;
const UNICODE_DASHES = /[\u2010-\u2015\u2212]/g;

function normalizeReferralNumber(input: string): string {
  return normalizeLine(input.normalize('NFKC'))
    .toUpperCase()
    .replace(UNICODE_DASHES, '-')
    .replace(/ ?([-/]) ?/g, '$1');
}

export const referralNumberSchema = z
  .string('referralNumberRequired')
  .overwrite(normalizeReferralNumber)
  .min(1, 'referralNumberRequired')
  .regex(/^[A-Z0-9/ -]*$/, 'referralNumberCharacters')
  .regex(/^\S*$/, 'referralNumberSpaces')
  .regex(/[A-Z0-9]/, 'referralNumberRequired')
  .min(MIN_REFERRAL_NUMBER_LENGTH, 'referralNumberLength')
  .max(MAX_REFERRAL_NUMBER_LENGTH, 'referralNumberLength');

/** Two normalised numbers identify the same referral when their keys are equal. */
export function getReferralNumberKey(referralNumber: string): string {
  return referralNumber.replace(/[-/]/g, '');
}
