import { applyDelta, limits, TextDelta, type Revision } from '@docvault/protocol';
import { z } from 'zod';

import { compose, transform } from './deltas';

const Edit = z.object({ editId: z.string(), delta: TextDelta });

/** A note's text on this device: the server's `base`, then one edit under way, then the rest. */
export const Replica = z.object({
  version: z.number(),
  base: z.string(),
  // An edit that format 1 sent loses its ties, and the server may have applied it so.
  sent: Edit.extend({ winsTies: z.boolean().default(false) }).optional(),
  unsent: Edit.extend({ madeOffline: z.boolean() }).optional(),
});
export type Replica = z.infer<typeof Replica>;

export const hasEdits = ({ sent, unsent }: Replica): boolean => Boolean(sent ?? unsent);

export const editsOf = ({ sent, unsent }: Replica): TextDelta =>
  compose(sent?.delta ?? [], unsent?.delta ?? []);

export const textOf = (replica: Replica): string => applyDelta(replica.base, editsOf(replica));

export const fitsInNote = (text: string): boolean =>
  3 * text.length <= limits.noteBytes || new TextEncoder().encode(text).length <= limits.noteBytes;

export function edited(replica: Replica, edit: NonNullable<Replica['unsent']>): Replica {
  const delta = compose(replica.unsent?.delta ?? [], edit.delta);
  const madeOffline = edit.madeOffline || Boolean(replica.unsent?.madeOffline);
  return { ...replica, unsent: delta.length > 0 ? { ...edit, delta, madeOffline } : undefined };
}

/** One edit travels at a time, and keeps its id until the server has confirmed it. */
export function readiedToSend(replica: Replica): Replica {
  const { version, base, sent, unsent } = replica;
  if (sent || !unsent) return replica;
  return { version, base, sent: { editId: unsent.editId, delta: unsent.delta, winsTies: true } };
}

/** Takes back an edit that the server refused, so that later ones can make up for it. */
export function withdrawn(replica: Replica): Replica {
  const { version, base, sent, unsent } = replica;
  if (!sent) return replica;
  const madeOffline = Boolean(unsent?.madeOffline);
  return edited({ version, base }, { editId: sent.editId, delta: editsOf(replica), madeOffline });
}

/** Takes in the revision that follows the replica's version. `shown` is its effect on the screen. */
export function revised(
  { base, sent, unsent }: Replica,
  { version, delta, editId }: Revision
): { replica: Replica; confirmed: TextDelta; shown: TextDelta } {
  if (editId === sent?.editId)
    return {
      replica: { version, base: applyDelta(base, sent.delta), unsent },
      confirmed: sent.delta,
      shown: [],
    };
  const first = transform(delta, sent?.delta ?? [], sent?.winsTies);
  const second = transform(first.earlier, unsent?.delta ?? []);
  return {
    replica: {
      version,
      base: applyDelta(base, delta),
      sent: sent && { ...sent, delta: first.later },
      unsent: unsent && { ...unsent, delta: second.later },
    },
    confirmed: delta,
    shown: second.earlier,
  };
}
