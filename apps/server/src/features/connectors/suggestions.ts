import { mostUsedFirst, type Suggestion } from '@docvault/protocol';

import type { Definition } from './kit/connector';
import { announce } from '../../platform/announce';
import type { Context } from '../../platform/context';

/** Only a service's slug is kept, so that a forged mail can lead nowhere but to the real site. */
export async function suggestSender(
  context: Context,
  ownerId: string,
  sender: string
): Promise<void> {
  const services = await context.catalogue.mailingFrom(sender);
  if (services.length === 0) return;
  const added = await context.db
    .insertInto('suggestedServices')
    .values(services.map(({ slug }) => ({ ownerId, slug })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('slug')
    .executeTakeFirst();
  if (added) announce(context, ownerId, 'connectors');
}

/** Leaves out what the user has dismissed, or has ever connected in either way. */
export async function listSuggestions(
  { db, catalogue }: Context,
  ownerId: string
): Promise<{ items: Suggestion[] }> {
  const suggested = await db
    .selectFrom('suggestedServices')
    .select('slug')
    .where('ownerId', '=', ownerId)
    .where('dismissed', '=', 0)
    .execute();
  const accounts = await db
    .selectFrom('connectorAccounts')
    .select('slug')
    .distinct()
    .where('ownerId', '=', ownerId)
    .execute();
  const isNew = (service: Definition): boolean =>
    !accounts.some(({ slug }) => slug === service.slug || slug === service.otherWay);
  const connectors = await catalogue.bySlug();
  const services = suggested.flatMap(({ slug }) => connectors.get(slug)?.definition ?? []);
  return {
    items: services
      .filter(isNew)
      .sort(mostUsedFirst)
      .map(({ slug, name, category }) => ({ slug, name, category })),
  };
}

export async function dismissSuggestion(
  context: Context,
  ownerId: string,
  slug: string
): Promise<void> {
  await context.db
    .updateTable('suggestedServices')
    .set({ dismissed: 1 })
    .where('ownerId', '=', ownerId)
    .where('slug', '=', slug)
    .execute();
  announce(context, ownerId, 'connectors');
}
