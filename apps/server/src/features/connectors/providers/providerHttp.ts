import { limits, SECOND } from '@docvault/protocol';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';

import type { Context } from '../../../platform/context';
import { connectionFailure, RunFailure, type Run } from '../kit/connector';
import type { AddressGuard } from '../kit/publicAddress';

const MOST_WAITS = 3;
const LONGEST_WAIT_SECONDS = 60;
const MOST_REDIRECTS = 5;
// Swedish writes dates as ISO 8601 does.
const PARIS_DAYS = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Europe/Paris' });

export interface ProviderTools extends Pick<Context, 'clock' | 'settings'> {
  guard: AddressGuard;
}

export interface Provider {
  slug: string;
  baseUrl: string;
  /** Asked at each attempt, since a signature covers the time. */
  authenticate(url: string): Record<string, string>;
  refusesLogin(status: number, body: Record<string, unknown>): boolean;
}

export interface ProviderClient {
  json<Value>(path: string, schema: z.ZodType<Value>): Promise<Value>;
  bytes(path: string): Promise<Buffer>;
  /** Follows a link that the provider gave, with no credentials. */
  download(link: string): Promise<Buffer>;
}

type Response = AxiosResponse<Buffer>;

function jsonOf({ data }: Response): unknown {
  try {
    return JSON.parse(data.toString());
  } catch {
    return undefined;
  }
}

const problemOf = (response: Response): Record<string, unknown> =>
  z.record(z.string(), z.unknown()).catch({}).parse(jsonOf(response));

export function failureOf(error: unknown): RunFailure {
  const { code = '', message = '' } = axios.isAxiosError(error) ? error : {};
  if (message.startsWith('maxContentLength')) return new RunFailure('documentTooLarge');
  return connectionFailure(code);
}

function bodyOf({ status, data }: Response): Buffer {
  if (status === 200) return data;
  throw new RunFailure(status >= 500 ? 'unreachable' : 'unexpectedReply');
}

/** HTTP for one run against a provider's API: its rate limits, and its failures as ours. */
export function providerClient(
  { clock, settings, guard }: ProviderTools,
  run: Run,
  provider: Provider
): ProviderClient {
  const baseUrl = (settings.providerUrls[provider.slug] ?? provider.baseUrl).replace(/\/$/, '');

  async function get(url: string, configure: () => AxiosRequestConfig): Promise<Response> {
    for (let waits = 0; ; waits++) {
      const response = await axios
        .get<Buffer>(url, {
          responseType: 'arraybuffer',
          maxContentLength: limits.fetchedDocumentBytes,
          maxRedirects: 0,
          proxy: false,
          validateStatus: null,
          signal: run.signal,
          ...configure(),
        })
        .catch((error: unknown) => Promise.reject(failureOf(error)));
      run.progress();
      if (response.status !== 429) return response;
      const seconds =
        Number(response.headers['retry-after'] ?? problemOf(response).reset_seconds) || 2 ** waits;
      if (waits === MOST_WAITS || seconds > LONGEST_WAIT_SECONDS)
        throw new RunFailure('rateLimited');
      await new Promise<void>((resolve) => clock.after(seconds * SECOND, resolve));
    }
  }

  async function follow(link: URL, redirectsLeft: number): Promise<Buffer> {
    // Only an operator's sandbox address can make plain http acceptable.
    if (link.protocol !== 'https:' && link.protocol !== new URL(baseUrl).protocol)
      throw new RunFailure('forbiddenHost');
    const lookup = (await guard(link.hostname)) as AxiosRequestConfig['lookup'];
    return read(await get(link.href, () => ({ lookup })), link.href, redirectsLeft);
  }

  async function read(response: Response, url: string, redirectsLeft: number): Promise<Buffer> {
    const location: unknown = response.headers.location;
    const redirected =
      response.status >= 300 && response.status < 400 && typeof location === 'string';
    return redirected && redirectsLeft > 0
      ? follow(new URL(location, url), redirectsLeft - 1)
      : bodyOf(response);
  }

  async function call(path: string): Promise<Response> {
    const url = baseUrl + path;
    const response = await get(url, () => ({ headers: provider.authenticate(url) }));
    if (response.status >= 400 && provider.refusesLogin(response.status, problemOf(response)))
      throw new RunFailure('loginFailed');
    return response;
  }

  return {
    async json(path, schema) {
      const response = await call(path);
      bodyOf(response);
      const parsed = schema.safeParse(jsonOf(response));
      if (!parsed.success) throw new RunFailure('unexpectedReply');
      return parsed.data;
    },
    bytes: async (path) => read(await call(path), baseUrl + path, MOST_REDIRECTS),
    download: (link) => follow(new URL(link), MOST_REDIRECTS),
  };
}

/** An instant, as the calendar date that these French providers print for it. */
export const DayInParis = z.iso
  .datetime({ offset: true })
  .transform((instant) => PARIS_DAYS.format(new Date(instant)));
