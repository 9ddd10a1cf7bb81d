import {
  ErrorReply,
  Failure,
  SECOND,
  stamps,
  type Endpoint,
  type Input,
  type Reply,
} from '@docvault/protocol';
import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import axiosRetry, { retryAfter } from 'axios-retry';

import type { Platform } from '../basics/platform';

const TIMEOUT = 30 * SECOND;
const GATEWAY_FAULTS = [502, 503, 504];
const RETRIES_AFTER_FAULT = 3;
const RETRIES_WHILE_BUSY = 10;
/** A longer wait, as for another sign-in code, is for the user to know of. */
const LONGEST_WAIT = 5 * SECOND;

/** Passed on to axios. `data` is a raw body, for endpoints that take no JSON. */
export type CallOptions = Pick<
  AxiosRequestConfig,
  | 'adapter'
  | 'data'
  | 'headers'
  | 'onUploadProgress'
  | 'responseType'
  | 'signal'
  | 'timeout'
  | 'transformResponse'
>;

export type Call = <E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  options?: CallOptions
) => Promise<Reply<E>>;

/** Keeps the stamp by which a server notices that it went back. */
export interface StampKeeper {
  /** The stamp for one request, and where to report its reply's. */
  present(): Promise<{ stamp: string; hear(answer: string): Promise<void> }>;
}

interface Parts {
  params?: Record<string, string | number>;
  query?: object;
  body?: { id?: unknown };
}

function pathOf(endpoint: Endpoint, params: Parts['params'] = {}): string {
  return endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name]))
  );
}

/** Whatever did not come from our server, such as a proxy's page, counts as being offline. */
function toFailure(error: unknown): Failure {
  if (axios.isCancel(error)) return new Failure('cancelled');
  const refusal = ErrorReply.safeParse(axios.isAxiosError(error) && error.response?.data).data
    ?.error;
  // The axios error is dropped, because it holds the request and so its secrets.
  return refusal
    ? new Failure(refusal.code, refusal.message, refusal.retryAt)
    : new Failure('offline', 'The server cannot be reached');
}

function isPassingFault({ response, code }: AxiosError): boolean {
  return response
    ? GATEWAY_FAULTS.includes(response.status)
    : !['ERR_CANCELED', 'ECONNABORTED'].includes(code ?? '');
}

/** The server did nothing, so even a call that is not repeatable may be sent again. */
function isBusy(error: AxiosError): boolean {
  const wait = retryAfter(error);
  return error.response?.status === 429 && wait > 0 && wait <= LONGEST_WAIT;
}

/** A create that carries its own id makes one thing, however often it is sent. */
const isHarmlessTwice = (method: string, body: Parts['body']): boolean =>
  method === 'POST' ? body?.id !== undefined : method !== 'PATCH';

/** An earlier try, whose reply was lost, has done the work. */
const wasDeletedBefore = (error: AxiosError): boolean =>
  error.config?.method === 'delete' &&
  Boolean(error.config['axios-retry']?.retryCount) &&
  toFailure(error).code === 'notFound';

/** The one HTTP client. It knows nothing of sign-in. */
export function createTransport(platform: Platform, serverUrl: string, keeper?: StampKeeper): Call {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT,
    maxRedirects: 0,
    ...(platform.httpAdapter && { adapter: platform.httpAdapter }),
  });
  axiosRetry(http, {
    shouldResetTimeout: true,
    retries: RETRIES_WHILE_BUSY,
    retryDelay: (attempt, error) =>
      isBusy(error) ? retryAfter(error) : (platform.retryDelayMs(attempt) ?? 0),
  });

  function maySendAgain(error: AxiosError, repeatable: boolean): boolean {
    // With no network, repeats would only delay the screen that says so.
    if (!platform.network.current().online || platform.retryDelayMs(1) === null) return false;
    const retries = error.config?.['axios-retry']?.retryCount ?? 0;
    return isBusy(error) || (repeatable && isPassingFault(error) && retries < RETRIES_AFTER_FAULT);
  }

  return async <E extends Endpoint>(endpoint: E, input: Input<E>, options: CallOptions = {}) => {
    const { params, query, body } = input as Parts;
    const { method, reply, repeatable = isHarmlessTwice(method, body) } = endpoint;
    const presented = await keeper?.present();
    async function hear(response: AxiosResponse | undefined): Promise<void> {
      const answer: unknown = response?.headers[stamps.header];
      if (typeof answer === 'string') await presented?.hear(answer);
    }
    const response = await http
      .request<unknown>({
        method,
        url: pathOf(endpoint, params),
        params: query,
        // axios would label a POST that has no body as a form.
        data: body ?? (method === 'POST' ? {} : undefined),
        'axios-retry': { retryCondition: (error) => maySendAgain(error, repeatable) },
        ...options,
        headers: { ...options.headers, [stamps.header]: presented?.stamp },
      })
      .catch(async (error: unknown) => {
        if (!axios.isAxiosError(error)) throw toFailure(error);
        if (error.response && wasDeletedBefore(error)) return { ...error.response, status: 204 };
        await hear(error.response);
        throw toFailure(error);
      });
    await hear(response);
    const { data, status } = response;
    const parsed = reply?.safeParse(data) ?? { success: status === 204, data: undefined };
    if (!parsed.success)
      throw new Failure('badReply', 'The answer is not one that this app understands');
    return parsed.data as Reply<E>;
  };
}
