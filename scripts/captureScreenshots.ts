import { parseArgs } from 'node:util';
import pMap from 'p-map';
import { DEV_URLS } from '../dev/addresses';
import { launchChromium } from '../dev/browser/chromium';
import { OUTPUT_DIRECTORY, runScenario } from './screenshots/runScenario';
import { captureAddReferral } from './screenshots/scenarios/addReferral';
import { captureChat } from './screenshots/scenarios/chat';
import { captureOnboarding } from './screenshots/scenarios/onboarding';
import { captureReferralChanges } from './screenshots/scenarios/referralChanges';
import { captureReferrals } from './screenshots/scenarios/referrals';
import { captureReviews } from './screenshots/scenarios/reviews';
import { captureSettings } from './screenshots/scenarios/settings';
import { captureShare } from './screenshots/scenarios/share';
import { captureStatistics } from './screenshots/scenarios/statistics';
import { captureStayPreparation } from './screenshots/scenarios/stayPreparation';
import { VARIANTS } from './screenshots/variants';

const SCENARIOS = {
  onboarding: captureOnboarding,
  addReferral: captureAddReferral,
  referrals: captureReferrals,
  referralChanges: captureReferralChanges,
  statistics: captureStatistics,
  share: captureShare,
  stayPreparation: captureStayPreparation,
  chat: captureChat,
  reviews: captureReviews,
  settings: captureSettings,
};

async function captureScreenshots(): Promise<void> {
  const { values: filters } = parseArgs({
    options: {
      scenario: {
        type: 'string',
        multiple: true,
        default: Object.keys(SCENARIOS),
      },
      variant: {
        type: 'string',
        multiple: true,
        default: VARIANTS.map(({ name }) => name),
      },
    },
  });
  const variants = VARIANTS.filter(({ name }) =>
    filters.variant.includes(name),
  );
  const scenarios = Object.entries(SCENARIOS).filter(([name]) =>
    filters.scenario.includes(name),
  );
  if (variants.length === 0 || scenarios.length === 0) {
    throw new Error(
      `nothing matches scenario=${filters.scenario} variant=${filters.variant}`,
    );
  }
  await fetch(DEV_URLS.preview).catch(() => {
    throw new Error(
      `url=${DEV_URLS.preview} does not respond. Start "npm run dev" first.`,
    );
  });

  const browser = await launchChromium();
  for (const [scenarioName, scenario] of scenarios) {
    await pMap(variants, variant => runScenario(browser, scenario, variant), {
      concurrency: 2,
    });
    console.log(`Captured ${scenarioName} into ${OUTPUT_DIRECTORY}/`);
  }
  await browser.close();
}

captureScreenshots();
