import type { TFunction } from 'i18next';
import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import type { ReferralInput } from '../../domain/referralInput';
import { createI18n } from '../../src/translations/i18n';
import type { Language } from '../../src/translations/languages';
import { DEV_HOST, DEV_URLS } from '../addresses';

// The first request builds the bundle.
const PAGE_LOAD_TIMEOUT_MS = 5 * 60 * 1000;
const MAX_SCROLL_STEP_COUNT = 100;

/** Operates the browser preview as a user does, on one simulated phone. */
export class PreviewPage {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {}

  /** Loads the app, signed in as `loginName` when one is given. */
  async loadApp(loginName?: string): Promise<void> {
    const queryString = loginName ? `?login=${loginName}` : '';
    await this.page.goto(DEV_URLS.preview + queryString, {
      timeout: PAGE_LOAD_TIMEOUT_MS,
    });
  }

  /** Loads the app and presses Start. */
  async startApp(loginName?: string): Promise<void> {
    await this.loadApp(loginName);
    await this.pressButton(this.t('welcome.start'));
    await this.page
      .getByRole('heading', { name: this.t('referralList.title') })
      .waitFor();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  async pressText(text: string): Promise<void> {
    await this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .last()
      .click();
  }

  async typeText(label: string, text: string): Promise<void> {
    await this.page
      .getByRole('textbox', { name: label, exact: true })
      .fill(text);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Scrolls down until a list renders `text`, since it renders only the items near the viewport. */
  async scrollToText(text: string): Promise<void> {
    const target = this.page
      .getByText(text, { exact: true })
      .filter({ visible: true });
    await this.page.mouse.move(100, 300);
    for (
      let stepIndex = 0;
      stepIndex < MAX_SCROLL_STEP_COUNT && (await target.count()) === 0;
      stepIndex++
    ) {
      await this.page.mouse.wheel(0, 200);
      await this.page.waitForTimeout(100);
    }
  }

  async setIsOnline(isOnline: boolean): Promise<void> {
    await this.page.context().setOffline(!isOnline);
  }

  async fillReferralForm(input: ReferralInput): Promise<void> {
    await this.typeText(this.t('referralForm.label'), input.label);
    await this.typeText(this.t('referral.number'), input.referralNumber);
    await this.pressButton(new RegExp(this.t('referral.birthDate')));
    await this.page.locator('input[type=date]').fill(input.birthDate);
    await this.pressButton(this.t('common.done'));
  }
}

export async function createPreviewPage(
  browser: Browser,
  language: Language,
  options: BrowserContextOptions = {},
): Promise<PreviewPage> {
  const context = await browser.newContext({
    locale: language,
    timezoneId: 'Europe/Warsaw',
    viewport: { width: 390, height: 844 },
    ...options,
  });
  // Firestore probes an external host after a transport error.
  await context.route(new RegExp(`^https?://(?!${DEV_HOST}:)`), route =>
    route.abort(),
  );
  return new PreviewPage(await context.newPage(), createI18n(language).t);
}
