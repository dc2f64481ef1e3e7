import {
  Timestamp,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { isFinalStatus } from '../../../domain/checkPolicy';
import { createFacilityId } from '../../../domain/facility';
import type { InsurerRecord } from '../../../domain/referral';
import { getCollection } from '../collections';
import type { Dependencies } from '../dependencies';
import type { ReferralDocument } from '../documents';
import { getWarsawDate } from '../warsawTime';
import { hasAccessChanged, readOtherReferrals, updateAccess } from './access';
import { getNextScheduleStart, hasAssignedStayEnded } from './checkSchedule';
import { readOwnReferral, type ReferralReference } from './ownReferral';

/** The fields of a referral that a successful lookup sets. */
interface CheckedFields extends InsurerRecord {
  facilityId: string | null;
  lastCheckedAt: Timestamp;
  lastError: null;
  nextCheckAt: Timestamp | null;
}
type CheckedReferral = ReferralDocument & CheckedFields;

export function createCheckedFields(
  record: InsurerRecord,
  checkedAt: Date,
): CheckedFields {
  const { facilityName, facilityTown } = record;
  const status = hasAssignedStayEnded(record, checkedAt)
    ? 'completed'
    : record.status;
  return {
    ...record,
    status,
    facilityId:
      facilityName === null
        ? null
        : createFacilityId(facilityName, facilityTown),
    lastCheckedAt: Timestamp.fromDate(checkedAt),
    lastError: null,
    nextCheckAt: isFinalStatus(status) ? null : getNextScheduleStart(checkedAt),
  };
}

export function storeReading(
  transaction: Transaction,
  referralRef: ReferralReference,
  referral: CheckedReferral,
): void {
  transaction.create(getCollection(referralRef.firestore, 'readings').doc(), {
    referralId: referralRef.id,
    ownerId: referral.ownerId,
    takenAt: referral.lastCheckedAt,
    readingDate: getWarsawDate(referral.lastCheckedAt.toDate()),
    status: referral.status,
    queuePosition: referral.queuePosition,
  });
}

/** Stores the facility of `referral` and its owner's access. Must precede the transaction's other writes. */
export async function storeStay(
  firestore: Firestore,
  transaction: Transaction,
  referral: ReferralDocument,
  otherReferrals: readonly ReferralDocument[],
): Promise<void> {
  const { ownerId, facilityId, facilityName, facilityTown } = referral;
  await updateAccess(firestore, transaction, ownerId, [
    ...otherReferrals,
    referral,
  ]);
  if (facilityId !== null && facilityName !== null) {
    transaction.set(getCollection(firestore, 'facilities').doc(facilityId), {
      name: facilityName,
      town: facilityTown,
    });
  }
}

// The first check of a date always stores a reading, so lastCheckedAt replaces a readings query.
function isReadingDue(
  previous: ReferralDocument,
  current: CheckedReferral,
): boolean {
  return (
    previous.status !== current.status ||
    previous.queuePosition !== current.queuePosition ||
    previous.lastCheckedAt === null ||
    getWarsawDate(previous.lastCheckedAt.toDate()) !==
      getWarsawDate(current.lastCheckedAt.toDate())
  );
}

/** A completed result may omit the stay, on which the chat and the right to review depend. */
function fillOmittedStay(
  record: InsurerRecord,
  previous: ReferralDocument,
): InsurerRecord {
  if (record.status !== 'completed' || previous.status === 'returned') {
    return record;
  }
  const facilityName = record.facilityName ?? previous.facilityName;
  const facilityTown = record.facilityTown ?? previous.facilityTown;
  if (
    facilityName === null ||
    createFacilityId(facilityName, facilityTown) !== previous.facilityId
  ) {
    return record;
  }
  const stayStart = record.stayStart ?? previous.stayStart;
  const stayEnd =
    record.stayEnd ??
    (stayStart === previous.stayStart ? previous.stayEnd : null);
  return { ...record, facilityName, facilityTown, stayStart, stayEnd };
}

/** Applies a successful lookup. Refuses when the referral or the account was deleted during it. */
export function storeCheckSuccess(
  { firestore, clock }: Dependencies,
  ownerId: string,
  referralRef: ReferralReference,
  record: InsurerRecord,
): Promise<ReferralDocument> {
  return firestore.runTransaction(async transaction => {
    const { referral: previous } = await readOwnReferral(
      transaction,
      ownerId,
      referralRef,
    );
    // The app pages readings by takenAt, which must increase even if two instances' clocks disagree.
    const checkedAtMs = Math.max(
      clock.getNow().getTime(),
      (previous.lastCheckedAt?.toMillis() ?? 0) + 1,
    );
    const referral = {
      ...previous,
      ...createCheckedFields(
        fillOmittedStay(record, previous),
        new Date(checkedAtMs),
      ),
    };

    if (hasAccessChanged(previous, referral)) {
      const otherReferrals = await readOtherReferrals(
        transaction,
        ownerId,
        referralRef,
      );
      await storeStay(firestore, transaction, referral, otherReferrals);
    }
    if (isReadingDue(previous, referral)) {
      storeReading(transaction, referralRef, referral);
    }
    transaction.set(referralRef, referral);
    return referral;
  });
}

/** Records a failed lookup. Refuses when the referral or the account was deleted during it. */
export function storeCheckFailure(
  ownerId: string,
  referralRef: ReferralReference,
  fields: Partial<Pick<ReferralDocument, 'lastError' | 'nextCheckAt'>>,
): Promise<void> {
  return referralRef.firestore.runTransaction(async transaction => {
    await readOwnReferral(transaction, ownerId, referralRef);
    transaction.update(referralRef, fields);
  });
}
