import type { Context } from './context';

type Handler<Event> = (context: Context, event: Event) => void | Promise<void>;

/** Calling it runs its handlers in turn, inside the caller's transaction if there is one. */
export type Hook<Event> = (context: Context, event: Event) => Promise<void>;

/** A moment at which a feature sets off work in higher ones, which it may not import. */
export function defineHook<Event>(): Hook<Event> {
  const hook: Hook<Event> = async (context, event) => {
    for (const handler of context.hooks.handlersOf(hook)) await handler(context, event);
  };
  return hook;
}

/** What one server's features have registered for, at start-up. */
export class Hooks {
  readonly #handlers = new Map<Hook<never>, Handler<never>[]>();

  on<Event>(hook: Hook<Event>, handler: Handler<NoInfer<Event>>): void {
    this.#handlers.set(hook, [...this.handlersOf(hook), handler]);
  }

  handlersOf<Event>(hook: Hook<Event>): Handler<Event>[] {
    return (this.#handlers.get(hook) ?? []) as Handler<Event>[];
  }
}
