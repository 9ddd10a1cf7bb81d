import { ApiError } from '@docvault/protocol';
import type { Element } from '@xmldom/xmldom';

import { editTarget, xmlOf, type Method } from './call';
import { requireConditions, requireUnlocked } from './conditions';
import { readProperties, writeProperties, type DeadProperties } from './deadProperties';
import { CHECKSUMS, LIVE, WINDOWS_TIME } from './liveProperties';
import { hrefOf, requireItem, type Item } from './target';
import { parseTime } from './times';
import {
  childOf,
  DAV,
  documentOf,
  isDav,
  propstat,
  requireFew,
  response,
  sendXml,
  serialize,
  tagOf,
  tagOfElement,
  type Tag,
} from './xml';
import { amendFile } from '../drive/amend';
import type { DriveEdit } from '../drive/edit';

/** How rclone and Explorer set the time of a file. */
const TIME_KEYS = [tagOf(DAV, 'lastmodified').key, WINDOWS_TIME.key];

interface Instruction {
  tag: Tag;
  /** Absent where the property is to be removed. */
  value?: Element;
}

function instructionsIn(update: Element | undefined): Instruction[] {
  const steps = [...(update?.children ?? [])]
    .filter((step) => isDav(step, 'set') || isDav(step, 'remove'))
    .flatMap((step) =>
      [...(childOf(step, 'prop')?.children ?? [])].map((element) => ({ step, element }))
    );
  if (steps.length === 0) throw new ApiError('invalidRequest', 'Expected a property to change');
  return requireFew(steps).map(({ step, element }) => ({
    tag: tagOfElement(element),
    value: isDav(step, 'set') ? element : undefined,
  }));
}

const timeIn = ({ value }: Instruction): number | undefined => parseTime(value?.textContent ?? '');

function refusalOf(instruction: Instruction): number | undefined {
  const { key } = instruction.tag;
  if (TIME_KEYS.includes(key)) return timeIn(instruction) === undefined ? 409 : undefined;
  // With a time, rclone repeats the checksum, which ownCloud would lose. Ours stays as it is.
  return LIVE.has(key) && key !== CHECKSUMS.key ? 403 : undefined;
}

async function apply(edit: DriveEdit, item: Item, instructions: Instruction[]): Promise<void> {
  const stored = await readProperties(edit, edit.ownerKey, [item]);
  const noted: DeadProperties = stored.get(item.id) ?? new Map();
  let modifiedAt: number | undefined;
  for (const instruction of instructions) {
    const { tag, value } = instruction;
    if (TIME_KEYS.includes(tag.key)) modifiedAt = timeIn(instruction);
    else if (value && !LIVE.has(tag.key)) noted.set(tag.key, serialize(value));
    else noted.delete(tag.key);
  }
  await writeProperties(edit, item, noted);
  if (item.type === 'file' && modifiedAt !== undefined)
    await amendFile(edit, item.row, { modifiedAt });
}

/** All of the changes are made, or none. */
export const proppatch: Method = async (context, call) => {
  const instructions = instructionsIn(await xmlOf(call, 'propertyupdate'));
  const refused = instructions.some(refusalOf);
  await editTarget(context, call, [], async (edit, target) => {
    const item = requireItem(target);
    requireUnlocked(await requireConditions(edit, call, target), target, 'content');
    if (!refused) await apply(edit, item, instructions);
  });
  const outcomes = instructions.map((instruction) =>
    propstat(refusalOf(instruction) ?? (refused ? 424 : 200), instruction.tag.empty)
  );
  const xml = response(hrefOf(call.target), [...new Set(outcomes)].join(''));
  return sendXml(call.reply, 207, documentOf('multistatus', xml));
};
