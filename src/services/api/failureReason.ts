import { FirebaseError } from 'firebase/app';
import * as z from 'zod';
import {
  refusalDetailsSchema,
  type RefusalReason,
} from '../../../domain/callableApi';

export type FailureReason =
  RefusalReason | 'noConnection' | 'timeout' | 'permissionDenied' | 'unknown';

/** A failure that the app detects itself, without a response from the server. */
export class RequestError extends Error {
  constructor(readonly reason: FailureReason) {
    super(`request failed: reason=${reason}`);
  }
}

const refusalSchema = z.object({ details: refusalDetailsSchema });

const REASONS_BY_CODE: Record<string, FailureReason> = {
  // The functions SDK reports a failed fetch as `internal`.
  'functions/internal': 'noConnection',
  'functions/unavailable': 'noConnection',
  'functions/deadline-exceeded': 'timeout',
  'auth/network-request-failed': 'noConnection',
  unavailable: 'noConnection',
  'deadline-exceeded': 'timeout',
  'permission-denied': 'permissionDenied',
};

export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof RequestError) {
    return error.reason;
  }
  const refusal = refusalSchema.safeParse(error);
  if (refusal.success) {
    return refusal.data.details.reason;
  }
  if (error instanceof FirebaseError) {
    return REASONS_BY_CODE[error.code] ?? 'unknown';
  }
  return 'unknown';
}
