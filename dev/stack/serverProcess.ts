import { spawn } from 'node:child_process';
import { createWriteStream, mkdirSync } from 'node:fs';
import { createInterface } from 'node:readline';

export const LOG_DIRECTORY = 'build/logs';

interface ServerProcessOptions {
  name: string;
  command: string;
  commandArguments: string[];
  /** Matches the output line that the server prints once it accepts requests. */
  readyPattern: RegExp;
}

export interface ServerProcess {
  waitUntilReady(): Promise<void>;
  stop(): Promise<void>;
}

export function spawnServerProcess(
  options: ServerProcessOptions,
): ServerProcess {
  const { name, command, commandArguments, readyPattern } = options;
  const logFile = `${LOG_DIRECTORY}/${name}.log`;
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logStream = createWriteStream(logFile);

  // Detached, so that Ctrl-C reaches the server only through stop(): on a second SIGINT the
  // Firebase CLI exits without stopping the Firestore emulator.
  const child = spawn(command, commandArguments, {
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  child.stdout.pipe(logStream, { end: false });
  child.stderr.pipe(logStream, { end: false });

  const exitCause = new Promise<string>(resolve => {
    child.once('error', error => resolve(error.message));
    child.once('exit', exitCode => resolve(`exitCode=${exitCode}`));
  });
  const readiness = new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (readyPattern.test(line)) {
        resolve();
      }
    });
    exitCause.then(cause =>
      reject(
        new Error(
          `command=${command} did not start (${cause}). Check the README's prerequisites and ${logFile}.`,
        ),
      ),
    );
  });

  return {
    waitUntilReady: () => readiness,
    async stop() {
      child.kill('SIGINT');
      await exitCause;
    },
  };
}
