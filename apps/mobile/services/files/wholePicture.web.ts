import { Failure } from '@docvault/protocol';

/** An `img` reports a download that was cut just as it does a format that it cannot show. */
export async function wholePicture(url: string, unwanted: AbortSignal): Promise<string> {
  if (url.startsWith('blob:')) return url;
  const picture = await fetch(url, { signal: unwanted })
    .then((reply) => (reply.ok ? reply.blob() : undefined))
    .catch(() => undefined);
  if (!picture) throw new Failure('offline');
  const address = URL.createObjectURL(picture);
  unwanted.addEventListener('abort', () => URL.revokeObjectURL(address));
  return address;
}
