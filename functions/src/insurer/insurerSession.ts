import type { Agent } from 'node:https';
import axios, { isAxiosError, type AxiosResponse } from 'axios';
import { CookieJar } from 'tough-cookie';
import { loadPage, type HtmlPage } from './htmlPage';
import { InsurerUnavailableError, SourceChangedError } from './insurerErrors';

const MAX_RESPONSE_BYTES = 2 * 1024 * 1024;
const MAX_REDIRECT_COUNT = 5;
const BODY_PRESERVING_REDIRECTS = [307, 308];
const REDIRECTS = [301, 302, 303, ...BODY_PRESERVING_REDIRECTS];

type Step = 'form request' | 'search request';

/** A POST when it has a `body`, and otherwise a GET. */
export interface PageRequest {
  url: URL;
  body?: URLSearchParams;
}

interface SessionOptions {
  /** The only origin that receives requests. */
  origin: string;
  httpsAgent: Agent;
  /** Covers all requests of the session together. */
  timeoutMs: number;
}

/** The requests of one lookup, which share cookies and a timeout. */
export class InsurerSession {
  private readonly options: SessionOptions;
  private readonly signal: AbortSignal;
  private readonly cookieJar = new CookieJar();
  private referrerUrl: URL | null = null;

  constructor(options: SessionOptions) {
    this.options = options;
    this.signal = AbortSignal.timeout(options.timeoutMs);
  }

  /** Follows redirects itself, so that each one stores its cookies and passes the origin check. */
  async fetchPage(
    step: Step,
    request: PageRequest,
  ): Promise<{ page: HtmlPage; url: URL }> {
    let url: URL | null = request.url;
    let { body } = request;
    for (let count = 0; count <= MAX_REDIRECT_COUNT; count += 1) {
      if (url?.protocol !== 'https:' || url.origin !== this.options.origin) {
        throw new SourceChangedError(
          `${step}: target is outside the HTTPS origin of baseUrl`,
        );
      }
      const { status, headers, data } = await this.sendRequest(step, {
        url,
        body,
      });
      if (status === 429 || status >= 500) {
        throw new InsurerUnavailableError(`${step}: HTTP status=${status}`);
      }
      if (status === 200) {
        this.referrerUrl = url;
        return { page: loadPage(data, String(headers['content-type'])), url };
      }
      if (!REDIRECTS.includes(status) || typeof headers.location !== 'string') {
        throw new SourceChangedError(`${step}: HTTP status=${status}`);
      }
      url = URL.parse(headers.location, url.href);
      body = BODY_PRESERVING_REDIRECTS.includes(status) ? body : undefined;
    }
    throw new SourceChangedError(
      `${step}: redirect count exceeds ${MAX_REDIRECT_COUNT}`,
    );
  }

  private async sendRequest(
    step: Step,
    { url, body }: PageRequest,
  ): Promise<AxiosResponse<Buffer>> {
    try {
      const response = await axios.request<Buffer>({
        url: url.href,
        method: body ? 'POST' : 'GET',
        data: body,
        headers: {
          Accept: 'text/html',
          'Accept-Language': 'pl',
          'User-Agent': 'Turnus',
          Cookie: (await this.cookieJar.getCookieString(url.href)) || undefined,
          Origin: body ? url.origin : undefined,
          Referer: this.referrerUrl?.href,
        },
        httpsAgent: this.options.httpsAgent,
        proxy: false,
        signal: this.signal,
        maxRedirects: 0,
        maxContentLength: MAX_RESPONSE_BYTES,
        responseType: 'arraybuffer',
        validateStatus: null,
      });
      for (const cookie of response.headers['set-cookie'] ?? []) {
        await this.cookieJar.setCookie(cookie, url.href, { ignoreError: true });
      }
      return response;
    } catch (error) {
      if (step === 'form request' && isStaleConnectionError(error)) {
        return this.sendRequest(step, { url, body });
      }
      throw this.convertRequestError(step, error);
    }
  }

  private convertRequestError(step: Step, error: unknown): Error {
    if (this.signal.aborted) {
      return new InsurerUnavailableError(
        `${step}: lookup exceeded timeoutMs=${this.options.timeoutMs}`,
      );
    }
    const axiosError = isAxiosError(error) ? error : null;
    // axios gives an oversized body and an interrupted body the same code.
    if (axiosError?.message.includes('maxContentLength')) {
      return new SourceChangedError(
        `${step}: response exceeds ${MAX_RESPONSE_BYTES} bytes`,
      );
    }
    return new InsurerUnavailableError(
      `${step}: connection failed with code=${axiosError?.code ?? 'unknown'}`,
    );
  }
}

/** The server closed an idle keep-alive connection. Each failure removes one from the pool, so retries end. */
function isStaleConnectionError(error: unknown): boolean {
  return (
    isAxiosError(error) &&
    error.code === 'ECONNRESET' &&
    error.request?.reusedSocket === true
  );
}
