import { ApiError, MINUTE, takeOverApi, type SiteInput } from '@docvault/protocol';

import type { TakeOver } from './takeOver';
import { notFound } from '../../../../platform/basics/refusals';
import type { Host } from '../../../../platform/feature';
import { defineNodeCall } from '../../../../platform/nodeCalls';

/** Those of this node, by account. */
export type TakeOvers = Map<string, TakeOver>;

export function serveTakeOvers({ context, route }: Host, takeOvers: TakeOvers): void {
  const look = defineNodeCall(
    context,
    'takeOver.look',
    async ({ id, tag }: { id: string; tag?: string }) => takeOvers.get(id)?.look(tag)
  );
  const act = defineNodeCall(
    context,
    'takeOver.act',
    async ({ id, input }: { id: string; input: SiteInput }) => takeOvers.get(id)?.act(input)
  );

  async function asOwner<Answer>(
    ownerId: string,
    id: string,
    call: () => Promise<Answer | undefined>
  ): Promise<Answer> {
    const { state } = await context.db
      .selectFrom('connectorAccounts')
      .select('state')
      .where('id', '=', id)
      .where('ownerId', '=', ownerId)
      .executeTakeFirstOrThrow(notFound);
    const answer = state === 'running' ? await call() : undefined;
    if (answer === undefined) throw new ApiError('gone', 'The website is not on show');
    return answer;
  }

  const options = { config: { rateLimit: { max: 1200, timeWindow: MINUTE } } };
  route(
    takeOverApi.look,
    ({ userId, params: { id }, query: { tag } }) => asOwner(userId, id, () => look({ id, tag })),
    options
  );
  route(
    takeOverApi.act,
    async ({ userId, params: { id }, body: input }) => {
      if (!(await asOwner(userId, id, () => act({ id, input }))))
        throw new ApiError(
          'conflict',
          'This page has no sign-in form that may be given the password'
        );
    },
    options
  );
}
