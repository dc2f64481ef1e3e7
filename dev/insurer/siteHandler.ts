import { createHmac, randomUUID } from 'node:crypto';
import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import type { InsurerEntry } from './insurerEntry';
import type { RequestHandler } from './loopbackServer';
import {
  renderFormPage,
  renderMessagePage,
  renderResultPage,
} from './sitePages';

const FAILURE_RESPONSES = {
  notFound: {
    status: 200,
    message: 'Nie znaleziono skierowania o podanym numerze i dacie urodzenia.',
  },
  serverError: { status: 500, message: 'Wystąpił błąd serwera.' },
  changedPage: {
    status: 200,
    message: 'Wyniki wyszukiwania przenieśliśmy do nowego serwisu.',
  },
};

function sendPage(
  response: ServerResponse,
  status: number,
  html: string,
): void {
  response
    .writeHead(status, { 'Content-Type': 'text/html; charset=utf-8' })
    .end(html);
}

function sendResult(
  response: ServerResponse,
  entry: InsurerEntry | undefined,
): void {
  if (entry && entry.failure === undefined) {
    sendPage(
      response,
      200,
      renderResultPage(entry.referralNumber, entry.record),
    );
    return;
  }
  const failure = entry?.failure ?? 'notFound';
  // For `timeout`, the response stays open until the client disconnects.
  if (failure !== 'timeout') {
    const { status, message } = FAILURE_RESPONSES[failure];
    sendPage(response, status, renderMessagePage(message));
  }
}

export function createSiteHandler(
  lookUpEntry: (referralNumber: string) => InsurerEntry | undefined,
  responseDelayMs: number,
): RequestHandler {
  // A token derived from the session id needs no session store, so memory stays flat in benchmarks.
  const secret = randomUUID();
  const createToken = (sessionId: string): string =>
    createHmac('sha256', secret).update(sessionId).digest('hex');

  return async (request, response, body) => {
    if (responseDelayMs > 0) {
      await sleep(responseDelayMs, undefined, { ref: false });
    }
    if (request.method === 'GET' && request.url === '/') {
      const sessionId = randomUUID();
      response.setHeader(
        'Set-Cookie',
        `JSESSIONID=${sessionId}; Path=/; Secure; HttpOnly`,
      );
      return sendPage(response, 200, renderFormPage(createToken(sessionId)));
    }
    if (request.method !== 'POST' || request.url !== '/wyszukaj') {
      return sendPage(
        response,
        404,
        renderMessagePage('Nie ma takiej strony.'),
      );
    }

    const fields = new URLSearchParams(body);
    const sessionId = /JSESSIONID=([\w-]+)/.exec(
      request.headers.cookie ?? '',
    )?.[1];
    if (!sessionId || fields.get('token') !== createToken(sessionId)) {
      return sendPage(response, 403, renderMessagePage('Sesja wygasła.'));
    }
    const entry = lookUpEntry(fields.get('numer') ?? '');
    const hasMatchingDate = entry?.birthDate === fields.get('dataUrodzenia');
    sendResult(response, hasMatchingDate ? entry : undefined);
  };
}
