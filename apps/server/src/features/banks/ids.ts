import type { SealingKey } from '../../platform/keys/sealingKey';

/** The provider's id as one of ours, so that what is fetched again lands on the same row. */
export function idFor(key: SealingKey, scope: string, reference: string): string {
  return Buffer.from(key.hash(scope, reference), 'base64url')
    .toString('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
