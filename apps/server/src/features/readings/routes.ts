import { SECOND } from '@docvault/protocol';

import { readLateText } from './lateTexts';
import { ReadingQueue, RENEW_EVERY } from './queue';
import type { Feature } from '../../platform/feature';
import { fileChanged } from '../drive/hooks';

export const readings: Feature = ({ context, jobs, app }) => {
  const awaited = new ReadingQueue(context, 'awaited');
  const backlog = new ReadingQueue(context, 'backlog');
  for (const queue of [awaited, backlog]) {
    jobs.add(RENEW_EVERY, () => queue.renewClaim());
    app.addHook('preClose', async () => queue.stop());
  }
  jobs.add(SECOND, () => awaited.drain());
  context.hooks.on(fileChanged, readLateText);

  // The backlog gives way to uploads: at the first sign of one, it rests until its next turn.
  let puts = 0;
  app.server.on('request', ({ method }) => method === 'PUT' && puts++);
  jobs.add(SECOND, () => {
    const before = puts;
    return backlog.drain(() => puts === before);
  });
};
