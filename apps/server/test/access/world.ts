import { deleteAccount } from '../support/account';
import { connectService } from '../support/connectors';
import { createFolder, uploadFile } from '../support/drive';
import { httpClient, startTestServer } from '../support/server';
import { createNote, share } from '../support/sharing';

export const ACTORS = [
  'owner',
  'editor',
  'viewer',
  'linkHolder',
  'revoked',
  'stranger',
  'deleted',
] as const;
export type Actor = (typeof ACTORS)[number];
export type World = Awaited<ReturnType<typeof createWorld>>;

/** In every name and text that the owner shares, and in every one that they do not. */
export const SHARED = 'shared-marker';
export const PRIVATE = 'private-marker';

const lastPartOf = (url?: string) => url?.split('/').pop();

/**
 * An owner with something of every kind, who shares one folder and one note. The revoked member
 * and the deleted account were both editors, and keep the tokens and tickets that they had then.
 */
export async function createWorld() {
  const server = await startTestServer();
  const signIn = (name: string) => server.signIn(`${name}@example.org`);
  const [owner, editor, viewer, revoked, stranger, deleted] = await Promise.all(
    ACTORS.filter((actor) => actor !== 'linkHolder').map(signIn)
  );

  const top = await createFolder(owner, SHARED);
  const folder = await createFolder(owner, `${SHARED} inner`, top.id);
  const file = await uploadFile(owner, SHARED, SHARED, { folderId: folder.id });
  const privateFile = await uploadFile(owner, PRIVATE, PRIVATE, { sourceRef: PRIVATE });
  const privateNote = await createNote(owner, PRIVATE, PRIVATE);
  await createFolder(owner, `${PRIVATE} folder`);
  await owner.delete(`/folders/${(await createFolder(owner, `${PRIVATE} trashed`)).id}`);
  const paper = (await owner.post('/papers', { fileId: file.id, type: 'tax', issuer: PRIVATE }))
    .body;
  await (await connectService(server, owner, 'demo-bank')).run();
  const [bank] = (await owner.get('/banks')).body.items;
  const connector = await connectService(server, owner, 'demo-telecom');

  const shareWithMembers = async (type: string, item: { id: string }) => {
    await share(owner, type, item, editor.email, 'editor');
    await share(owner, type, item, viewer.email, 'viewer');
    return item;
  };
  const note = await shareWithMembers('note', await createNote(owner, SHARED, SHARED));
  await shareWithMembers('folder', top);
  const toRevoke = [];
  for (const [type, item] of Object.entries({ folder: top, note })) {
    toRevoke.push(await share(owner, type, item, revoked.email, 'editor'));
    await share(owner, type, item, deleted.email, 'editor');
  }
  const { linkToken } = await share(owner, 'folder', top);
  const tokens = { accessToken: linkToken };
  const linkHolder = { tokens, ...httpClient(server.url, () => linkToken) };
  const users = { owner, editor, viewer, linkHolder, revoked, stranger, deleted };

  // Those who can get no ticket try the link's token in its place.
  const tickets = {} as Record<Actor, { file: string; export: string }>;
  for (const actor of ACTORS) {
    const ticketFor = async (route: string) =>
      lastPartOf((await users[actor].post(route)).body.url) ?? linkToken;
    tickets[actor] = {
      file: await ticketFor(`/files/${file.id}/ticket`),
      export: await ticketFor('/me/export/ticket'),
    };
  }
  for (const { id } of toRevoke) await owner.delete(`/shares/${id}`);
  await deleteAccount(deleted);

  return {
    server,
    users,
    owner,
    tickets,
    linkToken,
    shareWithMembers,
    ...{ folder, file, note, privateFile, privateNote, paper, bank, connector },
  };
}
