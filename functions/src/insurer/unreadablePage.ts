import type { HtmlPage } from './htmlPage';
import { InsurerUnavailableError, SourceChangedError } from './insurerErrors';
import { MAINTENANCE_PHRASES } from './insurerSite';
import { containsPhrase } from './phrases';

export const CAPTCHA_SELECTOR =
  '[class*=captcha i], [id*=captcha i], [name*=captcha i], [data-sitekey]';

/** Classifies a page without the expected content. A readable page may carry a maintenance banner too. */
export function createUnreadablePageError(
  { $, content }: HtmlPage,
  message: string,
): Error {
  if (containsPhrase(content.text, MAINTENANCE_PHRASES)) {
    return new InsurerUnavailableError(`${message} (maintenance page)`);
  }
  const hasCaptcha = $(CAPTCHA_SELECTOR).length > 0;
  return new SourceChangedError(
    hasCaptcha ? `${message} (CAPTCHA page)` : message,
  );
}
