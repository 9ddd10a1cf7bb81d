import { GiB, MINUTE, SECOND } from '@docvault/protocol';

/** Of one run, but for `browsers`, which is of one node. The manual states each of them. */
export const LIMITS = {
  browsers: 4,
  runMs: 15 * MINUTE,
  requestMs: 30 * SECOND,
  pages: 100,
  documents: 300,
  windows: 10,
  /** From one press. */
  downloads: 20,
  trafficBytes: GiB,
  takeOverIdleMs: 10 * MINUTE,
  takeOverMs: 30 * MINUTE,
  /** Between one press and the next. */
  paceMs: 300,
};
