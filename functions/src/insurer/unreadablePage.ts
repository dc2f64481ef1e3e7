import type { Element } from 'domhandler';
import type { HtmlPage } from './htmlPage';
import { InsurerUnavailableError, SourceChangedError } from './insurerErrors';
import { MAINTENANCE_PHRASES } from './insurerSite';
import { containsPhrase } from './phrases';

const MAX_TITLE_LENGTH = 200;
const CAPTCHA_SELECTOR =
  '[class*=captcha i], [id*=captcha i], [name*=captcha i], [data-sitekey]';

export function findCaptchaElements({ $ }: HtmlPage): Element[] {
  return $(CAPTCHA_SELECTOR).toArray();
}

/** Classifies a page without the expected content. */
export function createUnreadablePageError(
  page: HtmlPage,
  message: string,
): Error {
  // Only titles count: a maintenance banner on a changed page must not hide the change.
  const titles = page
    .$('title, h1')
    .toArray()
    .map(title => page.$(title).text())
    // An unclosed title contains the rest of the page.
    .filter(text => text.length <= MAX_TITLE_LENGTH);
  if (containsPhrase(titles.join(' '), MAINTENANCE_PHRASES)) {
    return new InsurerUnavailableError(`${message} (maintenance page)`);
  }
  const hasCaptcha = findCaptchaElements(page).length > 0;
  return new SourceChangedError(
    hasCaptcha ? `${message} (CAPTCHA page)` : message,
  );
}
