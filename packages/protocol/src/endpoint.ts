import type { z } from 'zod';

/** One route. The server validates and the client calls from this same description. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Takes no access token. */
  open?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The largest body, where 1 MiB is not enough. */
  bodyLimit?: number;
  /** Absent where the answer is 204 or a stream. */
  reply?: z.ZodType;
  /** The status of a success, where it is not 200 or 204. */
  status?: 201 | 202;
  /** Whether a client may send it again unasked. By default GET, PUT and DELETE are. */
  repeatable?: boolean;
}

export type Endpoints = Record<string, Endpoint>;

type Part = 'params' | 'query' | 'body';

/** What a client passes. */
export type Input<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };

/** What a handler receives, after validation. */
export type Parsed<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type Reply<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E['reply']>
  : void;
