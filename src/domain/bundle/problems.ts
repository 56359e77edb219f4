import type { z } from 'zod';

export interface BundleProblem {
  /** The bundle is refused, a record is left out, or one value of it is. */
  effect: 'rejected' | 'dropped' | 'unlinked';
  /** Such as `exhibitors[12].lat (Mulga Ag)`. */
  place: string;
  message: string;
}

function child(value: unknown, key: PropertyKey): unknown {
  return (value as Record<PropertyKey, unknown> | null | undefined)?.[key];
}

/** Spells out a path into a bundle, with the name of the record that it is in. */
export function placeIn(bundle: unknown, path: readonly PropertyKey[]): string {
  const steps = path
    .map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('')
    .slice(1);
  const record = path.slice(0, 2).reduce(child, bundle);
  const name = child(record, 'name') ?? child(record, 'title');
  const named = typeof name === 'string' && name.trim().slice(0, 80);
  return named && steps ? `${steps} (${named})` : steps || 'bundle';
}

export function rejection(place: string, message: string): BundleProblem {
  return { effect: 'rejected', place, message };
}

const TYPE_WORDS: Record<string, string> = {
  string: 'text in quotes',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
};

/** Words for the shape errors that the schema does not word itself. */
export const shapeErrorWords: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined) {
    return 'is missing';
  }
  if (issue.code === 'invalid_type') {
    return `must be ${TYPE_WORDS[issue.expected] ?? issue.expected}`;
  }
  return issue.code === 'invalid_value'
    ? `must be one of: ${issue.values.join(', ')}`
    : 'is out of range';
};

export function describeProblem(problem: BundleProblem): string {
  return `${problem.place} ${problem.message}`;
}
