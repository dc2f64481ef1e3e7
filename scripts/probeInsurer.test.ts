import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startFakeInsurer } from '../dev/insurer/fakeInsurer';

const FIXTURE_DIRECTORY = join(__dirname, '../functions/src/insurer/fixtures');

let insurer;
let temporaryDirectory;

beforeAll(async () => {
  insurer = await startFakeInsurer({ sitePort: 0, controlPort: 0 });
  temporaryDirectory = mkdtempSync(join(tmpdir(), 'turnus-probe-'));
  writeFileSync(join(temporaryDirectory, 'ca.pem'), insurer.certificatePem);
});

afterAll(async () => {
  await insurer.stop();
  rmSync(temporaryDirectory, { recursive: true });
});

function runProbe(...args) {
  const nodeArgs = ['--import', 'tsx', join(__dirname, 'probeInsurer.ts')];
  return new Promise(resolve => {
    execFile(
      process.execPath,
      [...nodeArgs, ...args],
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

// Every lookup passes --url, because its default is the live site.
function runLookup(referralNumber, birthDate) {
  return runProbe(
    `--url=${insurer.siteUrl}`,
    `--ca-file=${join(temporaryDirectory, 'ca.pem')}`,
    `--number=${referralNumber}`,
    `--birth-date=${birthDate}`,
  );
}

it('prints the record of a lookup as JSON', async () => {
  const { exitCode, stdout } = await runLookup(' 12–26–04817–3 ', '1954-03-14');

  expect(exitCode).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    status: 'queued',
    queuePosition: 1843,
  });
});

it('prints the record of a saved page as JSON', async () => {
  const { stdout } = await runProbe(
    '--file',
    join(FIXTURE_DIRECTORY, 'assigned.html'),
  );

  expect(JSON.parse(stdout)).toMatchObject({
    status: 'assigned',
    stayStart: '2027-02-09',
  });
});

it('exits with 1 and names the label that failed', async () => {
  const result = await runProbe(
    '--file',
    join(FIXTURE_DIRECTORY, 'changed.html'),
  );

  expect(result).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining('result page: label=status is missing'),
  });
});

it('names an invalid option and makes no lookup', async () => {
  const { stderr } = await runLookup('12-26-00001-1', '14.03.1954');

  expect(stderr).toContain(
    '--birth-date must be a date in the format YYYY-MM-DD',
  );
  expect(insurer.getLookupCount('12-26-00001-1')).toBe(0);
});

it('prints the usage without options', async () => {
  expect(await runProbe()).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Usage:'),
  });
});
