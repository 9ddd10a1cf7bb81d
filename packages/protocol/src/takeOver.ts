import { z } from 'zod';

import type { Endpoints } from './endpoint';
import { ById } from './primitives';

/** The size of the browser that the user is shown. Positions and distances are in these units. */
export const SITE_SCREEN = { width: 390, height: 560 } as const;

export const SiteScreen = z.object({
  /** The browser's word, which the page cannot forge. */
  address: z.string(),
  /** The address is encrypted, and on a domain that may be given the password. */
  trusted: z.boolean(),
  /** The kind of field that typing goes to. */
  focus: z.enum(['text', 'password']).nullable(),
  /** Changes with the picture. */
  tag: z.string(),
  /** A JPEG in base64, or null if its tag is the one that was given. */
  picture: z.string().nullable(),
});
export type SiteScreen = z.infer<typeof SiteScreen>;

const point = {
  x: z.number().min(0).max(SITE_SCREEN.width),
  y: z.number().min(0).max(SITE_SCREEN.height),
};
const distance = z.number().min(-10_000).max(10_000);

export const SiteInput = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('tap'), ...point }),
  z.object({ kind: z.literal('scroll'), ...point, right: distance, down: distance }),
  /** Erases some characters, then types. */
  z.object({
    kind: z.literal('type'),
    erase: z.int().min(0).max(256).default(0),
    text: z.string().max(256),
  }),
  /** `fill` types the saved credentials, and `done` says that the documents are on this page. */
  z.object({ kind: z.enum(['enter', 'back', 'fill', 'done', 'cancel']) }),
]);
export type SiteInput = z.infer<typeof SiteInput>;

export const takeOverApi = {
  look: {
    method: 'GET',
    path: '/connectors/accounts/:id/screen',
    summary: 'What the browser shows, while the user has taken over',
    params: ById,
    query: z.object({ tag: z.string().max(64).optional() }),
    reply: SiteScreen,
  },
  act: {
    method: 'POST',
    path: '/connectors/accounts/:id/screen',
    summary: 'Taps, scrolls or types in that browser, or hands it back',
    params: ById,
    body: SiteInput,
  },
} satisfies Endpoints;
