import { writeFileSync } from 'node:fs';
import { constants } from 'node:os';
import { context as createBuildContext } from 'esbuild';
import { createBundleOptions } from '../../scripts/release/functionsBundle';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../addresses';
import { type FakeInsurer, startFakeInsurer } from '../insurer/fakeInsurer';
import { EMULATOR_ENVIRONMENT } from './emulatorEnvironment';
import { assertPortsAreFree } from './ports';
import { type ServerProcess, spawnServerProcess } from './serverProcess';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

interface StackOptions {
  insurerResponseDelayMs?: number;
}

type StopFunction = () => Promise<void>;

function spawnEmulators(): ServerProcess {
  return spawnServerProcess({
    name: 'emulators',
    command: 'firebase',
    commandArguments: [
      'emulators:start',
      '--config=firebase.dev.json',
      '--only=auth,firestore,functions',
      `--project=${DEV_PROJECT_ID}`,
    ],
    readyPattern: /All emulators ready/,
  });
}

function spawnPreview(): ServerProcess {
  return spawnServerProcess({
    name: 'preview',
    command: 'node_modules/.bin/metro',
    commandArguments: [
      'serve',
      '--config=dev/preview/metro.config.js',
      `--host=${DEV_HOST}`,
      `--port=${DEV_PORTS.preview}`,
    ],
    readyPattern: /Welcome to Metro/,
  });
}

async function startServices(
  options: StackOptions,
  stopFunctions: StopFunction[],
): Promise<FakeInsurer> {
  await assertPortsAreFree();

  const insurer = await startFakeInsurer({
    sitePort: DEV_PORTS.insurerSite,
    controlPort: DEV_PORTS.insurerControl,
    responseDelayMs: options.insurerResponseDelayMs,
  });
  stopFunctions.push(insurer.stop);

  const functionsBuild = await createBuildContext(
    createBundleOptions('dev/functions/index.ts', 'dev/functions/lib/index.js'),
  );
  await functionsBuild.rebuild();
  await functionsBuild.watch();
  writeFileSync('dev/functions/lib/insurer-ca.pem', insurer.certificatePem);

  const servers = [spawnEmulators(), spawnPreview()];
  stopFunctions.push(...servers.map(server => server.stop));
  await Promise.all(servers.map(server => server.waitUntilReady()));
  return insurer;
}

/**
 * Starts the fake insurer, the emulators and the preview, and runs `task`. Stops them and exits
 * the process when `task` resolves with its exit code, when it rejects, or on a stop signal.
 */
export async function runWithLocalStack(
  task: (insurer: FakeInsurer) => Promise<number>,
  options: StackOptions = {},
): Promise<never> {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const stopFunctions: StopFunction[] = [];

  const signalExitCode = new Promise<number>(resolve => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => resolve(128 + constants.signals[signal]));
    }
  });
  console.log(
    'Starting the fake insurer, the Firebase emulators and the preview…',
  );
  const taskExitCode = startServices(options, stopFunctions)
    .then(task)
    .catch(error => {
      console.error(error);
      return 1;
    });

  const exitCode = await Promise.race([signalExitCode, taskExitCode]);
  await Promise.all(stopFunctions.map(stopService => stopService()));
  process.exit(exitCode);
}
