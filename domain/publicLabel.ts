import type { Referral } from './referral';
import { foldText } from './text';

const MAX_PUBLIC_DIGIT_COUNT = 2;

function keepLettersAndDigits(text: string): string {
  return foldText(text).replace(/[^a-z0-9]/g, '');
}

/** Returns the label for use outside the app, or null when it could reveal the number or the birth date. */
export function getPublicLabel({
  label,
  referralNumber,
}: Pick<Referral, 'label' | 'referralNumber'>): string | null {
  const labelCharacters = keepLettersAndDigits(label);
  const digitCount = labelCharacters.replace(/\D/g, '').length;
  const hasNumber = labelCharacters.includes(
    keepLettersAndDigits(referralNumber),
  );
  return hasNumber || digitCount > MAX_PUBLIC_DIGIT_COUNT ? null : label;
}
