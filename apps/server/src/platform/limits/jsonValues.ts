import { z } from 'zod';

/** Room for an object's own fields, for a record's, and for those that a schema does not name. */
const LOOSE_VALUES = 1000;

type Shape = z.core.JSONSchema._JSONSchema;

function valuesOf(shape: Shape): number {
  if (typeof shape === 'boolean') return 1;
  const { items = [], maxItems = 0, properties = {}, anyOf = [], oneOf = [], allOf = [] } = shape;
  const sum = (shapes: Shape[]): number =>
    shapes.reduce((total, each) => total + valuesOf(each), 0);
  const parts = [...Object.values(properties), ...anyOf, ...oneOf, ...allOf];
  return 1 + maxItems * sum([items].flat()) + sum(parts);
}

const bounds = new WeakMap<z.ZodType, number>();

/** How many values a message may hold. A list adds to it only by stating its `max`. */
export function mostValues(schema: z.ZodType | undefined): number {
  if (!schema) return LOOSE_VALUES;
  const bound =
    bounds.get(schema) ??
    LOOSE_VALUES + valuesOf(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }));
  bounds.set(schema, bound);
  return bound;
}

function endOfString(json: string, start: number): number {
  for (let quote = json.indexOf('"', start); quote >= 0; quote = json.indexOf('"', quote + 1)) {
    let backslashes = 0;
    while (json[quote - backslashes - 1] === '\\') backslashes++;
    if (backslashes % 2 === 0) return quote + 1;
  }
  return json.length;
}

/** To be asked before parsing, which turns the two bytes of `{}` into some sixty. */
export function hasMoreValues(json: string, most: number): boolean {
  const marks = /["[{,]/g;
  let values = 0;
  for (let mark = marks.exec(json); mark; mark = marks.exec(json)) {
    if (mark[0] === '"') marks.lastIndex = endOfString(json, marks.lastIndex);
    else if (++values > most) return true;
  }
  return false;
}
