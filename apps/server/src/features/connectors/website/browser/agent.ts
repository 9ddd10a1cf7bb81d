import { MiB, SECOND } from '@docvault/protocol';
import type { ElementHandle, Frame, Page } from 'playwright-core';

import { within } from './within';
import { FrameView, type PageAgent } from '../view/view';

import { agentSource } from '#pageAgent';

const AGENT = `window[Symbol.for('docvault')]`;
const MOST_FRAMES = 12;

export const agentScript = `${AGENT} ??= ${agentSource}`;

interface Patience {
  ms?: number;
  mostBytes?: number;
}

/** Undefined where the frame has gone, does not answer in time, or answers at too great a length. */
export async function ask<Name extends keyof PageAgent>(
  frame: Frame,
  name: Name,
  args: Parameters<PageAgent[Name]>,
  { ms = 15 * SECOND, mostBytes = 8 * MiB }: Patience = {}
): Promise<Awaited<ReturnType<PageAgent[Name]>> | undefined> {
  const call = `(async () => {
    const answer = JSON.stringify(await ${AGENT}.${name}(...${JSON.stringify(args)}));
    return typeof answer === 'string' && answer.length <= ${mostBytes} ? answer : 'null';
  })()`;
  return (await within(ms, frame.evaluate<string>(call).then(JSON.parse))) ?? undefined;
}

export async function elementOf(frame: Frame, id: number): Promise<ElementHandle | undefined> {
  const handle = await within(
    15 * SECOND,
    frame.evaluateHandle(`${AGENT}.elementOf(${Number(id)})`)
  );
  return handle?.asElement() ?? undefined;
}

/** The main frame first. One that has loaded nothing yet would never answer. */
export const framesOf = (page: Page): Frame[] =>
  page
    .frames()
    .filter((frame) => frame.url() !== '')
    .slice(0, MOST_FRAMES);

/** A frame that its parent wrote has its parent's origin. */
export function addressOf(frame: Frame): string {
  const parent = frame.parentFrame();
  return parent && frame.url().startsWith('about:') ? addressOf(parent) : frame.url();
}

/** Leaves out the frames that are hidden, or do not answer. */
export async function readFrames(frames: Frame[]): Promise<FrameView[]> {
  const answers = await Promise.all(
    frames.map((frame, index) => ask(frame, 'read', [index], index > 0 ? { ms: 5 * SECOND } : {}))
  );
  return answers.flatMap((answer, frame) => {
    const view = FrameView.safeParse(answer).data;
    if (!view) return [];
    // Set here, so that a frame cannot pass its fields off as another's.
    for (const part of [...view.controls, ...view.fields]) part.frame = frame;
    const rows = new Map(view.controls.map(({ row }) => [row?.id, row]));
    for (const control of view.controls) control.row = rows.get(control.row?.id);
    return view;
  });
}
