import { EMULATOR_ENVIRONMENT } from '../../dev/stack/emulatorEnvironment';
import './loopbackFetch';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
