import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Clock } from '../../domain/clock';
import type { InsurerClient } from './insurer/insurerClient';

/** An entry must not contain a referral number, a birth date, a label or a page body. */
export interface Logger {
  info(message: string, fields?: object): void;
  warn(message: string, fields?: object): void;
  error(message: string, fields?: object): void;
}

/** Everything that the functions need from their host. Each entry point and each test constructs its own. */
export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  insurerClient: InsurerClient;
  clock: Clock;
  logger: Logger;
}
