import type { z } from 'zod';
import { shapeErrorWords } from '../../src/domain/bundle/problems';

export type Checked<T> = { item: T } | { error: string };

/** An item of feedback, or a line that names each wrong field. */
export function checkItem<T>(schema: z.ZodType<T>, json: unknown): Checked<T> {
  const result = schema.safeParse(json, { error: shapeErrorWords });
  if (result.success) {
    return { item: result.data };
  }
  const problems = result.error.issues.map(
    ({ path, message }) => `${path.join('.') || 'item'}: ${message}`,
  );
  return { error: problems.join('; ') };
}
