import * as z from 'zod';
import { getReferralNumberKey } from '../../domain/referralNumber';
import { insurerEntrySchema, type InsurerEntry } from './insurerEntry';
import {
  startHttpServer,
  startHttpsServer,
  type RequestHandler,
} from './loopbackServer';
import { SAMPLE_REFERRALS } from './sampleReferrals';
import { createSiteHandler } from './siteHandler';

export interface FakeInsurer {
  siteUrl: string;
  controlUrl: string;
  certificatePem: string;
  setReferral(entry: InsurerEntry): void;
  /** Counts the searches for `referralNumber`, or all searches without it. */
  getLookupCount(referralNumber?: string): number;
  stop(): Promise<void>;
}

/** A port of 0 selects any free port. */
interface FakeInsurerOptions {
  sitePort: number;
  controlPort: number;
  /** Applies to each request to the site. A lookup makes two. */
  responseDelayMs?: number;
}

function createControlHandler(
  setReferral: (entry: unknown) => void,
): RequestHandler {
  return (request, response, body) => {
    if (request.method !== 'PUT' || request.url !== '/referrals') {
      response.writeHead(404).end('The only route is PUT /referrals\n');
      return;
    }
    try {
      setReferral(JSON.parse(body));
      response.writeHead(204).end();
    } catch (error) {
      const reason =
        error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      response
        .writeHead(400)
        .end(
          `Expected JSON with referralNumber, birthDate and either record or failure.\n${reason}\n`,
        );
    }
  };
}

export async function startFakeInsurer({
  sitePort,
  controlPort,
  responseDelayMs = 0,
}: FakeInsurerOptions): Promise<FakeInsurer> {
  const entries = new Map<string, InsurerEntry>();
  const lookupCounts = new Map<string, number>();

  function setReferral(input: unknown): void {
    const entry = insurerEntrySchema.parse(input);
    entries.set(getReferralNumberKey(entry.referralNumber), entry);
  }

  function getLookupCount(referralNumber?: string): number {
    return referralNumber === undefined
      ? [...lookupCounts.values()].reduce((sum, count) => sum + count, 0)
      : (lookupCounts.get(getReferralNumberKey(referralNumber)) ?? 0);
  }

  function lookUpEntry(referralNumber: string): InsurerEntry | undefined {
    const key = getReferralNumberKey(referralNumber);
    lookupCounts.set(key, getLookupCount(referralNumber) + 1);
    return entries.get(key);
  }

  SAMPLE_REFERRALS.forEach(setReferral);
  const site = await startHttpsServer(
    sitePort,
    createSiteHandler(lookUpEntry, responseDelayMs),
  );
  const control = await startHttpServer(
    controlPort,
    createControlHandler(setReferral),
  ).catch(async error => {
    await site.stop();
    throw error;
  });

  return {
    siteUrl: `${site.origin}/`,
    controlUrl: control.origin,
    certificatePem: site.certificatePem,
    setReferral,
    getLookupCount,
    async stop() {
      await Promise.all([site.stop(), control.stop()]);
    },
  };
}
