import type { RefusalReason } from '../../../domain/callableApi';
import type { CheckError, InsurerRecord } from '../../../domain/referral';
import type { ReferralInput } from '../../../domain/referralInput';
import type { Dependencies } from '../dependencies';
import {
  InsurerUnavailableError,
  ReferralNotFoundError,
  SourceChangedError,
} from '../insurer/insurerErrors';
import { RefusalError } from '../refusals';

export type LookupResult =
  { error: null; record: InsurerRecord } | { error: CheckError };

const REFUSAL_REASONS: Record<CheckError, RefusalReason> = {
  'not found': 'referralNotFound',
  'not responding': 'insurerUnavailable',
  'source changed': 'sourceChanged',
};

export function createLookupRefusal(error: CheckError): RefusalError {
  return new RefusalError(REFUSAL_REASONS[error]);
}

/** Returns the insurer client's three expected failures as values, and logs the two that concern the operator. */
export async function runLookup(
  { insurerClient, logger }: Dependencies,
  { referralNumber, birthDate }: ReferralInput,
): Promise<LookupResult> {
  try {
    const record = await insurerClient.lookUpReferral({
      referralNumber,
      birthDate,
    });
    return { error: null, record };
  } catch (error) {
    if (error instanceof ReferralNotFoundError) {
      return { error: 'not found' };
    }
    if (error instanceof InsurerUnavailableError) {
      logger.warn('Insurer unavailable', { cause: error.message });
      return { error: 'not responding' };
    }
    if (error instanceof SourceChangedError) {
      logger.error('Insurer page changed', { cause: error.message });
      return { error: 'source changed' };
    }
    throw error;
  }
}
