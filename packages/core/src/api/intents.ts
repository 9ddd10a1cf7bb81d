import { hasCode } from '@docvault/protocol';

/** Runs `create` with the id of what it makes. `what` describes that thing. */
export type Intend = <Made>(
  what: unknown[],
  create: (id: string) => Promise<Made>
) => Promise<Made>;

/**
 * While the outcome of a creation is unknown, asking for the same thing again uses the same id. So a
 * reply that was lost neither doubles it nor has it refused as taken.
 */
export function createIntents({ platform }: { platform: { randomId(): string } }): Intend {
  const undecided = new Map<string, string>();
  return (what, create) => {
    const key = JSON.stringify(what);
    const id = undecided.get(key) ?? platform.randomId();
    undecided.delete(key);
    return create(id).catch((error: unknown) => {
      if (hasCode(error, 'offline', 'badReply')) undecided.set(key, id);
      throw error;
    });
  };
}
