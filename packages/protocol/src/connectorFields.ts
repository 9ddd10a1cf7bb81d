import type { ConnectorField, FieldValues } from './connectors';
import { Email } from './primitives';

export type FieldProblem = 'required' | 'notEmail' | 'notNumber' | 'notChoice';

type FieldRule = Pick<ConnectorField, 'name' | 'type' | 'required' | 'defaultValue'> & {
  choices?: { value: string }[];
};

function problemOf(field: FieldRule, value: string): FieldProblem | undefined {
  if (value === '') return field.required ? 'required' : undefined;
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
    const value = (field.type === 'password' ? given : given.trim()) || (field.defaultValue ?? '');
    const problem = problemOf(field, value);
    if (problem) problems[field.name] = problem;
    values[field.name] = value;
  }
  return { values, problems };
}
