import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { calendarDateSchema } from '../domain/calendarDate';
import type { InsurerRecord } from '../domain/referral';
import { referralNumberSchema } from '../domain/referralNumber';
import { loadPage } from '../functions/src/insurer/htmlPage';
import { createInsurerClient } from '../functions/src/insurer/insurerClient';
import { INSURER_URL } from '../functions/src/insurer/insurerSite';
import { parseResultPage } from '../functions/src/insurer/resultPage';

const USAGE = `Usage:
  npm run insurer:probe -- --number NUMBER --birth-date YYYY-MM-DD [--url URL] [--ca-file PATH]
  npm run insurer:probe -- --file PATH`;

async function probeInsurer(): Promise<InsurerRecord> {
  const { file, ...options } = parseArgs({
    options: {
      number: { type: 'string' },
      'birth-date': { type: 'string' },
      url: { type: 'string' },
      'ca-file': { type: 'string' },
      file: { type: 'string' },
    },
  }).values;
  const hasLookupOptions = Object.keys(options).length > 0;
  if (hasLookupOptions === (file !== undefined)) {
    throw new Error(`expected either --file or lookup options\n${USAGE}`);
  }
  if (file !== undefined) {
    return parseResultPage(loadPage(readFileSync(file)), console);
  }

  const referralNumber = referralNumberSchema.safeParse(options.number).data;
  if (!referralNumber) {
    throw new Error(
      '--number must be 5 to 30 letters, digits, hyphens or slashes',
    );
  }
  const birthDate = calendarDateSchema.safeParse(options['birth-date']).data;
  if (!birthDate) {
    throw new Error('--birth-date must be a date in the format YYYY-MM-DD');
  }
  const client = createInsurerClient({
    baseUrl: options.url ?? INSURER_URL,
    caCertificate:
      options['ca-file'] && readFileSync(options['ca-file'], 'utf8'),
    logger: console,
  });
  return client.lookUpReferral({ referralNumber, birthDate });
}

probeInsurer().then(
  record => console.log(JSON.stringify(record, null, 2)),
  error => {
    console.error(String(error));
    process.exitCode = 1;
  },
);
