import { randomBytes } from 'node:crypto';

import type { Context } from './context';
import { SealingKey } from './keys/sealingKey';

type Answering<Question, Answer> = (question: Question) => Promise<Answer | undefined>;

/**
 * For what lives in the memory of one node. `answer` gives undefined on every other, and so does the
 * returned function if no node has it.
 *
 * Messages pass through PostgreSQL, and a long one rests in a table for a moment. So a question is
 * sealed, and its answer is sealed under a key that is made for it and then forgotten.
 */
export function defineNodeCall<Question, Answer>(
  { realtime: { io }, keys, settings }: Context,
  name: `${string}.${string}`,
  answer: Answering<Question, Answer>
): Answering<Question, Answer> {
  const seal = (key: SealingKey, value: unknown): string =>
    key.seal(name, '', JSON.stringify(value)).toString('base64');
  const open = <Value>(key: SealingKey, sealed: string): Value =>
    JSON.parse(key.openText(name, '', Buffer.from(sealed, 'base64'))) as Value;
  const keyFrom = (secret: string): SealingKey => new SealingKey(Buffer.from(secret, 'base64'));

  io.on(name, async (sealed: string, reply: (sealed: string | null) => void) => {
    const [question, secret] = open<[Question, string]>(keys.master, sealed);
    const found = await answer(question).catch(() => undefined);
    reply(found === undefined ? null : seal(keyFrom(secret), found));
  });

  return async (question) => {
    const own = await answer(question);
    if (own !== undefined || !settings.databaseUrl) return own;
    const secret = randomBytes(32).toString('base64');
    // A node that has died is an error here, which comes with the replies of the others.
    const replies = await new Promise<(string | null)[]>((resolve) =>
      io.serverSideEmit(name, seal(keys.master, [question, secret]), (_error: unknown, all: []) =>
        resolve(all)
      )
    );
    const sealed = replies.find(Boolean);
    return sealed ? open<Answer>(keyFrom(secret), sealed) : undefined;
  };
}
