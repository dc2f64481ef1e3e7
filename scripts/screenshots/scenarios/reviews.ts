import { Timestamp } from 'firebase-admin/firestore';
import { ASSIGNED_RECORD } from '../../../dev/insurer/sampleReferrals';
import { seedReviews } from '../../../dev/seed/seedReviews';
import {
  type SeededReferral,
  seedTestAccount,
  seedTestReferral,
} from '../../../dev/seed/seedTestAccount';
import { LONG_FACILITY_NAME } from '../extremeValues';
import { returnToList } from '../referralSteps';
import type { Scenario, ScenarioContext } from '../scenario';

const LONGEST_NICKNAME = 'Wiesława z Wrocławia';
const REVIEW_BODY =
  'Zabiegi punktualnie, jedzenie smaczne, winda na każde piętro. ';
const AGGREGATION_URL = /runAggregationQuery/;

async function openReviews({ preview, t }: ScenarioContext): Promise<void> {
  await preview.pressText('Tata');
  await preview.pressButton(t('referralDetail.tiles.Reviews'));
}

async function openMyReviews({ preview, t }: ScenarioContext): Promise<void> {
  await preview.pressButton(t('settings.title'));
  await preview.pressText(t('settings.myReviews'));
}

async function captureLoadStates(context: ScenarioContext): Promise<void> {
  const { preview, t, captureScreen } = context;
  await preview.startApp('family');
  await openReviews(context);
  await preview.waitForText('Halina z Radomia');
  await captureScreen('reviews');
  await preview.scrollToText('Leszek');
  await captureScreen('reviews-second-page');

  await preview.pressButton(t('common.back'));
  await preview.page.route(AGGREGATION_URL, () => {});
  await preview.pressButton(t('referralDetail.tiles.Reviews'));
  await captureScreen('reviews-loading');
  await preview.setIsOnline(false);
  await captureScreen('reviews-offline');
  await preview.page.route(AGGREGATION_URL, route => route.abort());
  await preview.setIsOnline(true);
  await preview.waitForText(t('reviews.loadFailed'));
  await captureScreen('reviews-error');
  await preview.page.unroute(AGGREGATION_URL);
}

async function captureForm(context: ScenarioContext): Promise<void> {
  const { preview, t, captureScreen, captureFullScreen } = context;
  await preview.pressButton(t('reviews.write'));
  await captureFullScreen('review-form');
  await preview.typeText(t('reviewForm.body'), REVIEW_BODY.repeat(33));
  await preview.pressButton(t('common.save'));
  await captureFullScreen('review-form-errors');

  await preview.page
    .getByRole('radio', { name: t('reviews.stars', { count: 4 }) })
    .click();
  await preview.typeText(t('reviewForm.body'), REVIEW_BODY);
  await preview.typeText(t('nickname.label'), 'Sosna');
  await preview.pressButton(t('common.back'));
  await captureScreen('review-discard-dialog');
  await preview.pressButton(t('discard.cancel'));
  await preview.page.route('**/createReview', route => route.abort(), {
    times: 1,
  });
  await preview.pressButton(t('common.save'));
  await preview.waitForText(t('errors.noConnection'));
  await captureScreen('review-form-save-failed');
  await preview.pressButton(t('common.save'));
  await preview.waitForText(t('reviews.writtenBeforeStay'));
  await captureFullScreen('reviews-own');

  await preview.pressButton(t('common.edit'));
  await captureScreen('review-edit');
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('common.delete'));
  await captureScreen('review-delete-dialog');
  await preview.pressButton(t('common.cancel'));
}

async function captureModeration(
  context: ScenarioContext,
  referral: SeededReferral,
): Promise<void> {
  const { preview, t, seedContext, captureScreen, captureFullScreen } = context;
  const { firestore } = seedContext;
  const ownReviews = await firestore
    .collection('reviews')
    .where('userId', '==', referral.ownerId)
    .get();
  await Promise.all(
    ownReviews.docs.map(({ ref }) => ref.update({ hidden: true })),
  );
  await firestore.doc(`users/${referral.ownerId}`).update({ banned: true });
  await seedReviews(seedContext, referral, [
    {
      userId: 'other-user',
      referralId: 'other-referral',
      nickname: LONGEST_NICKNAME,
      rating: 3,
      body: REVIEW_BODY,
      stayStart: '2026-10-05',
      createdAt: Timestamp.now(),
    },
  ]);

  await openReviews(context);
  await preview.waitForText(t('reviews.hidden'));
  await captureFullScreen('reviews-hidden-and-banned');
  await preview.scrollToText(LONGEST_NICKNAME);
  await preview.pressButton(
    t('reviews.menuLabel', { nickname: LONGEST_NICKNAME }),
  );
  await captureScreen('review-menu');
  await preview.pressText(t('block.action'));
  await preview.pressButton(t('block.action'));
  await captureFullScreen('reviews-blocked');
}

export const captureReviews: Scenario = async context => {
  const { preview, t, seedContext, captureScreen, captureFullScreen } = context;
  await captureLoadStates(context);

  const userId = await seedTestAccount(seedContext);
  const referral = await seedTestReferral(seedContext, userId, {
    label: 'Tata',
    record: {
      ...ASSIGNED_RECORD,
      facilityName: LONG_FACILITY_NAME,
      // A unique town gives each run a facility without reviews.
      facilityTown: userId.slice(0, 8),
    },
  });
  await preview.startApp(userId);
  await openMyReviews(context);
  await preview.waitForText(t('reviews.emptyTitle'));
  await captureScreen('my-reviews-empty');
  await returnToList(context);

  await openReviews(context);
  await preview.waitForText(t('reviews.emptyTitle'));
  await captureScreen('reviews-empty');
  await captureForm(context);
  await returnToList(context);

  await openMyReviews(context);
  await preview.waitForText('Sosna');
  await captureFullScreen('my-reviews');
  await returnToList(context);
  await captureModeration(context, referral);
};
