import { ApiError, HOUR, KiB, SECOND } from '@docvault/protocol';
import type { Element } from '@xmldom/xmldom';
import { randomBytes } from 'node:crypto';

import { choiceOf, editTarget, headerOf, xmlOf, type DavCall, type Method } from './call';
import { conditionFailed, requireConditions, requireUnlocked } from './conditions';
import { covers, describeLock, locksOf, type Lock } from './locks';
import { putEmptyFile } from './put';
import { DavError } from './refusals';
import { hrefOf, type Target } from './target';
import { childOf, documentOf, sendXml, serialize } from './xml';
import type { DriveEdit } from '../drive/edit';

const LONGEST_LOCK = HOUR;
const MOST_LOCKS = 500;
const OWNER_CHARACTERS = 2 * KiB;

/** Shorter than a UUID: litmus has 200 characters for a header with a token and two of our ETags. */
const drawToken = (): string => `urn:docvault:${randomBytes(16).toString('base64url')}`;

function expiryOf({ clock }: DriveEdit, call: DavCall): number {
  const seconds = Number(/^Second-(\d+)/i.exec(headerOf(call, 'timeout') ?? '')?.[1]);
  return clock.now() + Math.min(seconds * SECOND || Infinity, LONGEST_LOCK);
}

function wantedLock(edit: DriveEdit, call: DavCall, target: Target, info: Element): Lock {
  const scopes = childOf(info, 'lockscope');
  const scope = (['exclusive', 'shared'] as const).find((name) => childOf(scopes, name));
  if (!scope) throw new ApiError('invalidRequest', 'A lock is exclusive or shared');
  const owner = childOf(info, 'owner');
  const ownerXml = owner ? serialize(owner) : '';
  if (ownerXml.length > OWNER_CHARACTERS)
    throw new ApiError('tooLarge', "The name of the lock's owner is too long");
  const id = drawToken();
  const details = `${ownerXml}<d:lockroot><d:href>${hrefOf(target)}</d:href></d:lockroot>`;
  return {
    id,
    ownerId: edit.owner.id,
    appPasswordId: call.holder.appPasswordId,
    trail: target.trail,
    scope,
    depth: choiceOf(call, 'depth', ['infinity', '0']),
    details: edit.ownerKey.seal('davLocks.details', id, details),
    expiresAt: expiryOf(edit, call),
  };
}

async function addLock(
  edit: DriveEdit,
  call: DavCall,
  target: Target,
  info: Element
): Promise<Lock> {
  const { db, owner, clock } = edit;
  const wanted = wantedLock(edit, call, target, info);
  const state = await requireConditions(edit, call, target);
  const clashes = (held: Lock): boolean =>
    (held.scope === 'exclusive' || wanted.scope === 'exclusive') &&
    (covers(held, wanted.trail) || covers(wanted, held.trail));
  if (state.locks.some(clashes))
    throw new DavError(423, 'It is already locked', '<d:no-conflicting-lock/>');
  if (state.locks.length >= MOST_LOCKS)
    throw new ApiError('tooManyItems', `An account holds at most ${MOST_LOCKS} locks`);
  if (!target.item) {
    requireUnlocked(state, target, 'name');
    await putEmptyFile(edit, target);
  }
  await db
    .deleteFrom('davLocks')
    .where('ownerId', '=', owner.id)
    .where('expiresAt', '<=', clock.now())
    .execute();
  await db.insertInto('davLocks').values(wanted).execute();
  return wanted;
}

async function refreshLock(edit: DriveEdit, call: DavCall, target: Target): Promise<Lock> {
  const { shown } = await requireConditions(edit, call, target);
  const held = shown.find((each) => covers(each, target.trail));
  if (!held) throw conditionFailed();
  const expiresAt = expiryOf(edit, call);
  await edit.db.updateTable('davLocks').set({ expiresAt }).where('id', '=', held.id).execute();
  return { ...held, expiresAt };
}

export const lock: Method = async (context, call) => {
  const info = await xmlOf(call, 'lockinfo');
  const { status, token, xml } = await editTarget(context, call, [], async (edit, target) => {
    const held = await (info ? addLock(edit, call, target, info) : refreshLock(edit, call, target));
    return {
      status: info && !target.item ? 201 : 200,
      token: held.id,
      xml: describeLock(edit.ownerKey, held, edit.clock.now()),
    };
  });
  if (info) call.reply.header('lock-token', `<${token}>`);
  const discovery = `<d:lockdiscovery>${xml}</d:lockdiscovery>`;
  return sendXml(call.reply, status, documentOf('prop', discovery));
};

export const unlock: Method = async (context, call) => {
  // Windows leaves out the brackets.
  const token = headerOf(call, 'lock-token')?.replace(/^<|>$/g, '');
  if (!token) throw new ApiError('invalidRequest', 'Lock-Token: expected the token of a lock');
  await editTarget(context, call, [], async (edit, { trail }) => {
    const locks = await locksOf(edit, edit.owner.id);
    if (!locks.some((held) => held.id === token && covers(held, trail)))
      throw new DavError(409, 'It has no such lock', '<d:lock-token-matches-request-uri/>');
    await edit.db.deleteFrom('davLocks').where('id', '=', token).execute();
  });
  return call.reply.code(204).send();
};
