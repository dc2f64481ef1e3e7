import type { Browser } from 'playwright-core';
import { createPreviewPage } from '../../dev/browser/previewPage';
import { runWithSeedContext } from '../../dev/seed/seedContext';
import { createLargeTextStyleSheet } from './largeText';
import type { Scenario } from './scenario';
import type { Variant } from './variants';

export const OUTPUT_DIRECTORY = 'screenshots';

// Lists measure and place their items over several frames, with no signal when they finish.
const LAYOUT_DELAY_MS = 400;
const MAX_OVERFLOW_HEIGHT_PX = 8000;

const OVERFLOW_HEIGHT_EXPRESSION = `Math.max(0, ...[...document.querySelectorAll('div')]
  .filter(element => getComputedStyle(element).overflowY === 'auto')
  .map(element => element.scrollHeight - element.clientHeight))`;

export async function runScenario(
  browser: Browser,
  scenario: Scenario,
  variant: Variant,
): Promise<void> {
  const { viewport, language } = variant;
  const preview = await createPreviewPage(browser, language, {
    viewport,
    deviceScaleFactor: 2,
  });
  const { page, t } = preview;
  if (variant.hasLargeText) {
    page.on('load', () =>
      page.addStyleTag({ content: createLargeTextStyleSheet(viewport.width) }),
    );
  }

  async function captureScreen(name: string): Promise<void> {
    await page.evaluate('document.fonts.ready');
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${variant.name}/${name}.png`,
      style: '.toast { display: none; }',
    });
  }

  async function captureFullScreen(name: string): Promise<void> {
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    const overflowHeight = await page.evaluate<number>(
      OVERFLOW_HEIGHT_EXPRESSION,
    );
    const height =
      viewport.height + Math.min(overflowHeight, MAX_OVERFLOW_HEIGHT_PX);
    await page.setViewportSize({ width: viewport.width, height });
    await captureScreen(name);
    await page.setViewportSize(viewport);
  }

  await runWithSeedContext(seedContext =>
    scenario({ preview, t, seedContext, captureScreen, captureFullScreen }),
  );
  await page.context().close();
}
