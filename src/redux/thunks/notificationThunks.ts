import { getPublicLabel } from '../../../domain/publicLabel';
import type { Referral } from '../../../domain/referral';
import { findReferralChange } from '../../../domain/referralChange';
import { describeChange } from '../../utils/changeDescription';
import { createFormatter } from '../../utils/formatter';
import type { AppThunk } from '../store';

/** Shows one notification for each referral that differs from its version in `previousReferrals`. */
export function notifyAboutChanges(previousReferrals: Referral[]): AppThunk {
  return async (_dispatch, getState, { notifications, i18n }) => {
    const { settings, deviceCopy } = getState();
    if (
      !settings.isNotificationEnabled ||
      !(await notifications.hasPermission())
    ) {
      return;
    }
    const formatter = createFormatter(i18n.language);
    for (const previous of previousReferrals) {
      const referral = deviceCopy.entries[previous.id]?.referral;
      const change = referral && findReferralChange(previous, referral);
      if (change) {
        await notifications.showNotification({
          referralId: referral.id,
          title: getPublicLabel(referral) ?? i18n.t('referral.genericLabel'),
          body: describeChange(change, referral, i18n.t, formatter),
          channelName: i18n.t('change.channelName'),
        });
      }
    }
  };
}
