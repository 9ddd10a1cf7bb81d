import { ApiError, KiB } from '@docvault/protocol';
import type { Element } from '@xmldom/xmldom';
import { Readable } from 'node:stream';

import { choiceOf, xmlOf, type Method } from './call';
import { readProperties, type DeadProperties } from './deadProperties';
import { LIVE, QUOTA, STANDARD, type Drive, type LiveProperty } from './liveProperties';
import { locksOf } from './locks';
import { isHugeTree, membersOf, type Listed } from './members';
import { DavError } from './refusals';
import { hrefOf, requireItem } from './target';
import {
  childOf,
  documentEnd,
  documentOf,
  documentStart,
  propstat,
  requireFew,
  response,
  sendXml,
  tagOfElement,
  tagOfKey,
  type Tag,
} from './xml';
import type { Context } from '../../platform/context';
import { getUser } from '../users/users';

const PIECE_CHARACTERS = 64 * KiB;

interface Question {
  kind: 'prop' | 'allprop' | 'propname';
  properties: (Tag | LiveProperty)[];
}

interface Entry {
  item: Listed;
  href: string;
  trail: string;
}

interface Survey extends Question {
  context: Context;
  ownerId: string;
  drive: Drive;
}

function questionIn(body: Element | undefined): Question {
  const kind = body
    ? (['prop', 'allprop', 'propname'] as const).find((name) => childOf(body, name))
    : 'allprop';
  if (!kind) throw new ApiError('invalidRequest', 'Expected <prop>, <allprop> or <propname>');
  const list = childOf(body, kind === 'prop' ? 'prop' : 'include');
  const named = requireFew([...(list?.children ?? [])])
    .map(tagOfElement)
    .map((tag) => LIVE.get(tag.key) ?? tag);
  return { kind, properties: [...new Set(kind === 'prop' ? named : [...STANDARD, ...named])] };
}

function describe(
  { kind, properties, drive }: Survey,
  { item, href, trail }: Entry,
  noted?: DeadProperties
): string {
  let found = '';
  let missing = '';
  for (const property of properties) {
    const value = 'read' in property ? property.read(item, trail, drive) : noted?.get(property.key);
    if (value === undefined) missing += kind === 'prop' ? property.empty : '';
    else if ('read' in property) found += property.around(kind === 'propname' ? '' : value);
    else if (kind === 'prop') found += value;
  }
  if (noted && kind !== 'prop')
    for (const [key, xml] of noted) found += kind === 'allprop' ? xml : tagOfKey(key).empty;
  const present = found || !missing ? propstat(200, found) : '';
  return response(href, missing ? present + propstat(404, missing) : present);
}

async function notedOn(survey: Survey, entries: Entry[]): Promise<Map<string, DeadProperties>> {
  const { context, drive, kind, properties } = survey;
  const wanted = kind !== 'prop' || properties.some((property) => !('read' in property));
  return readProperties(context, drive.key, wanted ? entries.map(({ item }) => item) : []);
}

async function* entriesFrom(
  { context, ownerId }: Survey,
  top: Entry,
  deep: boolean
): AsyncGenerator<Entry[]> {
  yield [top];
  const parents = [top];
  for (const parent of parents) {
    if (parent.item.type === 'file') continue;
    for await (const members of membersOf(context, { ownerId, folderId: parent.item.folderId })) {
      const entries = members.map((item) => ({
        item,
        href: parent.href + encodeURIComponent(item.name) + (item.type === 'folder' ? '/' : ''),
        trail: `${parent.trail}${item.row.nameHash}/`,
      }));
      if (deep) parents.push(...entries.filter(({ item }) => item.type === 'folder'));
      yield entries;
    }
  }
}

/** In pieces, so that a folder of any size takes little memory and the client can start to read. */
async function* listing(survey: Survey, top: Entry, deep: boolean): AsyncGenerator<string> {
  let piece = documentStart('multistatus');
  for await (const entries of entriesFrom(survey, top, deep)) {
    const noted = await notedOn(survey, entries);
    for (const entry of entries) {
      piece += describe(survey, entry, noted.get(entry.item.id));
      if (piece.length < PIECE_CHARACTERS) continue;
      yield piece;
      piece = '';
    }
  }
  yield piece + documentEnd('multistatus');
}

export const propfind: Method = async (context, call) => {
  const { reply, target, holds } = call;
  const ownerId = call.holder.userId;
  const depth = choiceOf(call, 'depth', ['infinity', '0', '1']);
  const { kind, properties } = questionIn(await xmlOf(call, 'propfind'));
  const item = requireItem(target);
  const asksQuota = QUOTA.some((property) => properties.includes(property));
  const drive = {
    key: await context.keys.of(context.db, ownerId),
    now: context.clock.now(),
    locks: await locksOf(context, ownerId),
    user: asksQuota ? await getUser(context, ownerId) : undefined,
  };
  const survey = { context, ownerId, drive, kind, properties };
  const top = { item, href: hrefOf(target), trail: target.trail };
  if (depth === '0' || item.type === 'file') {
    const noted = (await notedOn(survey, [top])).get(item.id);
    return sendXml(reply, 207, documentOf('multistatus', describe(survey, top, noted)));
  }

  await holds.take('lists');
  const deep = depth === 'infinity';
  if (deep && (await isHugeTree(context, { ownerId, folderId: item.folderId })))
    throw new DavError(403, 'Ask for one level at a time', '<d:propfind-finite-depth/>');
  return sendXml(reply, 207, Readable.from(listing(survey, top, deep), { objectMode: false }));
};
