import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { assertIndexesAreDeclared } from '../dev/stack/indexReport';
import { runWithLocalStack } from '../dev/stack/localStack';

runWithLocalStack(async () => {
  const jestArguments = process.argv.slice(2);
  const jestProcess = spawn('node_modules/.bin/jest', jestArguments, {
    stdio: 'inherit',
  });
  process.once('exit', () => jestProcess.kill());
  await once(jestProcess, 'exit');
  await assertIndexesAreDeclared();
  return jestProcess.exitCode ?? 1;
});
