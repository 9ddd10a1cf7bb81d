// Hermes can only print and be typed at, so each message to or from Node is one line.

declare function print(line: string): void;

const waiting = new Map<number, { resolve(value: unknown): void; reject(error: Error): void }>();
let lastId = 0;

/** What Node may ask of the phone. */
export const commands: Record<string, (...args: any[]) => unknown> = {};

const send = (message: object) => print(`\n@${JSON.stringify(message)}`);

/** Calls one of Node's services. */
export function ask(name: string, ...args: unknown[]): Promise<any> {
  const id = ++lastId;
  send({ id, name, args });
  return new Promise((resolve, reject) => waiting.set(id, { resolve, reject }));
}

export const reportFault = (error: any) => void ask('fault', String(error?.stack ?? error));

globalThis.fromNode = ({ id, name, args, value, error }) => {
  if (!name) {
    if (error) waiting.get(id).reject(new Error(error));
    else waiting.get(id).resolve(value);
    waiting.delete(id);
    return;
  }
  new Promise((resolve) => resolve(commands[name](...args))).then(
    (value) => send({ id, value }),
    (error) => send({ id, error: String(error?.stack ?? error) })
  );
};

/** A table that outlives the process: Node hands it over at launch, and hears of each change. */
export function lasting<Value>(table: string) {
  const rows = new Map<string, Value>(Object.entries(globalThis.launch.tables[table]));
  return {
    get: (key: string) => rows.get(key),
    has: (key: string) => rows.has(key),
    keys: () => [...rows.keys()],
    set(key: string, value: Value) {
      rows.set(key, value);
      return ask('store', table, key, value);
    },
    delete(key: string) {
      rows.delete(key);
      return ask('erase', table, key);
    },
  };
}
