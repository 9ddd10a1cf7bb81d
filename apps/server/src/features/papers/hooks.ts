import { defineHook } from '../../platform/hooks';

/** A paper was filed or edited. `amounts` are those that it had and has, in cents. */
export const paperChanged = defineHook<{ ownerId: string; amounts: (number | null)[] }>();
