import { ApiError, DAY, type ItemType } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';

import { toTimestamp } from '../../platform/basics/clock';
import { inTransaction, type Context } from '../../platform/context';
import { lockOwner } from '../../platform/database/lockOwner';

export const INVITATIONS_PER_DAY = 30;

const KINDS: Record<ItemType, { en: string; fr: string }> = {
  file: { en: 'the file', fr: 'le fichier' },
  folder: { en: 'the folder', fr: 'le dossier' },
  note: { en: 'the note', fr: 'la note' },
};

interface Invitation {
  ownerId: string;
  to: string;
  from: string;
  itemType: ItemType;
  name: string;
  origin: string;
}

/** Keeps the server from being used to mail strangers in bulk. */
async function countInvitation(context: Context, ownerId: string, id: string): Promise<void> {
  const { db, clock, settings } = context;
  if (settings.loopbackTrial) return;
  await lockOwner(db, ownerId);
  const recent = await db
    .selectFrom('invitationMails')
    .select('sentAt')
    .where('ownerId', '=', ownerId)
    .where('sentAt', '>', clock.now() - DAY)
    .orderBy('sentAt')
    .execute();
  const oldest = recent.at(-INVITATIONS_PER_DAY);
  if (oldest)
    throw new ApiError(
      'tooManyRequests',
      `At most ${INVITATIONS_PER_DAY} invitations are mailed a day`,
      toTimestamp(oldest.sentAt + DAY)
    );
  await db.insertInto('invitationMails').values({ id, ownerId, sentAt: clock.now() }).execute();
}

export async function mailInvitation(context: Context, invitation: Invitation): Promise<void> {
  const { ownerId, to, from, itemType, origin } = invitation;
  // On one line, a title cannot pass for a paragraph of ours.
  const name = invitation.name.replace(/[\s\p{Cc}]+/gu, ' ');
  const text = [
    `${from} has shared ${KINDS[itemType].en} “${name}” with you on Document Vault. To open it, sign in with this e-mail address and choose “Shared with me”.`,
    `${from} a partagé ${KINDS[itemType].fr} « ${name} » avec vous sur Document Vault. Pour y accéder, connectez-vous avec cette adresse e-mail et choisissez « Partagés avec moi ».`,
    `${origin}/app`,
  ].join('\n\n');
  const id = randomUUID();
  await inTransaction(context, (transaction) => countInvitation(transaction, ownerId, id));
  try {
    await context.sendMail({ to, subject: `Document Vault invitation from ${from}`, text });
  } catch (error) {
    await context.db.deleteFrom('invitationMails').where('id', '=', id).execute();
    throw error;
  }
}

/** Gives a user what was shared with their address before they had an account. */
export async function bindInvitations(
  { db }: Context,
  { userId, email }: { userId: string; email: string }
): Promise<void> {
  await db
    .updateTable('shares')
    .set({ inviteeUserId: userId })
    .where('inviteeEmail', '=', email)
    .where('inviteeUserId', 'is', null)
    .execute();
}

export async function forgetOldInvitations({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('invitationMails')
    .where('sentAt', '<=', clock.now() - DAY)
    .execute();
}
