import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { launchChromium } from '../../dev/browser/chromium';
import { createPreviewPage } from '../../dev/browser/previewPage';
import {
  ASSIGNED_RECORD,
  QUEUED_RECORD,
} from '../../dev/insurer/sampleReferrals';
import { createQueueHistory } from '../../dev/seed/queueHistory';
import { runWithSeedContext } from '../../dev/seed/seedContext';
import {
  seedTestAccount,
  seedTestReferral,
} from '../../dev/seed/seedTestAccount';

const BUNDLE_TIMEOUT_MS = 5 * 60 * 1000;
const PNG_WIDTH_OFFSET = 16;

let browser;
let consoleErrors;

beforeAll(async () => {
  browser = await launchChromium();
  const preview = await createPreviewPage(browser, 'en');
  await preview.loadApp();
}, BUNDLE_TIMEOUT_MS);

afterAll(() => browser.close());

beforeEach(() => {
  consoleErrors = [];
});

afterEach(async () => {
  const testErrors = [...consoleErrors];
  await Promise.all(browser.contexts().map(context => context.close()));
  expect(testErrors).toEqual([]);
});

async function startApp(loginName?) {
  const preview = await createPreviewPage(browser, 'en');
  preview.page.on('pageerror', error => consoleErrors.push(error.message));
  preview.page.on('console', message => {
    if (message.type() === 'error') {
      consoleErrors.push(message.text());
    }
  });
  await preview.startApp(loginName);
  return preview;
}

async function openSeededReferral(record) {
  const userId = await runWithSeedContext(async context => {
    const ownerId = await seedTestAccount(context);
    const readings = createQueueHistory(1843, {
      endDate: context.lastCheckDate,
      dayCount: 29,
    });
    await seedTestReferral(context, ownerId, {
      label: 'Mum',
      record,
      readings,
    });
    return ownerId;
  });
  const preview = await startApp(userId);
  await preview.pressText('Mum');
  return preview;
}

function createStay() {
  return { ...ASSIGNED_RECORD, facilityName: `Sanatorium ${randomUUID()}` };
}

async function joinChat(record, nickname) {
  const preview = await openSeededReferral(record);
  await preview.pressButton('Chat');
  await preview.typeText('Nickname', nickname);
  await preview.pressButton('Join the chat');
  await preview.waitForText(/first person|No messages yet/);
  return preview;
}

async function expectText(preview, expectedText) {
  await preview.waitForText(expectedText);
  expect(await preview.page.innerText('body')).toContain(expectedText);
}

it('adds a referral that survives a reload', async () => {
  const preview = await startApp();

  await preview.pressButton('Add');
  await preview.fillReferralForm({
    label: 'Mum',
    referralNumber: '12-26-04817-3',
    birthDate: '1954-03-14',
  });
  await preview.pressButton('Check and save');
  await preview.waitForText('What happens next');
  await preview.page.reload();

  await expectText(preview, 'Queued');
  await expectText(preview, '1843');
});

it('deletes a referral', async () => {
  const preview = await openSeededReferral(QUEUED_RECORD);

  await preview.pressButton('More options');
  await preview.pressButton('Delete');
  await preview.pressButton('Delete referral');

  await expectText(preview, 'Add your first referral');
});

it('charts the history', async () => {
  const preview = await openSeededReferral(QUEUED_RECORD);

  await preview.pressButton('Statistics');

  await expectText(preview, 'from place 2043 to 1843');
});

it('shares a picture 1080 px wide', async () => {
  const preview = await openSeededReferral(QUEUED_RECORD);

  const [download] = await Promise.all([
    preview.page.waitForEvent('download'),
    preview.pressButton('Share'),
  ]);

  const image = await readFile(await download.path());
  expect(image.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080);
});

it('delivers a message to a second user', async () => {
  const stay = createStay();
  const sender = await joinChat(stay, 'Sosna');
  const recipient = await joinChat(stay, 'Bursztyn');

  await sender.typeText('Message', 'Good morning');
  await sender.pressButton('Send');

  await expectText(recipient, 'Good morning');
});

it('publishes a review', async () => {
  const preview = await openSeededReferral(createStay());
  await preview.pressButton('Reviews');
  await preview.pressButton('Write review');

  await preview.page.getByRole('radio', { name: '4 stars' }).click();
  await preview.typeText('What was it like?', 'Treatments start on time.');
  await preview.typeText('Nickname', 'Sosna');
  await preview.pressButton('Save');

  await expectText(preview, '4.0');
});

it('returns to Welcome after deleting all data', async () => {
  const preview = await startApp();
  await preview.waitForText('Add your first referral');

  await preview.pressButton('Settings');
  await preview.pressButton('Delete all my data');
  await preview.pressButton('Delete everything');

  await expectText(preview, 'Not an official NFZ app');
});
