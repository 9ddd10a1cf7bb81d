import { ApiError } from '@docvault/protocol';

interface Condition {
  negated: boolean;
  /** It has one of the two. */
  token?: string;
  etag?: string;
}

/** Conditions that must all hold, at `address` or else at the request's own. */
export interface ConditionList {
  address?: string;
  conditions: Condition[];
}

const MOST_LISTS = 100;
const LIST = /\s*(?:<([^>]*)>\s*)?\(((?:\s*(?:not\s*)?(?:<[^>]*>|\[[^\]]*\]))+)\s*\)/giy;
const CONDITION = /(not\s*)?(?:<([^>]*)>|\[([^\]]*)\])/gi;

/** Reads the `If` header of RFC 4918, section 10.4. One list that holds is enough. */
export function parseIf(header = ''): ConditionList[] {
  const matches = [...header.matchAll(LIST)];
  if (header.replace(LIST, '') || matches.length > MOST_LISTS)
    throw new ApiError('invalidRequest', `If: expected up to ${MOST_LISTS} lists of conditions`);
  let address: string | undefined;
  return matches.map(([, tag, list]) => {
    address = tag ?? address;
    const conditions = [...list!.matchAll(CONDITION)].map(([, not, token, etag]) => ({
      negated: not !== undefined,
      token,
      etag,
    }));
    return { address, conditions };
  });
}
