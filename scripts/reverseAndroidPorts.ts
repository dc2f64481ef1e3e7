import { execFileSync } from 'node:child_process';
import { DEV_PORTS } from '../dev/addresses';

// The debug app connects to 127.0.0.1, which on Android is the device itself.
for (const port of [DEV_PORTS.auth, DEV_PORTS.firestore, DEV_PORTS.functions]) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`], {
    stdio: 'inherit',
  });
}
