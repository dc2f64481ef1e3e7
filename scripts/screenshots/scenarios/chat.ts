import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { ASSIGNED_RECORD } from '../../../dev/insurer/sampleReferrals';
import { createDemoMessages } from '../../../dev/seed/demoChat';
import { seedMember, seedMessages } from '../../../dev/seed/seedChat';
import {
  type SeededReferral,
  seedTestAccount,
  seedTestReferral,
} from '../../../dev/seed/seedTestAccount';
import { getRoomId } from '../../../domain/chat';
import { LONG_FACILITY_NAME } from '../extremeValues';
import type { Scenario, ScenarioContext } from '../scenario';

type RoomScenario = (
  context: ScenarioContext,
  referral: SeededReferral,
) => Promise<void>;

const MAX_SCROLL_STEP_COUNT = 20;
const SCROLL_INTERVAL_MS = 500;

const AUTHOR = {
  userId: 'screenshot-author',
  nickname: 'Wiesława z Wejherowa',
};
const LONG_TEXT = 'Czy w pokojach są czajniki i ręczniki? '.repeat(30);
const LONG_WORD =
  'rozklad.example/aleksandrow-kujawski/ciechocinek/poniedzialek';

const captureDemoRoom: Scenario = async ({ preview, t, captureScreen }) => {
  await preview.startApp('family');
  await preview.pressText('Tata');
  await preview.setIsOnline(false);
  await preview.pressButton(t('referralDetail.tiles.Chat'));
  await captureScreen('chat-offline');
  await preview.setIsOnline(true);
  await preview.waitForText(/Upiekę sernik/);
  await captureScreen('chat');
  await preview.pressButton(t('chat.info.title'));
  await captureScreen('chat-info');
  await preview.pressButton(t('common.close'));

  await preview.typeText(t('chat.composer.label'), 'O której?');
  await preview.setIsOnline(false);
  await preview.waitForText(t('offline.needsConnection'));
  await preview.pressButton(t('chat.composer.send'));
  await captureScreen('chat-send-failed');
};

const captureJoining: RoomScenario = async (context, referral) => {
  const { preview, t, captureScreen, captureFullScreen } = context;
  await preview.startApp(referral.ownerId);
  await preview.pressText(referral.label);
  await preview.page.route('**/Listen/**', () => {});
  await preview.pressButton(t('referralDetail.tiles.Chat'));
  await captureScreen('chat-loading');
  await preview.page.unrouteAll();

  await preview.waitForText(t('chat.join.consent'));
  await captureFullScreen('chat-join');
  await preview.typeText(t('nickname.label'), 'NFZ');
  await preview.pressButton(t('chat.join.submit'));
  await captureScreen('chat-join-invalid');
  await preview.typeText(t('nickname.label'), 'Sosna');
  await preview.pressButton(t('chat.join.submit'));
  await preview.waitForText(t('chat.empty.onlyMember.title'));
  await captureScreen('chat-first-person');
};

const captureComposer: Scenario = async ({ preview, t, captureScreen }) => {
  const label = t('chat.composer.label');
  await preview.typeText(label, 'Dzień dobry!');
  await preview.pressButton(t('chat.composer.send'));
  await preview.pressButton(/Dzień dobry!/);
  await captureScreen('chat-delete-dialog');
  await preview.pressButton(t('common.cancel'));

  await preview.typeText(label, LONG_TEXT.slice(0, 958));
  await captureScreen('chat-countdown');
  await preview.typeText(label, LONG_TEXT);
  await captureScreen('chat-too-long');

  await preview.pressButton(t('common.back'));
  await captureScreen('chat-discard-dialog');
  await preview.pressButton(t('discard.cancel'));
  await preview.typeText(label, '');
};

