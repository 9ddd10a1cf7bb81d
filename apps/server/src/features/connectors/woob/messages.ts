import { CalendarDate, Challenge, runErrors } from '@docvault/protocol';
import { z } from 'zod';

import { FetchedTransaction } from '../../banks/saveTransactions';

const Cents = z.int();

/** What the bridge says during a run. */
export const BridgeMessage = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('bankAccount'),
    reference: z.string(),
    label: z.string(),
    iban: z.string().optional(),
    balanceCents: Cents,
    currency: z.string(),
    transactions: z.array(FetchedTransaction),
  }),
  /** The bridge then waits for `{download}`. */
  z.object({
    kind: z.literal('document'),
    reference: z.string(),
    name: z.string(),
    type: z.string().optional(),
    issuedOn: CalendarDate.optional(),
    amountCents: Cents.optional(),
    currency: z.string().optional(),
  }),
  z.object({ kind: z.literal('content'), base64: z.string() }),
  z.object({ kind: z.literal('partFailed') }),
  z.object({ kind: z.literal('progress') }),
  z.object({
    kind: z.literal('end'),
    state: z.string(),
    failure: z.object({ code: z.enum(runErrors), challenge: Challenge.optional() }).optional(),
  }),
]);
export type BridgeMessage = z.infer<typeof BridgeMessage>;
