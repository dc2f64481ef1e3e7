import { DEV_URLS } from '../dev/addresses';
import { seedDemoData } from '../dev/seed/seedDemoData';
import { runWithLocalStack } from '../dev/stack/localStack';
import { LOG_DIRECTORY } from '../dev/stack/serverProcess';

const READY_MESSAGE = `
Turnus is running. The first page load builds the bundle and takes a while.

  Fresh install        ${DEV_URLS.preview}
                       add 12-26-04817-3, born 14 March 1954
  Demo family          ${DEV_URLS.preview}?login=family
  Second chat member   ${DEV_URLS.preview}?login=companion
  On a phone           npm run android, or npm run ios; the logins are in the dev menu
  Run the daily check  curl -X POST ${DEV_URLS.functions}/runScheduledChecks
  Logs                 ${LOG_DIRECTORY}/

Press Ctrl-C to stop.`;

runWithLocalStack(async () => {
  await seedDemoData();
  console.log(READY_MESSAGE);
  // Never settles: the stack runs until a stop signal.
  return new Promise(() => {});
});
