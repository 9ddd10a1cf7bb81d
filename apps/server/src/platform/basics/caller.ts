/** Who a request or a socket speaks for. */
export interface Caller {
  userId: string;
  sessionId: string;
}

/** Rejects with an `ApiError` unless the access token is that of a live sign-in. */
export type Authenticate = (accessToken: string) => Promise<Caller>;
