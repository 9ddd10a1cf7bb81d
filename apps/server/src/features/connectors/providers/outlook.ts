import { MiB } from '@docvault/protocol';
import axios from 'axios';
import { z } from 'zod';

import { addressField, mailbox } from './mailbox/mailboxes';
import { readMailbox } from './mailbox/readMailbox';
import type { MailboxNetwork } from './mailbox/session';
import { failureOf } from './providerHttp';
import type { Settings } from '../../../platform/basics/settings';
import { RunFailure, type Connector, type Run } from '../kit/connector';

const AUTHORITY = 'https://login.microsoftonline.com/consumers/oauth2/v2.0';
const SERVER = { host: 'outlook.office365.com', port: 993 };
const scope = 'https://outlook.office.com/IMAP.AccessAsUser.All offline_access';

const DeviceCode = z.object({
  device_code: z.string(),
  user_code: z.string(),
  verification_uri: z.url({ protocol: /^https$/ }),
});
const Grant = z
  .object({ access_token: z.string(), refresh_token: z.string(), error: z.string() })
  .partial();

/** It lives in the run's state, which the server can open only during a run. */
const State = z
  .object({
    refreshToken: z.string(),
    awaited: DeviceCode,
    mailbox: z.object({ value: z.unknown() }),
  })
  .partial()
  .catch(() => ({}));
type State = z.infer<typeof State>;

type Post = <Reply>(
  path: string,
  form: Record<string, string>,
  schema: z.ZodType<Reply>
) => Promise<Reply>;

const poster =
  (authority: string, clientId: string, signal: AbortSignal): Post =>
  async (path, form, schema) => {
    const options = {
      signal,
      proxy: false,
      maxRedirects: 0,
      maxContentLength: MiB,
      validateStatus: null,
    } as const;
    const { status, data } = await axios
      .post<unknown>(
        authority + path,
        new URLSearchParams({ client_id: clientId, ...form }),
        options
      )
      .catch((error: unknown) => Promise.reject(failureOf(error)));
    if (status === 429) throw new RunFailure('rateLimited');
    if (status >= 500) throw new RunFailure('unreachable');
    const reply = schema.safeParse(data);
    if (!reply.success) throw new RunFailure('unexpectedReply');
    return reply.data;
  };

/** RFC 8628, with the user's "I have approved it" in place of polling. */
async function accessToken(post: Post, run: Run, state: State): Promise<string> {
  const { awaited, refreshToken } = state;
  let grant: z.infer<typeof Grant> = {};
  if (awaited && run.answers) {
    const form = {
      grant_type: 'urn:ietf:params:oauth:grant-type:device_code',
      device_code: awaited.device_code,
    };
    grant = await post('/token', form, Grant);
  } else if (refreshToken)
    grant = await post(
      '/token',
      { grant_type: 'refresh_token', refresh_token: refreshToken, scope },
      Grant
    );

  if (grant.access_token) {
    state.awaited = undefined;
    state.refreshToken = grant.refresh_token ?? refreshToken;
    return grant.access_token;
  }
  if (!run.userPresent) throw new RunFailure('needsUser');
  const isPending = grant.error === 'authorization_pending' || grant.error === 'slow_down';
  state.awaited = awaited && isPending ? awaited : await post('/devicecode', { scope }, DeviceCode);
  const link = { url: state.awaited.verification_uri, code: state.awaited.user_code };
  throw new RunFailure('needsUser', {
    kind: 'approval',
    message: `${link.url} · ${link.code}`,
    link,
    fields: [],
  });
}

/** Microsoft takes no password, and gives tokens only to an application that the operator registers. */
export function outlook(
  { outlookClientId, providerUrls }: Pick<Settings, 'outlookClientId' | 'providerUrls'>,
  network: MailboxNetwork
): Connector[] {
  if (!outlookClientId) return [];
  const connector: Connector = {
    definition: {
      ...mailbox,
      slug: 'mail-outlook',
      name: 'Outlook, Hotmail',
      aliases: ['Live', 'MSN', 'Microsoft'],
      fields: [addressField],
    },
    async *fetch(run) {
      const state = State.parse(run.state.value);
      run.state.value = state;
      const post = poster(providerUrls.outlook ?? AUTHORITY, outlookClientId, run.signal);
      const proof = { accessToken: await accessToken(post, run, state) };
      const account = { ...SERVER, login: run.credentials.login ?? '', proof };
      state.mailbox ??= { value: undefined };
      yield* readMailbox({ ...run, state: state.mailbox }, account, network);
    },
  };
  return [connector];
}
