import { MiB, SECOND } from '@docvault/protocol';
import type { ElementHandle, Frame, Page } from 'playwright-core';

import { within } from './within';
import type { PageAgent } from '../view/view';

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
  { ms = 15 * SECOND, mostBytes = 16 * MiB }: Patience = {}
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
