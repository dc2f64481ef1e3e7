import type { TFunction } from 'i18next';
import { getFailureReason } from '../services/api/failureReason';

/** Explains a failed request in the user's words. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  return t(`errors.${getFailureReason(error)}`);
}

/** Translates the issue message of a `domain/` schema. */
export function getValidationMessage(
  code: string | undefined,
  t: TFunction,
): string {
  return t(`validation.${code}`, { defaultValue: t('errors.invalidInput') });
}
