import { z } from 'zod';

import type { ConnectorField, FieldValues } from './connectors';
import { Email } from './primitives';

export type FieldProblem = 'required' | 'notEmail' | 'notNumber' | 'notChoice' | 'notWebsite';

type FieldRule = Pick<ConnectorField, 'name' | 'type' | 'format' | 'required' | 'defaultValue'> & {
  choices?: { value: string }[];
};

const LOOPBACK = /^(([\w-]+\.)*localhost|127(\.\d+){3}|\[::1\])(:\d+)?([/?#]|$)/i;
// The host has a dot and no `@`, since a service's name or an e-mail address is an easy slip.
const NAMED_SITE = /^https:\/\/[^\s/?#@]+\.[^\s/?#@]+([/?#]|$)/;

/** `address` is a host, or an address without its scheme. */
export const isLoopback = (address: string): boolean => LOOPBACK.test(address);

/** A password travels over https, whatever was typed, unless it stays on the server's machine. */
function withScheme(typed: string): string {
  const rest = typed.replace(/^https?:\/\//i, '');
  return `${isLoopback(rest) && !/^https:/i.test(typed) ? 'http' : 'https'}://${rest}`;
}

const isWebsite = (url: string): boolean =>
  z.url().safeParse(url).success && (NAMED_SITE.test(url) || isLoopback(url.split('://')[1]!));

function problemOf(field: FieldRule, value: string): FieldProblem | undefined {
  if (value === '') return field.required ? 'required' : undefined;
  if (field.format === 'url' && !isWebsite(value)) return 'notWebsite';
  if (field.type === 'email' && !Email.safeParse(value).success) return 'notEmail';
  if (field.type === 'number' && !/^\d+$/.test(value)) return 'notNumber';
  if (field.type === 'choice' && !field.choices?.some((choice) => choice.value === value))
    return 'notChoice';
  return undefined;
}

/** The rules of a connector's form, for the app and the server alike. Unknown names are dropped. */
export function readFields(
  fields: FieldRule[],
  typed: FieldValues
): { values: FieldValues; problems: Record<string, FieldProblem> } {
  const values: FieldValues = {};
  const problems: Record<string, FieldProblem> = {};
  for (const field of fields) {
    const given = typed[field.name] ?? '';
    const text = (field.type === 'password' ? given : given.trim()) || (field.defaultValue ?? '');
    const value = text && field.format === 'url' ? withScheme(text) : text;
    const problem = problemOf(field, value);
    if (problem) problems[field.name] = problem;
    values[field.name] = value;
  }
  return { values, problems };
}
