import { DAY } from '@docvault/protocol';
import { z } from 'zod';

import type { Asset, CameraRoll } from '../basics/platform';

/** Where the camera roll ended when it was last read. */
export const Mark = z.object({
  lastId: z.string().optional(),
  total: z.number(),
  readWholeAt: z.number(),
});
export type Mark = z.infer<typeof Mark>;

/**
 * Visits the assets that were added since `mark`. It visits all of them if the count shows that more
 * has changed, and once a day, since an addition and a removal hide each other.
 */
export async function scanSince(
  cameraRoll: CameraRoll,
  mark: Mark | undefined,
  now: number,
  visit: (asset: Asset) => void
): Promise<{ mark: Mark; isWhole: boolean }> {
  const trusted = mark && Math.abs(now - mark.readWholeAt) < DAY ? mark : undefined;
  let page = await cameraRoll.page(undefined);
  const end = { lastId: page.assets[0]?.id, total: page.total };
  for (let added = 0; ; page = await cameraRoll.page(page.next)) {
    for (const asset of page.assets) {
      if (asset.id === trusted?.lastId && end.total === trusted.total + added)
        return { mark: { ...trusted, ...end }, isWhole: false };
      visit(asset);
      added++;
    }
    if (!page.next) return { mark: { ...end, readWholeAt: now }, isWhole: true };
  }
}
