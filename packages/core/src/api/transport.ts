import {
  ErrorReply,
  Failure,
  SECOND,
  type Endpoint,
  type Input,
  type Reply,
} from '@docvault/protocol';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import axiosRetry from 'axios-retry';

import type { Platform } from '../basics/platform';

const TIMEOUT = 30 * SECOND;
const GATEWAY_FAULTS = [502, 503, 504];

/** Passed on to axios. `data` is a raw body, for endpoints that take no JSON. */
export type CallOptions = Pick<
  AxiosRequestConfig,
  'adapter' | 'data' | 'headers' | 'onUploadProgress' | 'signal' | 'timeout'
>;

export type Call = <E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  options?: CallOptions
) => Promise<Reply<E>>;

interface Parts {
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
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

/** The one HTTP client. It knows nothing of sign-in. */
export function createTransport(platform: Platform, serverUrl: string): Call {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT,
    maxRedirects: 0,
    ...(platform.httpAdapter && { adapter: platform.httpAdapter }),
  });
  axiosRetry(http, {
    shouldResetTimeout: true,
    // With no network, repeats would only delay the screen that says so.
    retryCondition: (error) =>
      isPassingFault(error) &&
      platform.network.current().online &&
      platform.retryDelayMs(1) !== null,
    retryDelay: (attempt) => platform.retryDelayMs(attempt) ?? 0,
  });

  return async <E extends Endpoint>(endpoint: E, input: Input<E>, options: CallOptions = {}) => {
    const { params, query, body } = input as Parts;
    const { method, reply, repeatable = ['GET', 'PUT', 'DELETE'].includes(method) } = endpoint;
    const { data, status } = await http
      .request<unknown>({
        method,
        url: pathOf(endpoint, params),
        params: query,
        // axios would label a POST that has no body as a form.
        data: body ?? (method === 'POST' ? {} : undefined),
        'axios-retry': { retries: repeatable ? 3 : 0 },
        ...options,
      })
      .catch((error: unknown) => Promise.reject(toFailure(error)));
    const parsed = reply?.safeParse(data) ?? { success: status === 204, data: undefined };
    if (!parsed.success)
      throw new Failure('badReply', 'The answer is not one that this app understands');
    return parsed.data as Reply<E>;
  };
}