const captureHistory: RoomScenario = async (context, referral) => {
  const { preview, t, seedContext, captureScreen } = context;
  const messages = createDemoMessages(seedContext.today).map(message => ({
    ...message,
    userId: AUTHOR.userId,
  }));
  await seedMember(seedContext, referral, AUTHOR);
  await seedMessages(seedContext, referral, messages);
  await preview.waitForText(/Upiekę sernik/);
  await preview.waitForText(AUTHOR.nickname);
  await preview.page.mouse.move(100, 300);
  const scrollButton = preview.page.getByLabel(t('chat.scrollToNewest'));
  for (
    let stepIndex = 0;
    stepIndex < MAX_SCROLL_STEP_COUNT && !(await scrollButton.isVisible());
    stepIndex++
  ) {
    await preview.page.mouse.wheel(0, -300);
    await preview.page.waitForTimeout(SCROLL_INTERVAL_MS);
  }
  await captureScreen('chat-scrolled-up');

  const message = { userId: AUTHOR.userId, createdAt: Timestamp.now() };
  await seedMessages(seedContext, referral, [
    ...messages,
    { ...message, userId: randomUUID(), body: 'Do widzenia', hidden: false },
    { ...message, body: 'Sprzedam materac', hidden: true },
    { ...message, body: LONG_WORD, hidden: false },
  ]);
  const buttonLabel = t('chat.newMessages', { count: 3 });
  await preview.waitForText(buttonLabel);
  await captureScreen('chat-new-messages');
  await preview.pressButton(buttonLabel);
  await captureScreen('chat-extreme');
};

const captureRestrictions: RoomScenario = async (context, referral) => {
  const { preview, t, seedContext, captureScreen } = context;
  const userRef = seedContext.firestore.doc(`users/${referral.ownerId}`);
  const memberRef = seedContext.firestore.doc(
    `chatRooms/${getRoomId(referral)}/members/${referral.ownerId}`,
  );
  await memberRef.update({ writableUntil: new Date(0) });
  await preview.waitForText(t('chat.restriction.roomReadOnly'));
  await captureScreen('chat-read-only');
  await userRef.update({ banned: true });
  await preview.waitForText(t('chat.restriction.banned'));
  await captureScreen('chat-banned');
  await memberRef.delete();
  await preview.waitForText(t('chat.accessEnded.title'));
  await captureScreen('chat-access-ended');
  await preview.pressButton(t('chat.accessEnded.action'));
  await preview.pressButton(t('referralDetail.tiles.Chat'));
  await preview.waitForText(t('chat.join.refused'));
  await captureScreen('chat-join-refused');
};

const captureModeration: Scenario = async ({ preview, t, captureScreen }) => {
  await preview.pressText(LONG_WORD);
  await captureScreen('chat-moderation-sheet');
  await preview.pressText(t('report.action'));
  await preview.pressText(t('report.reasons.fraud'));
  await captureScreen('chat-report');
  await preview.pressText(t('report.reasons.other'));
  await captureScreen('chat-report-other');
  await preview.pressButton(t('common.close'));
  await preview.pressText(LONG_WORD);
  await preview.pressText(t('block.action'));
  await captureScreen('chat-block-dialog');
  await preview.pressButton(t('block.action'));
};

export const captureChat: Scenario = async context => {
  const { preview, t, seedContext, captureScreen } = context;
  const userId = await seedTestAccount(seedContext);
  const referral = await seedTestReferral(seedContext, userId, {
    label: 'Mama',
    // A unique town gives each run its own room.
    record: {
      ...ASSIGNED_RECORD,
      facilityName: LONG_FACILITY_NAME,
      facilityTown: randomUUID(),
    },
  });

  await captureJoining(context, referral);
  await captureComposer(context);
  await captureHistory(context, referral);
  await captureModeration(context);
  await captureRestrictions(context, referral);

  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('common.back'));
  await preview.pressButton(t('settings.title'));
  await preview.pressText(t('blockedUsers.title'));
  await captureScreen('blocked-users');

  await captureDemoRoom(context);
};
