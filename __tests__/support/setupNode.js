import { EMULATOR_ENVIRONMENT } from '../../dev/stack/emulatorEnvironment';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
