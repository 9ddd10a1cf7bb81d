import { connectorsApi, MINUTE } from '@docvault/protocol';
import { z } from 'zod';

import {
  connect,
  disconnect,
  disconnectAll,
  editCredentials,
  listAccounts,
  rename,
} from './accounts';
import { dropUnanswered, endAbandonedRuns, HEARTBEAT, LEASE, renewClaims } from './claims';
import { addProviders } from './providers';
import { startRun } from './startRun';
import { dismissSuggestion, listSuggestions } from './suggestions';
import { addWebsites } from './website';
import { banksAwaitingWoob } from './woob/source';
import { readCursor, toPage } from '../../platform/database/paging';
import type { Feature } from '../../platform/feature';
import { vaultReset } from '../vault/reset';

export const connectors: Feature = async (host) => {
  const { context, route, jobs, app } = host;
  addProviders(context);
  addWebsites(host);
  context.hooks.on(vaultReset, disconnectAll);

  route(connectorsApi.catalogue, async ({ query }) => {
    const awaited = query.show === 'all' ? await banksAwaitingWoob(context.settings) : [];
    const services = await context.catalogue.list(query.language, awaited);
    const after = readCursor(query.cursor, z.string());
    const rest = services.slice(services.findIndex(({ slug }) => slug === after) + 1);
    return toPage(
      rest,
      query.limit,
      ({ slug }) => slug,
      (service) => service
    );
  });
  route(connectorsApi.suggestions, ({ userId }) => listSuggestions(context, userId));
  route(connectorsApi.dismissSuggestion, ({ userId, params }) =>
    dismissSuggestion(context, userId, params.slug)
  );
  route(connectorsApi.accounts, ({ userId, query }) => listAccounts(context, userId, query));
  route(connectorsApi.connect, ({ userId, body }) => connect(context, userId, body));
  route(connectorsApi.rename, ({ userId, params, body }) =>
    rename(context, { ownerId: userId, accountId: params.id }, body.label)
  );
  route(connectorsApi.editCredentials, ({ userId, params, body }) =>
    editCredentials(context, { ownerId: userId, accountId: params.id }, body)
  );
  route(
    connectorsApi.run,
    ({ userId, params, body }) =>
      startRun(context, { ownerId: userId, accountId: params.id }, body),
    // Each run is a login attempt from this server's address.
    { config: { rateLimit: { max: 240, timeWindow: 10 * MINUTE } } }
  );
  route(connectorsApi.disconnect, ({ userId, params, body }) =>
    disconnect(context, { ownerId: userId, accountId: params.id }, body.deleteDocuments)
  );

  // SQLite means a single node, so whatever was running when this one started is dead.
  if (!context.settings.databaseUrl) await endAbandonedRuns(context, Number.MAX_SAFE_INTEGER);
  jobs.add(HEARTBEAT, async () => {
    const silentSince = context.clock.now() - LEASE;
    await renewClaims(context);
    await dropUnanswered(context);
    await endAbandonedRuns(context, silentSince);
  });
  app.addHook('onClose', async () => {
    context.runs.abort(() => true);
    await context.runs.idle();
  });
};
