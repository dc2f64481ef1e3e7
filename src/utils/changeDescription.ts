import type { TFunction } from 'i18next';
import type { Referral } from '../../domain/referral';
import type { ReferralChange } from '../../domain/referralChange';
import type { Formatter } from './formatter';
import { describeFacility, describeStayDates } from './stayDescription';

function describeStayChange(
  previous: ReferralChange['previous'],
  referral: Referral,
  t: TFunction,
  formatter: Formatter,
): string {
  const previousDates = describeStayDates(previous, t, formatter);
  const currentDates = describeStayDates(referral, t, formatter);
  const unknown = t('change.unknown');
  const sentences: string[] = [];
  if (previous.facilityId !== referral.facilityId) {
    sentences.push(
      t('change.facility', {
        previous: describeFacility(previous) ?? unknown,
        current: describeFacility(referral) ?? unknown,
      }),
    );
  }
  if (previousDates !== currentDates) {
    sentences.push(
      t('change.dates', {
        previous: previousDates ?? unknown,
        current: currentDates ?? unknown,
      }),
    );
  }
  return sentences.join('\n');
}

/** The text of a change notice or a notification. It contains neither the number nor the birth date. */
export function describeChange(
  { kind, previous }: ReferralChange,
  referral: Referral,
  t: TFunction,
  formatter: Formatter,
): string {
  switch (kind) {
    case 'stayAssigned':
      return t('change.stayAssigned');
    case 'stayChanged':
      return describeStayChange(previous, referral, t, formatter);
    case 'stayCancelled':
    case 'statusChanged':
      return t(`change.${kind}`, {
        previous: t(`status.${previous.status}`),
        current: t(`status.${referral.status}`),
      });
    case 'positionChanged':
      return t(
        previous.queuePosition
          ? 'change.positionChanged'
          : 'change.positionSet',
        {
          previous: previous.queuePosition,
          current: referral.queuePosition,
        },
      );
  }
}
