import type { Context } from '../../../platform/context';
import type { Definition } from '../kit/connector';

/** The run that documents come from. */
export interface Source {
  ownerId: string;
  accountId: string;
  service: Definition;
  /** A transaction with the owner locked, which fails once the run has lost its claim. */
  write(context: Context, work: (transaction: Context) => Promise<unknown>): Promise<void>;
  progress(): void;
}

// Per owner and service, not per account, so that connecting again doubles nothing.
const idOf = async ({ db, keys }: Context, source: Source, reference: string): Promise<string> =>
  (await keys.of(db, source.ownerId)).hash(`fetched:${source.service.slug}`, reference);

export async function wasSeen(
  context: Context,
  source: Source,
  reference: string
): Promise<boolean> {
  const known = await context.db
    .selectFrom('fetchedReferences')
    .select('id')
    .where('id', '=', await idOf(context, source, reference))
    .executeTakeFirst();
  return known !== undefined;
}

export function remember(context: Context, source: Source, references: string[]): Promise<void> {
  return source.write(context, async (transaction) => {
    for (const reference of references)
      await transaction.db
        .insertInto('fetchedReferences')
        .values({
          id: await idOf(transaction, source, reference),
          connectorAccountId: source.accountId,
        })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
  });
}
