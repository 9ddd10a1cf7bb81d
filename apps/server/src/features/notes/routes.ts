import { notesApi } from '@docvault/protocol';

import { serveNoteEvents } from './events';
import { listNotes, listSummaries } from './lists';
import { createNote, deleteNote, getNote, renameNote } from './notes';
import type { Feature } from '../../platform/feature';

export const notes: Feature = ({ context, route, sockets }) => {
  route(notesApi.create, ({ userId, body }) => createNote(context, userId, body));
  route(notesApi.list, ({ userId, query }) => listNotes(context, userId, query));
  route(notesApi.summaries, ({ userId, query }) => listSummaries(context, userId, query));
  route(notesApi.get, ({ userId, params }) => getNote(context, userId, params.id));
  route(notesApi.rename, ({ userId, params, body }) =>
    renameNote(context, userId, params.id, body.title)
  );
  route(notesApi.remove, ({ userId, params }) => deleteNote(context, userId, params.id));

  sockets.onConnection((socket) => serveNoteEvents(context, socket));
};
