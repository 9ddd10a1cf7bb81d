import type { Paper } from '@docvault/protocol';

import { defineHook } from '../../platform/hooks';

/** A paper was filed or edited. `amounts` are those that it had and has, in cents. */
export const paperChanged = defineHook<{ ownerId: string; amounts: (number | null)[] }>();

/** A person has said which payment is a paper's, or that none is. */
export const paymentChosen = defineHook<Pick<Paper, 'ownerId' | 'id' | 'transactionId'>>();
